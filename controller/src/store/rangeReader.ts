import type { KeyRange, Store, StoreEntry, StoreIterator } from './store';

/**
 * Reads a long range in batches through one iterator. A new iterator for each batch would
 * cost about 60 MB, because LevelDB's binding frees a closed one only in a full garbage collection.
 */
export class RangeReader {
  private iterator: StoreIterator | null = null;

  constructor(
    private readonly store: Store,
    private readonly maxBytes: number,
  ) {}

  /** Returns the first entries of `range`. Call `close` before moving `range.gt` backwards. */
  async read(range: KeyRange, maxLength: number): Promise<StoreEntry[]> {
    const entries = await this.readAfter(range.gt, maxLength).catch(() => []);
    if (entries.length > 0) return entries;
    // An iterator sees no later writes, and ends when the store is reopened.
    await this.close();
    this.iterator = this.store.createIterator(range, this.maxBytes);
    return this.iterator.nextv(maxLength);
  }

  async close(): Promise<void> {
    await this.iterator?.close();
    this.iterator = null;
  }

  private async readAfter(key: string, maxLength: number): Promise<StoreEntry[]> {
    this.iterator?.seek(`${key}\0`);
    return this.iterator?.nextv(maxLength) ?? [];
  }
}
