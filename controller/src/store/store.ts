export type StoreEntry = [key: string, value: string];

export interface KeyRange {
  gt: string;
  lte: string;
}

export interface StoreIterator {
  seek(key: string): void;
  nextv(maxLength: number): Promise<StoreEntry[]>;
  close(): Promise<void>;
}

/** An ordered key-value store on the controller's disk. */
export interface Store {
  get(key: string): Promise<string | undefined>;
  readRange(range: KeyRange): Promise<StoreEntry[]>;
  /** Each `nextv` exceeds `maxBytes` by at most one entry. */
  createIterator(range: KeyRange, maxBytes: number): StoreIterator;
  /**
   * Applies `changes` atomically; null deletes a key. They survive a process crash,
   * and with `sync` they and all earlier changes also survive a power cut.
   */
  write(changes: Map<string, string | null>, options: { sync: boolean }): Promise<void>;
  deleteRange(range: KeyRange): Promise<void>;
  /** Frees the disk space and memory that deleted keys in `range` still take. */
  compact(range: KeyRange): Promise<void>;
  /** True while there is room for the controller's state only, and none for messages. */
  isLowOnSpace(): boolean;
  close(): Promise<void>;
}

export function getPrefixRange(prefix: string): KeyRange {
  return { gt: prefix, lte: `${prefix}\uffff` };
}

/** Reads a value that `Journal.putState` stored. */
export async function readState<Value>(store: Store, key: string): Promise<Value | undefined> {
  const text = await store.get(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}
