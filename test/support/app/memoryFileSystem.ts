// An in-memory replacement for expo-file-system, for use with `jest.mock`.

const bytesByUri = new Map<string, Uint8Array>();

export const Paths = { cache: 'file:///cache' };

export class File {
  readonly uri: string;

  constructor(...pathSegments: string[]) {
    this.uri = pathSegments.join('/');
  }

  get size() {
    return bytesByUri.get(this.uri)?.length ?? 0;
  }

  create({ overwrite = false } = {}) {
    if (bytesByUri.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
    this.write(new Uint8Array());
  }

  write(bytes: Uint8Array) {
    bytesByUri.set(this.uri, bytes);
  }

  async arrayBuffer() {
    return bytesByUri.get(this.uri).buffer;
  }
}
