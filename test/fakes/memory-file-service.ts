export class MemoryFileService {
  sharedFiles = [];
  /** What the next `pickFile` returns. Null is a cancelled picker. */
  pickedBytes = null;

  async shareFile(file) {
    this.sharedFiles.push({ ...file, sharedAt: Date.now() });
  }

  async pickFile() {
    return this.pickedBytes && createPickedFile(this.pickedBytes);
  }

  async deleteFilesBefore(cutoffTimestamp) {
    this.sharedFiles = this.sharedFiles.filter((file) => file.sharedAt >= cutoffTimestamp);
  }
}

export function createPickedFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { byteCount: bytes.length, readBytes: async () => bytes, deleteTemporaryCopy() {} };
}
