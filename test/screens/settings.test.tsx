import { screen } from '@testing-library/react-native';

import { buildBackup, buildCommuteLog, buildSettings } from '../support/builders';
import { relaunchApp, renderApp } from '../support/render-app';
import { openTab, pressButton, pressControl } from '../support/screen-actions';

const EMPTY_TODAY_TEXT = 'Nothing logged yet. Tap when you notice anxiety.';

const openSettings = (stored) => renderApp({ url: '/settings', stored });

async function forceWriteError({ storage }) {
  await openTab('Today');
  storage.failNextWrite();
  await pressButton('Log episode');
}

test('acceptance 11: delete all', async () => {
  const services = await renderApp({ url: '/history', stored: buildCommuteLog() });
  await openTab('Settings');

  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressButton('Delete everything');

  expect(screen.getByText(EMPTY_TODAY_TEXT)).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByText('No episodes yet.')).toBeOnTheScreen();
  await relaunchApp(services);
  expect(screen.getByText(EMPTY_TODAY_TEXT)).toBeOnTheScreen();
  expect(services.storage.values).toEqual(new Map());
});

test('cancelling the second confirmation deletes nothing', async () => {
  const { storage } = await openSettings(buildCommuteLog());

  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressButton('Cancel');

  expect(storage.readJson('episodes')).toHaveLength(5);
});

test('a deletion that fails part-way says so, and "Try again" completes it', async () => {
  const { storage } = await openSettings(buildCommuteLog());
  storage.failNextWrite(3);
  await pressButton('Delete all data');
  await pressButton('Continue');
  await pressButton('Delete everything');
  expect(screen.getByText(/^Deleting your data didn't finish/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(storage.values).toEqual(new Map());
});

test('acceptance 12: diagnostics off', async () => {
  const services = await openSettings();
  await pressControl('switch', 'Anonymous diagnostics');

  await forceWriteError(services);

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(services.diagnostics.events).toEqual([]);
});

test('acceptance 12, control: with diagnostics on, the same error is reported once', async () => {
  const services = await openSettings();

  await forceWriteError(services);

  expect(services.diagnostics.events).toEqual([
    { eventName: 'storage_error', code: 'write_failed' },
  ]);
});

test('a new default intensity is selected on Today', async () => {
  await renderApp({ stored: { settings: buildSettings({ lastIntensity: 8 }) } });
  await openTab('Settings');

  await pressButton('Default intensity, 5');
  await pressControl('radio', 'Default intensity 3');
  await openTab('Today');

  expect(screen.getByRole('radio', { name: 'Intensity 3' })).toBeChecked();
});

test('About gives the version and says that the app is not a medical tool', async () => {
  await openSettings();

  expect(screen.getByText('Leeward 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText(/not a medical tool/)).toBeOnTheScreen();
});

test('Back up shares one dated JSON file', async () => {
  const { files } = await openSettings(buildCommuteLog());

  await pressButton('Back up');

  expect(files.sharedFiles).toMatchObject([
    { baseName: 'leeward-backup-2027-06-30', extension: 'json' },
  ]);
});

test('Restore shows what it will add, and writes only after the confirmation', async () => {
  const { files, storage } = await openSettings();
  files.pickedBytes = JSON.stringify(buildBackup(buildCommuteLog()));

  await pressButton('Restore');
  expect(
    screen.getByText('This adds 5 episodes and 1 trigger. Nothing is deleted.'),
  ).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);

  await pressButton('Restore backup');
  expect(storage.readJson('episodes')).toHaveLength(5);
});

test('Restore names the fault of an invalid file and writes nothing', async () => {
  const { files, storage } = await openSettings();
  files.pickedBytes = JSON.stringify(buildBackup(buildCommuteLog())).slice(0, -50);

  await pressButton('Restore');

  expect(screen.getByText(/^This file is cut off or damaged/)).toBeOnTheScreen();
  expect(storage.writes).toEqual([]);
});
