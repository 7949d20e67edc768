import { fakeDevice } from './fake-device';

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

const joinUri = (segments) => segments.map((segment) => segment.uri ?? segment).join('/');
const getParentUri = (uri) => uri.slice(0, uri.lastIndexOf('/'));

/** Models the parts of expo-file-system that the app uses, with the native modules' errors. */
export class File {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return fakeDevice.disk.files.has(this.uri);
  }

  get size() {
    return fakeDevice.disk.files.get(this.uri)?.content.length ?? 0;
  }

  get lastModified() {
    return fakeDevice.disk.files.get(this.uri)?.lastModified ?? null;
  }

  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists.`);
    if (intermediates) fakeDevice.disk.directories.add(getParentUri(this.uri));
    this.write('');
  }

  /** Not atomic: a fault at its second step leaves half of `content`. */
  write(content) {
    if (!fakeDevice.disk.directories.has(getParentUri(this.uri))) {
      throw new Error(`The directory of ${this.uri} does not exist.`);
    }
    const stored = typeof content === 'string' ? content : Buffer.from(content);
    for (const length of [Math.floor(stored.length / 2), stored.length]) {
      fakeDevice.beginStep();
      fakeDevice.disk.files.set(this.uri, {
        content: stored.slice(0, length),
        lastModified: Date.now(),
      });
    }
  }

  async text() {
    return accessEntry(this.uri).content.toString();
  }

  async bytes() {
    return new Uint8Array(Buffer.from(accessEntry(this.uri).content));
  }

  rename(name) {
    const entry = accessEntry(this.uri);
    const uri = joinUri([getParentUri(this.uri), name]);
    if (fakeDevice.disk.files.has(uri)) throw new Error(`${uri} already exists.`);
    fakeDevice.disk.files.delete(this.uri);
    fakeDevice.disk.files.set(uri, entry);
    this.uri = uri;
  }

  delete() {
    accessEntry(this.uri);
    fakeDevice.disk.files.delete(this.uri);
  }
}

function accessEntry(uri) {
  fakeDevice.beginStep();
  const entry = fakeDevice.disk.files.get(uri);
  if (!entry) throw new Error(`${uri} does not exist.`);
  return entry;
}

export class Directory {
  constructor(...segments) {
    this.uri = joinUri(segments);
  }

  get exists() {
    return fakeDevice.disk.directories.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    fakeDevice.disk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    const uris = [...fakeDevice.disk.files.keys()];
    return uris.filter((uri) => getParentUri(uri) === this.uri).map((uri) => new File(uri));
  }
}

export function addFile(uri, content, lastModified = Date.now()) {
  fakeDevice.disk.directories.add(getParentUri(uri));
  fakeDevice.disk.files.set(uri, { content, lastModified });
}
