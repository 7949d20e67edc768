import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getEpisodes, openJournal } from '../support/open-journal';
import { restoreBackup } from '../support/restore-backup';

// Every release must open these fixtures. A new format adds fixtures and never edits these.
const readFixture = (name) =>
  readFileSync(path.join(__dirname, '../fixtures/format-1', name), 'utf8');

const backupText = readFixture('backup.json');
const expected = JSON.parse(backupText);

function expectFixtureLog(journal) {
  expect(getEpisodes(journal)).toHaveLength(70);
  expect(getEpisodes(journal)).toMatchObject(expected.episodes);
  expect(journal.store.getState()).toMatchObject({
    triggers: expected.triggers,
    settings: expected.preferences,
    hasUnreadableEpisodes: false,
  });
}

test('a format 1 store opens whole', async () => {
  const { journal } = await openJournal(JSON.parse(readFixture('storage.json')));

  expectFixtureLog(journal);
});

test('a format 1 backup file restores whole', async () => {
  const { journal } = await openJournal();

  await restoreBackup(journal, backupText);

  expectFixtureLog(journal);
});
