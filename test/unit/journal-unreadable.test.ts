import { createFakeServices } from '../fakes/fake-services';
import { buildEpisode, buildEpisodes, buildSettings, buildTrigger } from '../support/builders';
import { getEpisodes, launchJournal, openJournal } from '../support/open-journal';

const VALID_PAGE = JSON.stringify(buildEpisodes(2));

async function openWithRejectedReads(storedValues, keys) {
  const services = createFakeServices(storedValues);
  services.storage.unreadableKeys = new Set(keys);
  return { services, storage: services.storage, journal: await launchJournal(services) };
}

describe.each([
  { condition: 'holds truncated JSON', text: VALID_PAGE.slice(0, -20), rejectedKeys: [] },
  { condition: 'holds JSON that is not an array', text: '{"a":1}', rejectedKeys: [] },
  { condition: 'cannot be read', text: VALID_PAGE, rejectedKeys: ['episodes'] },
])('when the first page $condition', ({ text, rejectedKeys }) => {
  test('a new episode is saved and the old text is still stored', async () => {
    const { journal, storage } = await openWithRejectedReads({ episodes: text }, rejectedKeys);

    const episode = await journal.logEpisode(5);

    expect(storage.values.get('episodes')).toBe(text);
    expect(storage.readJson('episodes.1')).toEqual([episode]);
  });

  test('the other pages open and the log is flagged', async () => {
    const episode = buildEpisode();

    const { journal } = await openWithRejectedReads(
      { episodes: text, 'episodes.1': [episode] },
      rejectedKeys,
    );

    expect(getEpisodes(journal)).toEqual([episode]);
    expect(journal.store.getState().hasUnreadableEpisodes).toBe(true);
  });
});

test.each([
  { intensity: 11 },
  { occurredAt: '2027-02-30T12:00:00Z' },
  { occurredAt: '2027-06-30' },
  { notes: null },
])('a record with %j is not listed, and survives a rewrite of its page', async (overrides) => {
  const [valid, invalid] = [buildEpisode(), buildEpisode(overrides)];
  const { journal, storage } = await openJournal({ episodes: [invalid, valid] });

  await journal.deleteEpisode(valid.id);

  expect(getEpisodes(journal)).toEqual([]);
  expect(storage.readJson('episodes')).toEqual([invalid]);
});

test('a rejected read of an unused page does not put a new episode beyond a gap', async () => {
  const { journal, services, storage } = await openWithRejectedReads({}, ['episodes.15']);
  const episode = await journal.logEpisode(5);
  storage.unreadableKeys.clear();

  expect(getEpisodes(await launchJournal(services))).toEqual([episode]);
});

test('storage that rejects every read does not open as an empty log', async () => {
  const services = createFakeServices();
  services.storage.getItem = () => Promise.reject(new Error('Database is locked.'));

  const journal = await launchJournal(services);

  expect(journal.store.getState().status).toBe('storage-unavailable');
});

test('corrupt triggers are quarantined before the key is written', async () => {
  const { journal, storage } = await openJournal({ triggers: '[{"name":"Wo' });

  await journal.createTrigger('Sleep');

  expect(storage.writes[0]).toEqual({ key: 'triggers.quarantine', value: '[{"name":"Wo' });
});

test('a second quarantine does not overwrite the first', async () => {
  const { journal, storage } = await openJournal({
    settings: 'second',
    'settings.quarantine': 'first',
  });

  await journal.updatePreferences({ hapticsEnabled: false });

  expect(storage.values.get('settings.quarantine')).toBe('first');
  expect(storage.values.get('settings.quarantine.1')).toBe('second');
});

test('triggers whose read still rejects are not overwritten', async () => {
  const { journal, storage } = await openWithRejectedReads({ triggers: [buildTrigger('Work')] }, [
    'triggers',
  ]);

  await expect(journal.createTrigger('Sleep')).rejects.toThrow('cannot be read');

  expect(storage.writes).toEqual([]);
});

test('triggers that become readable again are kept by the next write', async () => {
  const { journal, storage } = await openWithRejectedReads({ triggers: [buildTrigger('Work')] }, [
    'triggers',
  ]);
  storage.unreadableKeys.clear();

  await journal.createTrigger('Sleep');

  expect(storage.readJson('triggers')).toMatchObject([{ name: 'Work' }, { name: 'Sleep' }]);
});

test.each(['settings', 'triggers'])(
  'diagnostics count as off while %s is unreadable',
  async (key) => {
    const { journal, services } = await openJournal({ settings: buildSettings(), [key]: '{' });

    journal.diagnostics.report('app_error', 'render_failed');

    expect(services.diagnostics.events).toEqual([]);
  },
);
