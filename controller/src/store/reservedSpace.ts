import { rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

const CHUNK_BYTES = 256 * 1024;
const CHUNK_COUNT = 64;
const RESERVED_BYTES = CHUNK_BYTES * CHUNK_COUNT;
const RETRY_INTERVAL_MS = 10_000;

/** A file that is deleted when the disk is full, so that the store can still open and write. */
export class ReservedSpace {
  isReserved = false;
  private nextAttemptAt = 0;

  constructor(private readonly filePath: string) {}

  /** Creates the file if it is missing and the disk has room for twice its size. */
  async reserve(): Promise<void> {
    if (this.isReserved || performance.now() < this.nextAttemptAt) return;
    this.nextAttemptAt = performance.now() + RETRY_INTERVAL_MS;
    this.isReserved = await this.createFile().catch(() => false);
  }

  async release(): Promise<void> {
    this.isReserved = false;
    await rm(this.filePath, { force: true });
  }

  private async createFile(): Promise<boolean> {
    const existingFile = await stat(this.filePath).catch(() => null);
    if (existingFile?.size === RESERVED_BYTES) return true;
    const { bavail, bsize } = await statfs(path.dirname(this.filePath));
    if (bavail * bsize < 2 * RESERVED_BYTES) return false;
    await writeFile(this.filePath, new Array<Buffer>(CHUNK_COUNT).fill(Buffer.alloc(CHUNK_BYTES)));
    return true;
  }
}
