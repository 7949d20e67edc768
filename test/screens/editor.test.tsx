import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildEpisode, buildTrigger, buildTriggers } from '../support/builders';
import { pickDateTime } from '../support/pick-date-time';
import { renderApp } from '../support/render-app';
import { getButton, pressButton, pressControl, typeText } from '../support/screen-actions';

async function openEditor(overrides = {}, triggers = []) {
  const episode = buildEpisode(overrides);
  const { storage } = await renderApp({
    url: `/episode/${episode.id}`,
    stored: { episodes: [episode], triggers },
  });
  return { storage, readEpisode: () => storage.readJson('episodes')[0] };
}

const isEditorOpen = () => screen.queryByLabelText('Notes') !== null;

test('acceptance 3: duration validation', async () => {
  await openEditor();
  await pressControl('switch', 'Duration');

  await typeText('Duration in minutes', '0');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter whole minutes, from 1 to 1,440.');
  expect(getButton('Save')).toBeDisabled();

  await typeText('Duration in minutes', '20');
  expect(getButton('Save')).toBeEnabled();
});

test('editing only the note keeps an instant in a repeated hour', async () => {
  setTimeZone('America/New_York');
  const { readEpisode } = await openEditor({ occurredAt: '2026-11-01T06:30:20Z' });

  await typeText('Notes', 'Edited');
  await pressButton('Save');

  expect(readEpisode()).toMatchObject({ occurredAt: '2026-11-01T06:30:20Z', notes: 'Edited' });
});

test('"Add an earlier one" saves the picked date, time and intensity', async () => {
  const { storage } = await renderApp();
  await pressButton('Add an earlier one');

  await pickDateTime('Date', '2027-01-15T00:00:00Z');
  await pickDateTime('Time', '2027-01-15T09:30:00Z');
  await pressButton('Increase intensity');
  await pressButton('Save');

  expect(storage.readJson('episodes')).toMatchObject([
    { occurredAt: '2027-01-15T09:30:00.000Z', intensity: 6 },
  ]);
});

test('the date picker offers 1 January 2000 to today', async () => {
  await openEditor();

  const pickerProps = await pickDateTime('Date', '2027-06-01T12:00:00Z');

  expect(pickerProps).toMatchObject({
    mode: 'date',
    minimumDate: new Date('2000-01-01T00:00:00Z'),
    maximumDate: new Date('2027-06-30T23:59:00+01:00'),
  });
});

test('a future time gets an inline error and disables Save', async () => {
  await openEditor();

  await pickDateTime('Time', '2027-06-30T20:02:00+01:00');

  expect(screen.getByRole('alert')).toHaveTextContent("The time can't be in the future.");
  expect(getButton('Save')).toBeDisabled();
});

test('"Ended now" fills in the minutes since the episode began', async () => {
  await openEditor({ occurredAt: '2027-06-30T18:35:00Z' });
  await pressControl('switch', 'Duration');

  await pressButton('Ended now');

  expect(screen.getByLabelText('Duration in minutes')).toHaveDisplayValue('25');
});

test('an added tag is selected', async () => {
  await openEditor();
  await pressButton('New tag');

  await typeText('New tag name', ' Work ');
  await pressButton('Add');

  expect(screen.getByRole('checkbox', { name: 'Work' })).toBeChecked();
});

test('Save also stores a tag that was typed but not added', async () => {
  const { storage, readEpisode } = await openEditor();
  await pressButton('New tag');
  await typeText('New tag name', 'Work');

  await pressButton('Save');

  expect(storage.readJson('triggers')).toMatchObject([
    { name: 'Work', id: readEpisode().triggerIds[0] },
  ]);
});

test('offers an archived trigger only on an episode that has it', async () => {
  const triggers = ['Exams', 'Moving'].map((name) => buildTrigger(name, { archived: true }));

  await openEditor({ triggerIds: [triggers[0].id] }, triggers);

  expect(screen.getByRole('checkbox')).toHaveTextContent('Exams');
});

test('with 100 triggers, shows 12 until "Show all" is pressed', async () => {
  await openEditor({}, buildTriggers(100));
  expect(screen.getAllByRole('checkbox')).toHaveLength(12);

  await pressButton('Show all 100');

  expect(screen.getAllByRole('checkbox')).toHaveLength(100);
});

test('an edit keeps trigger ids while the triggers are unreadable', async () => {
  const { readEpisode } = await openEditor({ triggerIds: ['unknown-id'] }, '[{"id":');

  await typeText('Notes', 'Edited');
  await pressButton('Save');

  expect(readEpisode()).toMatchObject({ notes: 'Edited', triggerIds: ['unknown-id'] });
});

test('a failed save shows the error and keeps the editor open with its text', async () => {
  const { storage } = await openEditor();
  await typeText('Notes', 'Unsaved text');
  storage.failNextWrite();

  await pressButton('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved text');
});

test.each([
  ['Delete episode', 0],
  ['Cancel', 1],
])('answering Delete with "%s" leaves %i episodes', async (answer, expectedCount) => {
  const { storage } = await openEditor();
  await pressButton('Delete');

  await pressButton(answer);

  expect(storage.readJson('episodes')).toHaveLength(expectedCount);
});

test('closes without asking when nothing changed', async () => {
  await openEditor();

  await pressButton('Close');

  expect(isEditorOpen()).toBe(false);
});

describe('with unsaved changes', () => {
  beforeEach(async () => {
    await openEditor();
    await typeText('Notes', 'Unsaved text');
  });

  test('a system back action asks before discarding', async () => {
    await act(async () => router.back());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the native screen is told to block its dismiss gesture', () => {
    expect(screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true })).not.toHaveLength(0);
  });

  test.each([
    ['Keep editing', true],
    ['Discard', false],
  ])('after Close and "%s", the editor is open: %s', async (answer, expected) => {
    await pressButton('Close');

    await pressButton(answer);

    expect(isEditorOpen()).toBe(expected);
  });

  test('Save closes without asking', async () => {
    await pressButton('Save');

    expect(isEditorOpen()).toBe(false);
  });
});

test('an unknown episode id shows a message', async () => {
  await renderApp({ url: '/episode/unknown-id' });

  expect(screen.getByText("This episode isn't in your log.")).toBeOnTheScreen();
});
