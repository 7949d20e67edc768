import type { FileService, OutgoingFile, PickedFile } from '@/services/service-types';

const OBJECT_URL_LIFETIME_MS = 60_000;

async function downloadFile({ baseName, extension, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes]));
  link.download = `${baseName}.${extension}`;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.item(0);
  if (!file) return null;
  return {
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteTemporaryCopy: () => undefined,
  };
}

/** The share sheet is a download. The browser keeps no copies, so there is nothing to delete. */
export const browserFileService: FileService = {
  shareFile: downloadFile,
  pickFile,
  deleteFilesBefore: async () => undefined,
};
