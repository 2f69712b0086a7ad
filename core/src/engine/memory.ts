import type { MemoryChange, MemoryRecord } from './types';

/** The stored records, indexed by `dueAt` so that a tick visits only those that are due. */
export class EngineMemory {
  private readonly records = new Map<string, MemoryRecord>();
  private readonly keysByDueTime = new Map<number, Set<string>>();
  /** The keys of `keysByDueTime`, in ascending order. */
  private readonly dueTimes: number[] = [];

  constructor(entries: Iterable<readonly [string, MemoryRecord]> = []) {
    for (const [key, record] of entries) this.insertRecord(key, record);
  }

  getRecord(key: string): MemoryRecord | undefined {
    return this.records.get(key);
  }

  listKeys(): string[] {
    return [...this.records.keys()];
  }

  listDueKeys(now: number): string[] {
    return this.dueTimes
      .slice(0, this.countDueTimes(now))
      .flatMap((dueAt) => [...(this.keysByDueTime.get(dueAt) ?? [])]);
  }

  getNextTickAt(): number | null {
    return this.dueTimes[0] ?? null;
  }

  applyChanges(changes: MemoryChange[]): void {
    for (const { key, record } of changes) {
      this.removeFromIndex(key);
      if (record) this.insertRecord(key, record);
      else this.records.delete(key);
    }
  }

  private insertRecord(key: string, record: MemoryRecord): void {
    this.records.set(key, record);
    if (record.dueAt === null) return;
    const keys = this.keysByDueTime.get(record.dueAt);
    if (keys) {
      keys.add(key);
      return;
    }
    this.keysByDueTime.set(record.dueAt, new Set([key]));
    this.dueTimes.splice(this.countDueTimes(record.dueAt), 0, record.dueAt);
  }

  private removeFromIndex(key: string): void {
    const dueAt = this.records.get(key)?.dueAt ?? null;
    if (dueAt === null) return;
    const keys = this.keysByDueTime.get(dueAt);
    keys?.delete(key);
    if (keys?.size !== 0) return;
    this.keysByDueTime.delete(dueAt);
    this.dueTimes.splice(this.countDueTimes(dueAt) - 1, 1);
  }

  /** Binary search for the number of `dueTimes` at or before `instant`. */
  private countDueTimes(instant: number): number {
    let low = 0;
    let high = this.dueTimes.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((this.dueTimes[middle] ?? Infinity) <= instant) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
