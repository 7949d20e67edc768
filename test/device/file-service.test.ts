import '../support/mock-native-modules';

import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileService } from '@/device/file-service';

import { fakeDevice } from '../fakes/fake-device';
import { addFile } from '../fakes/fake-file-system';

const BYTES = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);
const CSV_FILE = { baseName: 'leeward', extension: 'csv', bytes: BYTES };

test.each([
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['json', 'application/json', 'public.json'],
])('shares a .%s file as %s and %s', async (extension, mimeType, UTI) => {
  await createFileService().shareFile({ ...CSV_FILE, extension });

  expect(shareAsync).toHaveBeenCalledWith(`file:///cache/exports/leeward.${extension}`, {
    mimeType,
    UTI,
  });
});

test('replaces an earlier file of the same name with the exact bytes', async () => {
  addFile('file:///cache/exports/leeward.csv', 'an earlier export');

  await createFileService().shareFile(CSV_FILE);

  expect([...fakeDevice.disk.files.values()]).toMatchObject([{ content: Buffer.from(BYTES) }]);
});

test('does not open a second share sheet while one is open', async () => {
  const files = createFileService();
  shareAsync.mockReturnValueOnce(new Promise(() => {}));

  files.shareFile(CSV_FILE);
  files.shareFile(CSV_FILE);
  await new Promise((resolve) => setImmediate(resolve));

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('deletes only the exports and print output that are older than the cutoff', async () => {
  addFile('file:///cache/exports/old.csv', 'a', 999);
  addFile('file:///cache/Print/old.pdf', 'a', 999);
  addFile('file:///cache/exports/new.csv', 'a', 1000);

  await createFileService().deleteFilesBefore(1000);

  expect([...fakeDevice.disk.files.keys()]).toEqual(['file:///cache/exports/new.csv']);
});

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFileService().pickFile()).toBeNull();
});

describe('a picked file', () => {
  const uri = Platform.select({
    ios: 'file:///tmp/Inbox/a.json',
    android: 'content://downloads/1',
  });

  beforeEach(() => {
    addFile(uri, Buffer.from(BYTES));
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, size: 4 }] });
  });

  test('is read without a copy in the cache', async () => {
    const file = await createFileService().pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
    expect(file.byteCount).toBe(4);
    expect(await file.readBytes()).toEqual(BYTES);
  });

  test('is deleted on iOS, where it is a copy, and kept on Android, where it is the original', async () => {
    const file = await createFileService().pickFile();

    file.deleteTemporaryCopy();

    expect(fakeDevice.disk.files.has(uri)).toBe(Platform.OS === 'android');
  });
});
