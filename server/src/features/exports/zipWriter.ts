import { createHash } from 'node:crypto';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipFile } from 'yazl';

/** The fastest level; CSV files still shrink about tenfold. */
const COMPRESSION_LEVEL = 1;

/** Lets the next chunks be encoded while zlib's thread compresses the previous ones. */
const ENTRY_BUFFER_BYTES = 128 * 1024;

export interface ZipEntry {
  path: string;
  content: Iterable<Buffer> | AsyncIterable<Buffer>;
}

/**
 * Streams `entries` and then `SHA256SUMS`. A failure rejects before the ZIP's central directory is
 * written, so a broken archive does not open. The promise settles only once `entries` is no longer
 * being read, so the caller can then release what it reads from.
 */
export async function writeZipWithChecksums(
  entries: AsyncIterable<ZipEntry>,
  destination: Writable,
  modifiedAt: Date,
): Promise<void> {
  const zipFile = new ZipFile();
  const abortController = new AbortController();
  const { signal } = abortController;
  const outputClosed = pipeline(zipFile.outputStream, destination).catch((error: unknown) =>
    abortController.abort(error),
  );

  /** Returns the SHA-256 digest of the content. */
  async function addEntry({ path, content }: ZipEntry): Promise<string> {
    const hash = createHash('sha256');
    async function* hashContent() {
      for await (const chunk of content) {
        hash.update(chunk);
        yield chunk;
      }
    }
    signal.throwIfAborted();
    const input = new PassThrough({ highWaterMark: ENTRY_BUFFER_BYTES });
    zipFile.addReadStream(input, path, { mtime: modifiedAt, compressionLevel: COMPRESSION_LEVEL });
    await pipeline(hashContent, input, { signal });
    return hash.digest('hex');
  }

  let checksums = '';
  for await (const entry of entries) checksums += `${await addEntry(entry)}  ${entry.path}\n`;
  await addEntry({ path: 'SHA256SUMS', content: [Buffer.from(checksums)] });
  zipFile.end();
  await outputClosed;
  signal.throwIfAborted();
}
