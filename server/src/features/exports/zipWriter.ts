import { createHash } from 'node:crypto';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

/** The fastest level; CSV files still shrink about tenfold. */
const COMPRESSION_LEVEL = 1;

/** Lets the next chunks be encoded while zlib's thread compresses the previous ones. */
const ENTRY_BUFFER_BYTES = 1024 * 1024;

export interface ZipEntry {
  path: string;
  content: Iterable<Buffer> | AsyncIterable<Buffer>;
}

interface ZipOptions {
  modifiedAt: Date;
  /** Aborts when `destination` closes. */
  signal: AbortSignal;
}

/** Returns the SHA-256 digest of the entry's content, once all of it has been consumed. */
async function addEntry(
  zipFile: ZipFile,
  entry: ZipEntry,
  { modifiedAt, signal }: ZipOptions,
): Promise<string> {
  const hash = createHash('sha256');
  async function* hashContent() {
    for await (const chunk of entry.content) {
      hash.update(chunk);
      yield chunk;
    }
  }
  const input = new PassThrough({ highWaterMark: ENTRY_BUFFER_BYTES });
  zipFile.addReadStream(input, entry.path, {
    mtime: modifiedAt,
    compressionLevel: COMPRESSION_LEVEL,
  });
  await pipeline(hashContent, input, { signal });
  return hash.digest('hex');
}

/**
 * Streams `entries` and then `SHA256SUMS`. A failure rejects before the ZIP's central directory
 * is written, so a broken archive does not open.
 */
export async function writeZipWithChecksums(
  entries: AsyncIterable<ZipEntry>,
  destination: Writable,
  options: ZipOptions,
): Promise<void> {
  const zipFile = new ZipFile();
  async function addAllEntries() {
    let checksums = '';
    for await (const entry of entries) {
      checksums += `${await addEntry(zipFile, entry, options)}  ${entry.path}\n`;
    }
    await addEntry(zipFile, { path: 'SHA256SUMS', content: [Buffer.from(checksums)] }, options);
    zipFile.end();
  }
  await Promise.all([pipeline(zipFile.outputStream, destination), addAllEntries()]);
}
