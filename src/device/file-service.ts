import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import { createSerialQueue } from '@/lib/serial-queue';
import type { FileService, OutgoingFile, PickedFile } from '@/services/service-types';

const EXPORT_DIRECTORY = 'exports';
/** expo-print chooses this name. */
const PRINT_DIRECTORY = 'Print';

const SHARING_OPTIONS: Record<OutgoingFile['extension'], SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** The file stays in the cache, because an Android mail app can read it after the sheet closes. */
async function shareFile({ baseName, extension, bytes }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY, `${baseName}.${extension}`);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, SHARING_OPTIONS[extension]);
}

/** Accepts every MIME type, because providers often report JSON as `application/octet-stream`. */
async function pickFile(): Promise<PickedFile | null> {
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  if (result.canceled) return null;

  const [asset] = result.assets;
  const file = new File(asset.uri);
  return {
    byteCount: asset.size ?? file.size,
    readBytes: () => file.bytes(),
    deleteTemporaryCopy() {
      // The iOS picker always returns a copy. On Android, `uri` is the user's original.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}

async function deleteFilesBefore(cutoffTimestamp: number): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY, PRINT_DIRECTORY]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (!directory.exists) continue;
    for (const entry of directory.list()) {
      if (entry instanceof File && (entry.lastModified ?? 0) < cutoffTimestamp) entry.delete();
    }
  }
}

export function createFileService(): FileService {
  // Android rejects a share while another is open.
  const enqueueShare = createSerialQueue();
  return { shareFile: (file) => enqueueShare(() => shareFile(file)), pickFile, deleteFilesBefore };
}
