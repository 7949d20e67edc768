import { createBlankFields } from '@/features/journal/episode-actions';

import { buildEpisode, buildEpisodes, buildSettings, buildTrigger, NOW } from '../support/builders';
import { getEpisodes, launchJournal, openJournal } from '../support/open-journal';

const listIntensities = (episodes) => episodes.map((episode) => episode.intensity).sort();
const listWrittenKeys = (storage) => storage.writes.map((write) => write.key);

test('when the second of three queued writes fails, memory and storage hold the other two', async () => {
  const { journal, storage } = await openJournal();
  storage.failNextWrite(1);

  const results = await Promise.allSettled(
    [1, 2, 3].map((intensity) => journal.createEpisode(createBlankFields(intensity, NOW))),
  );

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listIntensities(getEpisodes(journal))).toEqual([1, 3]);
  expect(listIntensities(storage.readJson('episodes'))).toEqual([1, 3]);
});

test('10,000 episodes with 2,000-character notes are read back under the 2 MB limit', async () => {
  const episodes = buildEpisodes(10_000, () => ({ notes: '不'.repeat(2000) }));
  const { journal, services } = await openJournal();
  await journal.importRecords({
    mergeTriggers: (triggers) => triggers,
    mergePreferences: (preferences) => preferences,
    mergeEpisodes: () => ({ added: episodes, updated: [] }),
  });

  const relaunched = await launchJournal(services);

  expect(getEpisodes(relaunched)).toEqual(episodes.toReversed());
});

test('starts a new page when the last one holds 64 episodes', async () => {
  const { journal, storage } = await openJournal({ episodes: buildEpisodes(63) });

  await journal.createEpisode(createBlankFields(5, NOW));
  await journal.createEpisode(createBlankFields(5, NOW));

  expect(listWrittenKeys(storage)).toEqual(['episodes', 'episodes.1']);
});

test('opens a first page that holds more than 64 episodes', async () => {
  const { journal } = await openJournal({
    episodes: buildEpisodes(500),
    triggers: [],
    settings: buildSettings(),
  });

  expect(getEpisodes(journal)).toHaveLength(500);
});

test('an edit rewrites only the page that holds the episode', async () => {
  const episode = buildEpisode();
  const { journal, storage } = await openJournal({
    episodes: buildEpisodes(64),
    'episodes.1': [episode],
  });

  await journal.updateEpisode(episode.id, { notes: 'edited' });

  expect(listWrittenKeys(storage)).toEqual(['episodes.1']);
});

test('an edit increases updatedAt even when the clock is behind it', async () => {
  const episode = buildEpisode({ updatedAt: '2030-01-01T00:00:00.000Z' });
  const { journal } = await openJournal({ episodes: [episode] });

  await journal.updateEpisode(episode.id, { notes: 'edited' });

  expect(getEpisodes(journal)[0].updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('refuses to store an invalid episode', async () => {
  const { journal, storage } = await openJournal();

  await expect(journal.createEpisode(createBlankFields(11, NOW))).rejects.toThrow();

  expect(storage.writes).toEqual([]);
});

test('a quick log succeeds when only lastIntensity cannot be stored', async () => {
  const { journal, storage } = await openJournal();
  storage.failNextWrite(1);

  const episode = await journal.logEpisode(7);
  await journal.loadData();

  expect(getEpisodes(journal)).toEqual([episode]);
  expect(storage.values.has('settings')).toBe(false);
});

test('changing the default intensity clears lastIntensity', async () => {
  const { journal, storage } = await openJournal({ settings: buildSettings({ lastIntensity: 8 }) });

  await journal.updatePreferences({ defaultIntensity: 3 });

  expect(storage.readJson('settings')).toEqual(buildSettings({ defaultIntensity: 3 }));
});

test('deleting a trigger writes the triggers first and then removes it from the pages', async () => {
  const work = buildTrigger('Work');
  const episodes = [buildEpisode({ triggerIds: [work.id] })];
  const { journal, storage } = await openJournal({ triggers: [work], episodes });

  await journal.deleteTrigger(work.id);

  expect(listWrittenKeys(storage)).toEqual(['triggers', 'episodes']);
  expect(storage.readJson('episodes')[0].triggerIds).toEqual([]);
});

test('two queued triggers with the same name store only one', async () => {
  const { journal, storage } = await openJournal();

  await Promise.allSettled([journal.createTrigger('Work'), journal.createTrigger('work')]);

  expect(storage.readJson('triggers')).toMatchObject([{ name: 'Work' }]);
});

describe('an episode that is stored on two pages', () => {
  const older = buildEpisode({ notes: 'older' });
  const newer = { ...older, notes: 'newer', updatedAt: NOW.toISOString() };
  const storedValues = { episodes: [newer], 'episodes.1': [older] };

  test('is listed once, in its later version', async () => {
    const { journal } = await openJournal(storedValues);

    expect(getEpisodes(journal)).toEqual([newer]);
  });

  test('does not return after it is deleted', async () => {
    const { journal, services } = await openJournal(storedValues);

    await journal.deleteEpisode(older.id);

    expect(getEpisodes(await launchJournal(services))).toEqual([]);
  });
});
