import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';

import type { ControllerContext } from '../context';
import { Backoff } from '../lib/backoff';
import { Sleeper } from '../lib/sleeper';
import { getErrorMessage } from '../lib/text';
import { RangeReader } from '../store/rangeReader';
import type { KeyRange, StoreEntry } from '../store/store';
import type { MessageLog } from './messageLog';

const RETENTION_MS = 30 * DAY_MS;
const EXPIRY_CHECK_INTERVAL_MS = HOUR_MS;
const COMPACTION_INTERVAL_BYTES = 16 * 1024 * 1024;

/** Well below the protocol's limits, so that a command never waits long behind one batch. */
export const BATCH_LIMITS = { length: 500, bytes: 64 * 1024 };

/** Sends the messages that are only on disk, oldest first, concurrently with live messages. */
export class BacklogSender {
  count: number;
  /** True from the loss of a message to the 30-day limit until the backlog is empty. */
  hasOverflowed = false;
  private isEnabled = false;
  /** The current pass covers the keys in (`cursor`, `endKey`]. */
  private cursor: string;
  private endKey: string;
  private batchLength = BATCH_LIMITS.length;
  /** Messages that the server refused in this pass. They stay on disk for the next one. */
  private skippedCount = 0;
  private nextPassAt: number | null = null;
  private nextExpiryCheckAt: number;
  private uncompactedBytes = 0;
  private readonly backoff = new Backoff();
  private readonly passBackoff = new Backoff(SECOND_MS, 30 * MINUTE_MS);
  private readonly sleeper: Sleeper;
  private readonly reader: RangeReader;

  constructor(
    private readonly context: ControllerContext,
    private readonly log: MessageLog,
  ) {
    this.count = log.count;
    this.cursor = log.keyPrefix;
    this.endKey = log.lastKey;
    this.sleeper = new Sleeper(context.signal);
    // Not at the start, when the clock may be wrong and the server is about to answer.
    this.nextExpiryCheckAt = context.clock.getMonotonicTime() + EXPIRY_CHECK_INTERVAL_MS;
    this.reader = new RangeReader(context.store, BATCH_LIMITS.bytes);
  }

  /** Extends the backlog by `entries`, the oldest live messages. */
  addEntries(entries: StoreEntry[]): void {
    const lastEntry = entries.at(-1);
    if (!lastEntry) return;
    const wasIdle = this.count <= this.skippedCount;
    this.endKey = lastEntry[0];
    this.count += entries.length;
    if (wasIdle) this.sleeper.wake();
  }

  resume(): void {
    this.isEnabled = true;
    this.backoff.reset();
    this.sleeper.wake();
  }

  async run(): Promise<void> {
    const { signal, logger } = this.context;
    const logFailure = (error: unknown) => {
      logger.debug({ reason: getErrorMessage(error) }, 'Cannot process the backlog');
      return false;
    };
    while (!signal.aborted) {
      const wasEnabled = this.isEnabled;
      if (wasEnabled && (await this.sendNextBatch().catch(logFailure))) continue;
      await this.removeExpired().catch(logFailure);
      if (wasEnabled === this.isEnabled) await this.sleeper.sleep(this.backoff.getNextDelayMs());
    }
  }

  /** Returns false if the caller should back off. */
  private async sendNextBatch(): Promise<boolean> {
    const startedAt = performance.now();
    const range = { gt: this.cursor, lte: this.endKey };
    const entries = await this.reader.read(range, this.batchLength);
    const lastKey = entries.at(-1)?.[0];
    if (!lastKey) {
      await this.reader.close();
      if (range.lte === this.endKey) await this.finishPass();
      return true;
    }
    if ((await this.log.sendEntries(entries)) === 'refused') {
      // Halving the batch isolates the message that the server refuses.
      this.batchLength = Math.ceil(entries.length / 2);
      if (entries.length > 1) return true;
      this.cursor = lastKey;
      this.skippedCount += 1;
      return false;
    }
    this.cursor = lastKey;
    this.batchLength = Math.min(BATCH_LIMITS.length, this.batchLength * 2);
    this.backoff.reset();
    const busyMs = performance.now() - startedAt;
    await this.deleteEntries(entries, { gt: range.gt, lte: lastKey });
    // Idling as long as the batch took leaves half of the link and the server to live traffic.
    await this.sleeper.sleep(busyMs);
    return true;
  }

  private async finishPass(): Promise<void> {
    // Messages that a full disk did not store were counted but never found.
    this.log.adjustCount(this.skippedCount - this.count);
    this.count = this.skippedCount;
    this.hasOverflowed = false;
    if (this.skippedCount === 0) {
      this.passBackoff.reset();
      return this.sleeper.sleep();
    }
    this.nextPassAt ??= performance.now() + this.passBackoff.getNextDelayMs();
    const delayMs = this.nextPassAt - performance.now();
    if (delayMs > 0) return this.sleeper.sleep(delayMs);
    this.startPass(this.log.keyPrefix);
  }

  private startPass(cursor: string): void {
    this.cursor = cursor;
    this.skippedCount = 0;
    this.nextPassAt = null;
  }

  private async removeExpired(): Promise<void> {
    const { clock, signal } = this.context;
    if (clock.getMonotonicTime() < this.nextExpiryCheckAt) return;
    this.nextExpiryCheckAt = clock.getMonotonicTime() + EXPIRY_CHECK_INTERVAL_MS;

    const expiryKey = this.log.getKeyAt(clock.getTime() - RETENTION_MS);
    const range = {
      gt: this.log.keyPrefix,
      lte: expiryKey < this.endKey ? expiryKey : this.endKey,
    };
    await this.reader.close();
    while (!signal.aborted) {
      const entries = await this.reader.read(range, BATCH_LIMITS.length);
      const lastKey = entries.at(-1)?.[0];
      if (!lastKey) return;
      this.hasOverflowed = true;
      this.startPass(lastKey);
      await this.deleteEntries(entries, { gt: range.gt, lte: lastKey });
      range.gt = lastKey;
    }
  }

  /** Deleting by `range`, which holds exactly `entries`, runs off the main thread. */
  private async deleteEntries(entries: StoreEntry[], range: KeyRange): Promise<void> {
    this.count -= entries.length;
    this.log.adjustCount(-entries.length);
    for (const [, text] of entries) this.uncompactedBytes += text.length;
    await this.context.store.deleteRange(range);
    if (this.uncompactedBytes < COMPACTION_INTERVAL_BYTES) return;
    this.uncompactedBytes = 0;
    await this.reader.close();
    await this.context.store.compact({ gt: this.log.keyPrefix, lte: range.lte });
  }
}
