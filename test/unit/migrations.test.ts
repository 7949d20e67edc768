import { runMigrations } from '@/features/journal/migrations';

import { MemoryStorage } from '../fakes/memory-storage';
import { buildEpisodes } from '../support/builders';
import { openJournal } from '../support/open-journal';

const createMigration = (name) => async (_storage, settings) => ({
  ...settings,
  applied: [...settings.applied, name],
});

test('runs only the migrations after the stored version, in order', async () => {
  const storage = new MemoryStorage();
  const migrations = ['1 to 2', '2 to 3', '3 to 4'].map(createMigration);

  await runMigrations(storage, { schemaVersion: 2, applied: [] }, migrations);

  expect(storage.readJson('settings')).toEqual({ schemaVersion: 4, applied: ['2 to 3', '3 to 4'] });
});

test('a failed migration leaves the version of the last successful one', async () => {
  const storage = new MemoryStorage();
  const migrations = [createMigration('1 to 2'), () => Promise.reject(new Error('Disk is full.'))];

  await expect(
    runMigrations(storage, { schemaVersion: 1, applied: [] }, migrations),
  ).rejects.toThrow();

  expect(storage.readJson('settings').schemaVersion).toBe(2);
});

test('a newer schemaVersion is reported and nothing is written', async () => {
  const settings = { schemaVersion: 2, deletionPending: true };
  const { journal, storage } = await openJournal({ settings, episodes: buildEpisodes(1) });

  await Promise.allSettled([journal.logEpisode(5), journal.deleteAllData()]);

  expect(journal.store.getState().status).toBe('newer-version');
  expect(storage.writes).toEqual([]);
  expect(storage.values.size).toBe(2);
});
