import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildEpisode, buildEpisodes, buildTrigger, buildTriggers } from '../support/builders';
import { pickDateTime } from '../support/pick-date-time';
import { renderApp } from '../support/render-app';
import { listEpisodeLabels, pressButton, pressControl, typeText } from '../support/screen-actions';

const openHistory = (stored) => renderApp({ url: '/history', stored });

async function selectFilterOption(filterName, optionName) {
  await pressButton(filterName);
  await pressControl('radio', optionName);
}

test('groups episodes by day, newest first', async () => {
  const dates = ['2026-12-25', '2027-06-30', '2027-06-29', '2027-06-30'];
  await openHistory({
    episodes: dates.map((date) => buildEpisode({ occurredAt: `${date}T12:00:00Z` })),
  });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings).toEqual([
    'History',
    'Today',
    'Yesterday',
    expect.stringMatching(/^Friday,? 25 December 2026$/),
  ]);
});

test('a row shows three triggers and counts the rest', async () => {
  const triggers = buildTriggers(5);
  await openHistory({
    triggers,
    episodes: [buildEpisode({ triggerIds: triggers.map(({ id }) => id) })],
  });

  expect(screen.getAllByText(/^Trigger \d$/)).toHaveLength(3);
  expect(screen.getByText('+2')).toBeOnTheScreen();
});

test('loads 50 episodes at a time', async () => {
  await openHistory({ episodes: buildEpisodes(120) });
  const list = screen.UNSAFE_getByType(FlatList);
  expect(list.props.data).toHaveLength(50);

  fireEvent(list, 'endReached');

  expect(list.props.data).toHaveLength(100);
});

test('the three filters apply together', async () => {
  const work = buildTrigger('Work');
  const match = { intensity: 7, triggerIds: [work.id] };
  const episodes = [
    buildEpisode(match),
    buildEpisode({ ...match, intensity: 6 }),
    buildEpisode({ ...match, triggerIds: [] }),
    buildEpisode({ ...match, occurredAt: '2027-06-23T12:00:00Z' }),
  ];
  await openHistory({ triggers: [work], episodes });

  await selectFilterOption('Trigger', 'Work');
  await selectFilterOption('Intensity', 'Minimum intensity 7');
  await selectFilterOption('Dates', '7 days');
  await pressButton('Apply');

  expect(listEpisodeLabels()).toEqual(['08:12, intensity 7, Work']);
});

test('Clear removes filters that match nothing', async () => {
  await openHistory({ episodes: buildEpisodes(1) });
  await selectFilterOption('Intensity', 'Minimum intensity 9');
  expect(screen.getByText('No episodes match these filters')).toBeOnTheScreen();

  await pressButton('Clear');

  expect(listEpisodeLabels()).toHaveLength(1);
});

test('a five-year-old episode can be reached and edited', async () => {
  const oldEpisode = buildEpisode({ occurredAt: '2022-06-01T09:00:00Z' });
  const { storage } = await openHistory({ episodes: [oldEpisode, ...buildEpisodes(200)] });

  await pressButton('Dates');
  await pickDateTime('To', '2022-06-30T12:00:00Z');
  await pressButton('Apply');
  await pressButton('10:00, intensity 5');
  await typeText('Notes', 'Edited');
  await pressButton('Save');

  expect(storage.readJson('episodes')[0]).toMatchObject({ id: oldEpisode.id, notes: 'Edited' });
  expect(listEpisodeLabels()).toEqual(['10:00, intensity 5, Edited']);
});
