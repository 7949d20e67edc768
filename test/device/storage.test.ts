import '../support/mock-native-modules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/device/device-services';

import { fakeDevice } from '../fakes/fake-device';

const VALUE = '["secret"]';
const { storage, files } = createDeviceServices();

beforeEach(async () => {
  await storage.setItem('episodes', VALUE);
  fakeDevice.restartProcess();
});

test('stores JSON in AsyncStorage under the same key', async () => {
  expect(JSON.parse(await AsyncStorage.getItem('episodes'))).toEqual(['secret']);
});

test('keeps the replica in a directory that system backups skip', () => {
  const directory = Platform.select({ ios: 'cache', android: 'documents' });

  expect([...fakeDevice.disk.files.keys()]).toEqual([
    `file:///${directory}/replicas/episodes.current`,
  ]);
});

test('serves a discarded key from its replica and writes it back', async () => {
  fakeDevice.discardAsyncStorage();

  expect(await storage.getItem('episodes')).toBe(VALUE);
  expect(await AsyncStorage.getItem('episodes')).toContain(VALUE);
});

test('serves a key whose read rejects from its replica', async () => {
  fakeDevice.scheduleFault({ stepIndex: 0, kind: 'reject' });

  expect(await storage.getItem('episodes')).toBe(VALUE);
});

test('serves a key that holds truncated JSON from its replica', async () => {
  await AsyncStorage.setItem('episodes', '["sec');

  expect(await storage.getItem('episodes')).toBe(VALUE);
});

test('rejects, and does not return null, when the read fails and there is no replica', async () => {
  fakeDevice.disk.files.clear();
  fakeDevice.scheduleFault({ stepIndex: 0, kind: 'reject' });

  await expect(storage.getItem('episodes')).rejects.toThrow();
});

test('recreates a missing replica on read', async () => {
  fakeDevice.disk.files.clear();

  await storage.getItem('episodes');

  expect([...fakeDevice.disk.files.values()]).toMatchObject([{ content: VALUE }]);
});

test('removal leaves no copy, even of a value that AsyncStorage no longer lists', async () => {
  fakeDevice.discardAsyncStorage();

  await storage.removeItem('episodes');

  expect(fakeDevice.readAllStoredText()).toBe('');
});

test('deleting exported files keeps the replicas', async () => {
  await files.deleteFilesBefore(Infinity);

  expect(fakeDevice.disk.files.size).toBe(1);
});
