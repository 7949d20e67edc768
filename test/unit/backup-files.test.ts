import { createBackupFile } from '@/features/backup/create-backup';
import { readBackup } from '@/features/backup/read-backup';
import { buildTimeline } from '@/features/journal/timeline';

import { createPickedFile } from '../fakes/memory-file-service';
import { buildBackup, buildEpisode, buildSettings, buildTrigger, NOW } from '../support/builders';

const episode = buildEpisode({ notes: 'café\nsecond line' });
const backup = buildBackup({ episodes: [episode] });
const text = JSON.stringify(backup);

const reverseKeys = (object) => Object.fromEntries(Object.entries(object).reverse());

test.each([
  ['a byte order mark', `\uFEFF${text}`],
  ['CRLF line endings', JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(backup, null, '\t')],
  [
    'another key order',
    JSON.stringify(reverseKeys({ ...backup, episodes: [reverseKeys(episode)] })),
  ],
])('reads a file with %s', async (_description, content) => {
  expect((await readBackup(createPickedFile(content))).episodes).toEqual([episode]);
});

test.each([
  ['a truncated file', 'cut off', text.slice(0, -30)],
  ['an empty file', 'is empty', ''],
  ['a CSV export', 'CSV file', '\uFEFFdate,time,intensity,duration_minutes,triggers\r\n'],
  ["another app's JSON", "isn't a Leeward backup", '{"version":1,"entries":[]}'],
  ['plain text', "isn't a Leeward backup", 'shopping list'],
  ['a newer version', 'newer version', JSON.stringify({ ...backup, version: 2 })],
  ['a version that is text', 'its version is', JSON.stringify({ ...backup, version: '1' })],
  ['a leading comment', 'extra text at the start', `// January\n${text}`],
  ['UTF-16', 'another encoding', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['Latin-1', 'another encoding', Buffer.from(text, 'latin1')],
  [
    'no episodes list',
    'its episodes are missing',
    JSON.stringify({ ...backup, episodes: undefined }),
  ],
  [
    'one invalid episode',
    'episode 2 has a missing or invalid “intensity”',
    JSON.stringify({ ...backup, episodes: [episode, buildEpisode({ intensity: 0 })] }),
  ],
])('refuses %s with a message that says "%s"', async (_description, message, content) => {
  await expect(readBackup(createPickedFile(content))).rejects.toThrow(message);
});

test('trims the spaces around a trigger name', async () => {
  const content = JSON.stringify(buildBackup({ triggers: [buildTrigger(' Work ')] }));

  expect((await readBackup(createPickedFile(content))).triggers).toMatchObject([{ name: 'Work' }]);
});

test('refuses a file over 100 MB before reading it', async () => {
  const readBytes = jest.fn();

  await expect(readBackup({ byteCount: 100_000_001, readBytes })).rejects.toThrow('over 100 MB');

  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses to write a backup over 100 MB', () => {
  const [entry] = buildTimeline([buildEpisode({ notes: '不'.repeat(2000) })]);
  const state = {
    timeline: new Array(16_500).fill(entry),
    triggers: [],
    settings: buildSettings(),
  };

  expect(() => createBackupFile(state, NOW)).toThrow('over the 100 MB');
});
