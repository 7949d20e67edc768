import * as fc from 'fast-check';

import { createBackupFile } from '@/features/backup/create-backup';

import { arbitraryLog } from '../support/arbitraries';
import {
  buildBackup,
  buildCommuteLog,
  buildEpisode,
  buildSettings,
  buildTrigger,
  buildTriggers,
  NOW,
} from '../support/builders';
import { getEpisodes, openJournal } from '../support/open-journal';
import { restoreBackup } from '../support/restore-backup';

const restoreContents = (journal, contents) =>
  restoreBackup(journal, JSON.stringify(buildBackup(contents)));

test('back up, delete all and restore gives the same episodes and triggers', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryLog, async ({ episodes, triggers }) => {
      const { journal } = await openJournal({ episodes, triggers });
      const { bytes } = createBackupFile(journal.store.getState(), NOW);

      await journal.deleteAllData();
      await restoreBackup(journal, bytes);
      await journal.loadData();

      expect(new Set(getEpisodes(journal))).toEqual(new Set(episodes));
      expect(journal.store.getState().triggers).toEqual(triggers);
    }),
    { numRuns: 50 },
  );
});

test('restoring twice stores the same values as restoring once', async () => {
  const log = buildCommuteLog();
  const { journal, storage } = await openJournal({ triggers: [buildTrigger('commute')] });
  await restoreContents(journal, log);
  const expectedValues = new Map(storage.values);

  await restoreContents(journal, log);

  expect(storage.values).toEqual(expectedValues);
});

test('episodes tagged "Work" take the id of the phone\'s own "work"', async () => {
  const [stored, backedUp] = [buildTrigger('work'), buildTrigger('Work')];
  const { journal } = await openJournal({ triggers: [stored] });

  await restoreContents(journal, {
    triggers: [backedUp],
    episodes: [buildEpisode({ triggerIds: [backedUp.id] })],
  });

  expect(journal.store.getState().triggers).toEqual([stored]);
  expect(getEpisodes(journal)[0].triggerIds).toEqual([stored.id]);
});

test('a trigger matches by id before it matches by name', async () => {
  const backedUp = buildTrigger('Work');
  const { journal } = await openJournal({
    triggers: [buildTrigger('work'), { ...backedUp, name: 'Job' }],
  });

  await restoreContents(journal, {
    triggers: [backedUp],
    episodes: [buildEpisode({ triggerIds: [backedUp.id] })],
  });

  expect(getEpisodes(journal)[0].triggerIds).toEqual([backedUp.id]);
});

test.each([
  ['2027-06-30T13:00:00Z', 'backup'],
  ['2027-06-30T12:00:00Z', 'phone'],
  ['2027-06-30T13:00:00+02:00', 'phone'],
])(
  'against an edit at 12:00Z, a backup edited at %s keeps the %s version',
  async (updatedAt, expected) => {
    const stored = buildEpisode({ notes: 'phone', updatedAt: '2027-06-30T12:00:00Z' });
    const { journal } = await openJournal({ episodes: [stored] });

    await restoreContents(journal, { episodes: [{ ...stored, notes: 'backup', updatedAt }] });

    expect(getEpisodes(journal)).toMatchObject([{ notes: expected }]);
  },
);

test('keeps the episodes that the backup lacks', async () => {
  const stored = buildEpisode();
  const { journal } = await openJournal({ episodes: [stored] });

  await restoreContents(journal, buildCommuteLog());

  expect(getEpisodes(journal)).toContainEqual(stored);
});

test.each([
  { onPhone: false, inBackup: true },
  { onPhone: true, inBackup: false },
])('diagnostics end up off with %j', async ({ onPhone, inBackup }) => {
  const { journal, storage } = await openJournal({
    settings: buildSettings({ diagnosticsEnabled: onPhone }),
  });

  await restoreContents(journal, { preferences: { diagnosticsEnabled: inBackup } });

  expect(storage.readJson('settings').diagnosticsEnabled).toBe(false);
});

test('a merge past 100 triggers is refused and writes nothing', async () => {
  const { journal, storage } = await openJournal({ triggers: buildTriggers(100) });

  await expect(restoreContents(journal, buildCommuteLog())).rejects.toThrow(
    'limit of 100 triggers',
  );

  expect(storage.writes).toEqual([]);
});
