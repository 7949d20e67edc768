import { buildEpisode, buildEpisodes, buildSettings, buildTrigger } from '../support/builders';
import { launchJournal, openJournal } from '../support/open-journal';

const episode = buildEpisode();
const STORED_VALUES = {
  episodes: buildEpisodes(64),
  'episodes.1': '[{"notes":"trunca',
  'episodes.2': [episode],
  triggers: [buildTrigger('Work')],
  'triggers.quarantine': '[{"name":"Wo',
  'settings.quarantine': '{',
  settings: buildSettings({ defaultIntensity: 2 }),
};

test('removes every key, unreadable ones included', async () => {
  const { journal, storage } = await openJournal(STORED_VALUES);
  storage.unreadableKeys.add('episodes.2');

  await journal.deleteAllData();

  expect(storage.values).toEqual(new Map());
});

test('removes exported files', async () => {
  const { journal, services } = await openJournal(STORED_VALUES);
  await services.files.shareFile({ baseName: 'leeward', extension: 'csv' });

  await journal.deleteAllData();

  expect(services.files.sharedFiles).toEqual([]);
});

test('keeps a diagnostics opt-out and nothing else', async () => {
  const settings = buildSettings({ defaultIntensity: 2, diagnosticsEnabled: false });
  const { journal, storage } = await openJournal({ ...STORED_VALUES, settings });

  await journal.deleteAllData();

  expect([...storage.values.keys()]).toEqual(['settings']);
  expect(storage.readJson('settings')).toEqual(buildSettings({ diagnosticsEnabled: false }));
});

test('leaves nothing from writes that are queued around it', async () => {
  const { journal, storage } = await openJournal(STORED_VALUES);

  await Promise.allSettled([
    journal.logEpisode(9),
    journal.deleteAllData(),
    journal.updateEpisode(episode.id, { notes: 'edited' }),
  ]);

  expect(storage.values).toEqual(new Map());
});

test('works when the marker cannot be written', async () => {
  const { journal, storage } = await openJournal(STORED_VALUES);
  storage.failNextWrite();

  await journal.deleteAllData();

  expect(storage.values).toEqual(new Map());
});

describe('after a removal fails', () => {
  async function interruptDeletion() {
    const opened = await openJournal(STORED_VALUES);
    opened.storage.failNextWrite(3);
    await expect(opened.journal.deleteAllData()).rejects.toThrow();
    return opened;
  }

  test('the next launch completes the deletion', async () => {
    const { services, storage } = await interruptDeletion();

    await launchJournal(services);

    expect(storage.values).toEqual(new Map());
  });

  test('no write is acknowledged, because the next launch would delete it', async () => {
    const { journal } = await interruptDeletion();

    await expect(journal.logEpisode(5)).rejects.toThrow('deletion-incomplete');
  });
});
