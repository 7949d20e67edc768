import { screen } from '@testing-library/react-native';

import { buildCommuteLog, buildTrigger } from '../support/builders';
import { renderApp } from '../support/render-app';
import { getButton, pressButton, typeText } from '../support/screen-actions';

const openTriggers = (stored) => renderApp({ url: '/triggers', stored });

test('acceptance 4: duplicate trigger name', async () => {
  const { storage } = await openTriggers({ triggers: [buildTrigger('Work')] });

  await typeText('New trigger', 'work');
  await pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('“Work” already exists.');
  expect(storage.readJson('triggers')).toHaveLength(1);
});

test('adds a trigger and clears the field', async () => {
  await openTriggers();

  await typeText('New trigger', 'Work');
  await pressButton('Add');

  expect(getButton('Work, 0 episodes')).toBeOnTheScreen();
  expect(screen.getByLabelText('New trigger')).toHaveDisplayValue('');
});

test('an empty name gets an inline error', async () => {
  await openTriggers();

  await pressButton('Add');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

describe('a trigger with five episodes', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await openTriggers(buildCommuteLog()));
    await pressButton('Commute, 5 episodes');
  });

  test('can be renamed to another case', async () => {
    await typeText('Trigger name', 'COMMUTE');
    await pressButton('Rename');

    expect(getButton('COMMUTE, 5 episodes')).toBeOnTheScreen();
  });

  test('can be archived and unarchived', async () => {
    await pressButton('Archive');
    expect(storage.readJson('triggers')).toMatchObject([{ archived: true }]);

    await pressButton('Commute, 5 episodes');
    await pressButton('Unarchive');
    expect(storage.readJson('triggers')).toMatchObject([{ archived: false }]);
  });

  test('is deleted after a confirmation that gives the affected count', async () => {
    await pressButton('Delete');
    expect(screen.getByText(/removed from 5 episodes/)).toBeOnTheScreen();

    await pressButton('Delete trigger');

    expect(storage.readJson('triggers')).toEqual([]);
  });
});
