// An in-memory expo-file-system that throws wherever its Swift or its Kotlin does.

export const files = new Map<string, Uint8Array>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  files.clear();
  directories.clear();
  directories.add('file:///app/Caches').add('file:///app/Documents');
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function assertCondition(condition: boolean, message: string): void {
  if (!condition) {
    throw new Error(message);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  cache: { uri: 'file:///app/Caches/' },
  document: { uri: 'file:///app/Documents/' },
  info: (uri: string) => ({
    exists: files.has(uri) || directories.has(uri),
    isDirectory: directories.has(uri),
  }),
};

export const upload = jest.fn();

export class File {
  static downloadFileAsync = jest.fn();
  upload = upload;

  constructor(readonly uri: string) {
    assertCondition(!/[[\]| ]/.test(uri), `Illegal character in ${uri}`);
  }

  get exists() {
    return files.has(this.uri);
  }

  get name() {
    return decodeURIComponent(this.uri.slice(this.uri.lastIndexOf('/') + 1));
  }

  create({ overwrite = false } = {}) {
    assertCondition(directories.has(getParentUri(this.uri)), `${this.uri} has no parent directory`);
    assertCondition(overwrite || !this.exists, `${this.uri} already exists`);
    files.set(this.uri, new Uint8Array());
  }

  delete() {
    assertCondition(files.delete(this.uri), `${this.uri} does not exist`);
  }

  async move(destination: File, options?: { overwrite: boolean }) {
    destination.create(options);
    files.set(destination.uri, files.get(this.uri)!);
    this.delete();
  }

  open(mode = 'rw') {
    assertCondition(this.exists, `${this.uri} does not exist`);
    assertCondition(
      mode === 'r' || this.uri.startsWith('file:///app/'),
      `${this.uri} is read-only`,
    );
    const getContent = () => files.get(this.uri)!;
    let offset = 0;
    return {
      size: getContent().length,
      readBytes(length: number) {
        const bytes = getContent().slice(offset, offset + length);
        offset += bytes.length;
        return bytes;
      },
      writeBytes: (bytes: Uint8Array) => {
        files.set(this.uri, Uint8Array.of(...getContent(), ...bytes));
      },
      close() {},
    };
  }
}

export class Directory {
  constructor(readonly uri: string) {}

  get exists() {
    return directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    assertCondition(idempotent || !this.exists, `${this.uri} already exists`);
    const parent = new Directory(getParentUri(this.uri));
    if (!this.exists && !parent.exists) {
      assertCondition(intermediates, `${this.uri} has no parent directory`);
      parent.create({ intermediates });
    }
    directories.add(this.uri);
  }

  list() {
    const uris = [...files.keys()].filter((uri) => getParentUri(uri) === this.uri);
    return uris.map((uri) => new File(uri));
  }

  delete() {
    assertCondition(directories.delete(this.uri), `${this.uri} does not exist`);
    const uris = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    uris.forEach((uri) => files.delete(uri));
  }
}
