import { File, type Directory } from 'expo-file-system';

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

/**
 * The file copy of one storage key. Overwriting a file is a delete followed by a rename, which is
 * not atomic, so a value passes through three names and one complete copy always exists:
 *
 * - `pending`: possibly partial. It marks a write that has started and not committed.
 * - `committed`: complete, and newer than `current`.
 * - `current`: complete.
 */
export class ReplicaFiles {
  constructor(
    private readonly directory: Directory,
    private readonly key: string,
  ) {}

  get hasPendingWrite(): boolean {
    return this.getFile('pending').exists;
  }

  get hasValue(): boolean {
    return this.findValueFile() !== undefined;
  }

  async readValue(): Promise<string | null> {
    return (await this.findValueFile()?.text()) ?? null;
  }

  beginWrite(value: string): void {
    this.directory.create({ idempotent: true, intermediates: true });
    this.promoteCommittedFile();
    this.getFile('pending').write(value);
  }

  commitWrite(): void {
    this.getFile('pending').rename(`${this.key}.committed`);
    try {
      this.promoteCommittedFile();
    } catch {
      // The write has committed. The next `beginWrite` repeats the promotion.
    }
  }

  /** Deletes the oldest copy first, so an interruption cannot expose an outdated value. */
  deleteFiles(): void {
    deleteIfExists(this.getFile('current'));
    deleteIfExists(this.getFile('committed'));
    deleteIfExists(this.getFile('pending'));
  }

  private promoteCommittedFile(): void {
    const committedFile = this.getFile('committed');
    if (!committedFile.exists) return;
    deleteIfExists(this.getFile('current'));
    committedFile.rename(`${this.key}.current`);
  }

  /** An empty file is ignored: a power loss can persist a rename before the file's contents. */
  private findValueFile(): File | undefined {
    const files = [this.getFile('committed'), this.getFile('current')];
    return files.find((file) => file.exists && file.size > 0);
  }

  private getFile(stage: 'pending' | 'committed' | 'current'): File {
    return new File(this.directory, `${this.key}.${stage}`);
  }
}
