import { screen } from '@testing-library/react-native';

import { buildEpisodes } from '../support/builders';
import { pickDateTime } from '../support/pick-date-time';
import { renderApp } from '../support/render-app';
import { advanceTime, getButton, pressButton, pressControl } from '../support/screen-actions';

const stored = { episodes: buildEpisodes(3, () => ({ notes: 'secret' })) };

const openExport = (overrides) => renderApp({ url: '/export', stored, overrides });

const SLOW_PRINTER = { renderPdf: () => new Promise((resolve) => setTimeout(resolve, 2000)) };

test('by default, shares a PDF of 30 days without notes', async () => {
  const { files } = await openExport();

  await pressButton('Export');

  expect(files.sharedFiles).toMatchObject([
    { baseName: 'leeward-2027-06-01-to-2027-06-30', extension: 'pdf' },
  ]);
  expect(files.sharedFiles[0].bytes.toString()).not.toContain('secret');
});

test('takes its range from Patterns', async () => {
  await renderApp({ url: '/patterns', stored });
  await pressControl('radio', '7 days');

  await pressButton('Export');

  expect(getButton('From, 24 June 2027')).toBeOnTheScreen();
});

test('an empty range disables Export', async () => {
  await openExport();

  await pickDateTime('To', '2027-06-29T12:00:00Z');

  expect(screen.getByText('No episodes in this range.')).toBeOnTheScreen();
  expect(getButton('Export')).toBeDisabled();
});

test('From after To gets an inline error and disables Export', async () => {
  await openExport();

  await pickDateTime('To', '2027-05-01T12:00:00Z');

  expect(screen.getByRole('alert')).toHaveTextContent("The From date can't be after the To date.");
  expect(getButton('Export')).toBeDisabled();
});

test('the button is locked while the file is being made', async () => {
  await openExport({ printer: SLOW_PRINTER });

  await pressButton('Export');

  expect(getButton('Exporting…')).toBeDisabled();
});

test('closing the screen during an export opens no share sheet', async () => {
  const { files } = await openExport({ printer: SLOW_PRINTER });
  await pressButton('Export');

  await pressButton('Close');
  await advanceTime(2000);

  expect(files.sharedFiles).toEqual([]);
});

test('a failed export shows the error and can be retried', async () => {
  const renderPdf = jest.fn().mockRejectedValueOnce(new Error('Print job timed out.'));
  const { files } = await openExport({ printer: { renderPdf } });

  await pressButton('Export');
  expect(screen.getByText('Export failed.')).toBeOnTheScreen();

  await pressButton('Export');
  expect(files.sharedFiles).toHaveLength(1);
  expect(screen.queryByText('Export failed.')).toBeNull();
});

test('says that unreadable entries are left out', async () => {
  await renderApp({ url: '/export', stored: { ...stored, 'episodes.1': '[{' } });

  expect(
    screen.getByText("Some entries could not be read. They won't be in the file."),
  ).toBeOnTheScreen();
});
