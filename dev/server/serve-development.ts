import { createInterface } from 'node:readline';

import getPort from 'get-port';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { spawnExpo } from './expo-cli';
import { LOOPBACK_ADDRESS, startPreviewServer } from './preview-server';

/** Proxies Metro, so that the app and the helper routes share one origin. */
async function serveDevelopmentBuild(): Promise<void> {
  const metroPort = await getPort({ host: LOOPBACK_ADDRESS });
  const metro = spawnExpo(
    ['start', 'dev', '--web', '--localhost', '--port', `${metroPort}`],
    'pipe',
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));

  let isServing = false;
  for await (const line of createInterface(metro.stdout!)) {
    // Metro prints its own address when it is ready. That address has no helper, so it is hidden.
    if (!line.includes(`:${metroPort}`)) {
      console.log(line);
    } else if (!isServing) {
      isServing = true;
      const proxy = createProxyMiddleware({ target: `http://${LOOPBACK_ADDRESS}:${metroPort}` });
      startPreviewServer(proxy).on('upgrade', proxy.upgrade);
    }
  }
}

void serveDevelopmentBuild();
