// Import this before any module of src/device.
import { printToFileAsync } from 'expo-print';

import { fakeDevice } from '../fakes/fake-device';
import { addFile } from '../fakes/fake-file-system';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/fake-file-system'));
jest.mock('@react-native-async-storage/async-storage', () =>
  process.env.EXPO_OS === 'ios'
    ? jest.requireActual('../fakes/ios-async-storage').iosAsyncStorage
    : jest.requireActual('../fakes/android-async-storage').androidAsyncStorage,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));

beforeEach(() => {
  jest.clearAllMocks();
  fakeDevice.resetDevice();
  printToFileAsync.mockImplementation(async ({ html }) => {
    const uri = 'file:///cache/Print/output.pdf';
    addFile(uri, html);
    return { uri };
  });
});
