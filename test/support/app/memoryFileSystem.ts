// An in-memory replacement for expo-file-system, for use with `jest.mock`.

export const bytesByUri = new Map<string, Uint8Array>();

export const Paths = { cache: 'file:///cache' };

export class Directory {
  uri: string;

  constructor(...pathSegments: string[]) {
    this.uri = pathSegments.join('/');
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  create() {}

  delete() {
    for (const uri of this.listFileUris()) bytesByUri.delete(uri);
  }

  toString() {
    return this.uri;
  }

  private listFileUris() {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }
}

export class File {
  uri: string;

  constructor(...pathSegments: (string | Directory)[]) {
    this.uri = pathSegments.join('/');
  }

  get size() {
    return bytesByUri.get(this.uri)?.length ?? 0;
  }

  get exists() {
    return bytesByUri.has(this.uri);
  }

  create({ overwrite = false } = {}) {
    if (bytesByUri.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    bytesByUri.set(this.uri, bytes);
  }

  delete() {
    if (!bytesByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  move(destination: File) {
    destination.create();
    destination.write(bytesByUri.get(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  async text() {
    return Buffer.from(bytesByUri.get(this.uri)).toString();
  }

  async arrayBuffer() {
    return bytesByUri.get(this.uri).buffer;
  }
}
