import '../support/mock-native-modules';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { impactAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';

import '../../index';
import { fakeDevice } from '../fakes/fake-device';
import { NOW } from '../support/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  typeText,
} from '../support/screen-actions';

// The runtime needs a Metro server to attach to.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// `require.context` is a Metro feature. The router's ponyfill reads the same directory.
jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

const [[App]] = registerRootComponent.mock.calls;

async function launchApp() {
  render(<App />);
  await advanceTime();
}

function readLastSharedFile() {
  return fakeDevice.disk.files.get(shareAsync.mock.lastCall[0]).content.toString();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
});

test('a quick log plays a light haptic', async () => {
  await launchApp();

  await pressButton('Log episode');

  expect(impactAsync.mock.calls).toEqual([['light']]);
});

test('a logged episode survives a relaunch after AsyncStorage discards its store', async () => {
  await launchApp();
  await pressButton('Log episode');

  screen.unmount();
  fakeDevice.discardAsyncStorage();
  fakeDevice.restartProcess();
  await launchApp();

  expect(screen.getByText('1 episode today')).toBeOnTheScreen();
});

test('acceptance 10: offline use', async () => {
  await launchApp();
  await pressButton('Log episode');
  await pressButton('Add details');
  await typeText('Notes', 'On the train');
  await pressButton('Save');
  await openTab('Settings');
  await pressButton('Export');
  await pressControl('switch', 'Include notes');

  await pressButton('Export');
  const report = readLastSharedFile();
  await pressControl('radio', /^CSV/);
  await pressButton('Export');

  expect(report).toContain('On the train');
  expect(readLastSharedFile()).toContain('2027-06-30,20:00,5,,,"On the train"');
  expect(screen.queryByText(/failed|Couldn't/)).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});
