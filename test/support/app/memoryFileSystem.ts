// An in-memory replacement for expo-file-system, for use with `jest.mock`.

export const bytesByUri = new Map<string, Uint8Array>();

export const Paths = { cache: 'file:///cache' };

export class File {
  uri: string;

  constructor(...pathSegments: string[]) {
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
