import { screen } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { computeInsights } from '@/features/patterns/insights';

import { buildCommuteLog, buildEpisode, buildEpisodes, buildTriggers } from '../support/builders';
import { renderApp } from '../support/render-app';
import {
  getButton,
  listEpisodeLabels,
  openTab,
  pressButton,
  pressControl,
} from '../support/screen-actions';

jest.mock('@/features/patterns/insights', () => {
  const actual = jest.requireActual('@/features/patterns/insights');
  return { ...actual, computeInsights: jest.fn(actual.computeInsights) };
});

const openPatterns = (stored) => renderApp({ url: '/patterns', stored });

beforeEach(() => computeInsights.mockClear());

test('acceptance 5: heatmap cell', async () => {
  await openPatterns({ episodes: buildEpisodes(2, (index) => ({ intensity: [3, 8][index] })) });

  await pressButton('30 June, 2 episodes, highest 8');

  const fills = screen.UNSAFE_getAllByType(Rect).map((rect) => rect.props.fill);
  expect(fills.filter((fill) => fill !== 'none')).toEqual(['#47785f']);
  expect(listEpisodeLabels()).toEqual(['19:59, intensity 3', '19:58, intensity 8']);
});

test('acceptance 6: too few episodes', async () => {
  await openPatterns({ episodes: buildEpisodes(2) });

  expect(screen.getByText('Log a few more episodes to see patterns')).toBeOnTheScreen();
  expect(screen.queryByText(/Weekly average|Time of day|Top triggers/)).toBeNull();
});

test('acceptance 7: top trigger', async () => {
  await openPatterns(buildCommuteLog());

  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
  expect(getButton('Commute, 5 episodes, mean 6.0')).toBeOnTheScreen();
});

describe('after a trigger is tapped', () => {
  beforeEach(async () => {
    const { triggers, episodes } = buildCommuteLog();
    await openPatterns({ triggers, episodes: [...episodes, ...buildEpisodes(2)] });
    await pressButton('Commute, 5 episodes, mean 6.0');
  });

  test('the figures cover only its episodes', () => {
    expect(screen.getByLabelText(/^Episodes: 5,/)).toBeOnTheScreen();
  });

  test('"Show all" restores the full figures', async () => {
    await pressButton('Show all');

    expect(screen.getByLabelText(/^Episodes: 7,/)).toBeOnTheScreen();
  });
});

test('"All triggers" lists the triggers past the fifth', async () => {
  const triggers = buildTriggers(7);
  await openPatterns({
    triggers,
    episodes: buildEpisodes(7, (index) => ({ triggerIds: [triggers[index].id] })),
  });

  await pressButton('All triggers');

  expect(getButton('Trigger 6, 1 episode, mean 5.0')).toBeOnTheScreen();
});

test('the month picker reaches the first episode', async () => {
  await openPatterns({ episodes: [buildEpisode({ occurredAt: '1998-03-04T12:00:00Z' })] });

  await pressButton('June 2027, choose a month');
  await pressButton('First month');

  expect(getButton('4 March, 1 episode, highest 5')).toBeOnTheScreen();
  expect(getButton('Previous month')).toBeDisabled();
});

test('a bar chart has a text equivalent', async () => {
  await openPatterns(buildCommuteLog());

  expect(
    screen.getByLabelText(
      'Night: 0 episodes. Morning: 0 episodes. Afternoon: 0 episodes. Evening: 5 episodes',
    ),
  ).toBeOnTheScreen();
});

test('aggregates are computed once per range while the data is unchanged', async () => {
  await openPatterns(buildCommuteLog());

  await pressControl('radio', '7 days');
  await pressControl('radio', '30 days');
  await pressButton('30 June, 5 episodes, highest 8');

  expect(computeInsights).toHaveBeenCalledTimes(2);
});

test('a quick log defers the aggregates until Patterns is shown again', async () => {
  await openPatterns(buildCommuteLog());
  await openTab('Today');

  await pressButton('Log episode');
  expect(computeInsights).toHaveBeenCalledTimes(1);

  await openTab('Patterns');
  expect(screen.getByLabelText(/^Episodes: 6,/)).toBeOnTheScreen();
});
