import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { MemoryFileService } from '../fakes/memory-file-service';
import { NOW } from '../support/builders';
import { renderApp } from '../support/render-app';
import { getButton } from '../support/screen-actions';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: jest.fn() }));

const MS_PER_HOUR = 3_600_000;

beforeEach(() => {
  hideSplashScreen.mockClear();
  useFonts.mockReturnValue([true, null]);
});

test('keeps the splash screen up while the journal is loading', async () => {
  await renderApp({ overrides: { storage: { getItem: () => new Promise(() => {}) } } });

  expect(hideSplashScreen).not.toHaveBeenCalled();
});

test('opens when the fonts fail to load', async () => {
  useFonts.mockReturnValue([false, new Error('Font asset is missing.')]);

  await renderApp();

  expect(hideSplashScreen).toHaveBeenCalled();
  expect(getButton('Log episode')).toBeOnTheScreen();
});

test('says when the log is from a newer version', async () => {
  await renderApp({ stored: { settings: { schemaVersion: 2 } } });

  expect(screen.getByText(/saved by a newer version of Leeward/)).toBeOnTheScreen();
});

test('deletes exports that are over a day old', async () => {
  const files = new MemoryFileService();
  files.sharedFiles = [25, 23].map((ageHours) => ({
    ageHours,
    sharedAt: NOW - ageHours * MS_PER_HOUR,
  }));

  await renderApp({ overrides: { files } });

  expect(files.sharedFiles).toMatchObject([{ ageHours: 23 }]);
});

test('a render error shows a recovery screen and is reported without its message', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function BrokenPicker() {
    throw new Error('secret');
  }

  const { diagnostics } = await renderApp({
    url: '/episode/new',
    overrides: { DateTimePicker: BrokenPicker },
  });
  consoleError.mockRestore();

  expect(getButton('Try again')).toBeOnTheScreen();
  expect(diagnostics.events).toEqual([{ eventName: 'app_error', code: 'render_failed' }]);
});
