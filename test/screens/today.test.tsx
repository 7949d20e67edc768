import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { buildEpisode, buildEpisodes, buildSettings } from '../support/builders';
import { relaunchApp, renderApp } from '../support/render-app';
import {
  advanceTime,
  listEpisodeLabels,
  openTab,
  pressButton,
  pressControl,
} from '../support/screen-actions';

async function resumeApp() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

beforeEach(() => jest.clearAllMocks());

test('acceptance 1: quick log on a fresh install', async () => {
  await renderApp();

  await pressButton('Log episode');

  expect(screen.getByText('1 episode today')).toBeOnTheScreen();
  await openTab('History');
  expect(listEpisodeLabels()).toEqual(['20:00, intensity 5']);
});

test('acceptance 2: undo', async () => {
  const { storage } = await renderApp();
  await pressButton('Log episode');
  await advanceTime(4800);

  await pressButton('Undo');

  expect(screen.getByText('0 episodes today')).toBeOnTheScreen();
  expect(storage.readJson('episodes')).toEqual([]);
});

test('Undo ends after five seconds', async () => {
  await renderApp();
  await pressButton('Log episode');

  await advanceTime(5000);

  expect(screen.queryByText('Undo')).toBeNull();
});

test('with a screen reader, the toast is announced and stays', async () => {
  await renderApp({ overrides: { isScreenReaderEnabled: async () => true } });
  await pressButton('Log episode');

  await advanceTime(30_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Logged, Add details, Undo',
  );
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test.each([
  [400, '1 episode today'],
  [500, '2 episodes today'],
])('a second tap after %i ms gives "%s"', async (delayMs, expected) => {
  await renderApp();
  await pressButton('Log episode');
  await advanceTime(delayMs);

  await pressButton('Log episode');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  [true, 1],
  [false, 0],
])('with hapticsEnabled = %s, a log plays %i haptics', async (hapticsEnabled, expectedCount) => {
  const { playLightHaptic } = await renderApp({
    stored: { settings: buildSettings({ hapticsEnabled }) },
  });

  await pressButton('Log episode');

  expect(playLightHaptic).toHaveBeenCalledTimes(expectedCount);
});

test('a failed log shows the error, with no haptic and no episode', async () => {
  const { storage, playLightHaptic } = await renderApp();
  storage.failNextWrite();

  await pressButton('Log episode');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText('0 episodes today')).toBeOnTheScreen();
  expect(playLightHaptic).not.toHaveBeenCalled();
});

test('the last logged intensity is selected after a relaunch', async () => {
  const services = await renderApp();
  await pressControl('radio', 'Intensity 8');
  await pressButton('Log episode');

  await relaunchApp(services);

  expect(screen.getByRole('radio', { name: 'Intensity 8' })).toBeChecked();
});

test('lists the last three episodes, newest first', async () => {
  await renderApp({ stored: { episodes: buildEpisodes(5) } });

  expect(listEpisodeLabels()).toEqual([
    '19:59, intensity 5',
    '19:58, intensity 5',
    '19:57, intensity 5',
  ]);
});

describe('after a log at 23:59', () => {
  beforeEach(async () => {
    await renderApp({ now: new Date('2027-06-30T23:59:00+01:00') });
    await pressButton('Log episode');
  });

  test('resuming at 00:01 shows no episodes today', async () => {
    jest.setSystemTime(new Date('2027-07-01T00:01:00+01:00'));

    await resumeApp();

    expect(screen.getByText('0 episodes today')).toBeOnTheScreen();
  });

  test('the day changes at midnight while the app is open', async () => {
    await advanceTime(60_000);

    expect(screen.getByText('1 July · 0 episodes today')).toBeOnTheScreen();
  });
});

test('resuming in another zone shows local times for that zone', async () => {
  await renderApp({ stored: { episodes: [buildEpisode({ occurredAt: '2027-06-30T07:12:00Z' })] } });
  setTimeZone('Asia/Tokyo');

  await resumeApp();

  expect(listEpisodeLabels()).toEqual(['Wed 16:12, intensity 5']);
});

test('an unreadable log shows a notice and not the empty state', async () => {
  await renderApp({ stored: { episodes: '[{"id":' } });

  expect(screen.getByText(/^Some entries could not be read/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing logged yet/)).toBeNull();
});
