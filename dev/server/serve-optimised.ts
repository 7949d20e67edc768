import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { static as serveStatic } from 'express';

import { spawnExpo } from './expo-cli';
import { startPreviewServer } from './preview-server';

async function serveOptimisedBuild(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeward-preview-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true, force: true }));

  const build = spawnExpo(
    ['export', '-p', 'web', '--output-dir', outputDirectory, 'dev'],
    'inherit',
  );
  const [exitCode] = await once(build, 'exit');
  if (exitCode !== 0) process.exit(1);

  startPreviewServer(serveStatic(outputDirectory, { dotfiles: 'allow' }), (_request, response) =>
    response.sendFile('index.html', { root: outputDirectory }),
  );
}

void serveOptimisedBuild();
