function createEmptyDisk() {
  return {
    /** expo-file-system: URI to `{ content, lastModified }`. */
    files: new Map(),
    directories: new Set(),
    /** AsyncStorage on Android. */
    databaseRows: new Map(),
    /** AsyncStorage on iOS. A null manifest value means that the value is in `valueFiles`. */
    manifest: new Map(),
    valueFiles: new Map(),
  };
}

export function copyDisk(disk) {
  return Object.fromEntries(
    Object.entries(disk).map(([name, collection]) => [
      name,
      new collection.constructor(collection),
    ]),
  );
}

/** The state that the native-module fakes share, with fault injection at each I/O step. */
export const fakeDevice = {
  disk: createEmptyDisk(),
  /** Native state that a restart of the process loses. */
  memory: {},
  stepCount: 0,
  fault: null,
  hasCrashed: false,

  resetDevice(disk = createEmptyDisk()) {
    this.disk = disk;
    this.restartProcess();
  },

  restartProcess() {
    Object.assign(this, { memory: {}, hasCrashed: false });
    this.scheduleFault(null);
  },

  /** `fault` is null or `{ stepIndex, kind }`, where `kind` is "crash" or "reject". */
  scheduleFault(fault) {
    Object.assign(this, { fault, stepCount: 0 });
  },

  /** Fakes call this before each I/O step. After a crash, every step throws. */
  beginStep() {
    const isFaulty = this.fault?.stepIndex === this.stepCount;
    this.stepCount += 1;
    if (isFaulty && this.fault.kind === 'crash') this.hasCrashed = true;
    if (this.hasCrashed) throw CRASH_ERROR;
    if (isFaulty) throw IO_ERROR;
  },

  /** A failed database open on Android, or a corrupt manifest on iOS. */
  discardAsyncStorage() {
    this.disk.databaseRows.clear();
    this.disk.manifest.clear();
  },

  purgeCacheDirectory() {
    for (const collection of [this.disk.files, this.disk.directories]) {
      for (const uri of collection.keys()) {
        if (uri.startsWith('file:///cache/')) collection.delete(uri);
      }
    }
  },

  readAllStoredText() {
    const { files, databaseRows, manifest, valueFiles } = this.disk;
    const fileContents = [...files.values()].map((file) => file.content.toString());
    return [
      ...fileContents,
      ...databaseRows.values(),
      ...manifest.values(),
      ...valueFiles.values(),
    ].join();
  },
};

// Reused, because capturing a stack trace per injected fault would dominate the test's time.
const CRASH_ERROR = new Error('Injected crash.');
const IO_ERROR = new Error('Injected I/O error.');
