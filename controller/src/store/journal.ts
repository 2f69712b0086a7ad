import type { Logger } from 'pino';

import type { Clock } from '../control/controllerClock';
import { getErrorMessage } from '../lib/text';
import type { Store } from './store';

const RETRY_INTERVAL_MS = 10_000;

/**
 * Group commit. Changes made in one turn of the event loop, or while the disk is busy, go into
 * one atomic write. A failed write delays nothing: state is kept for the next attempt.
 */
export class Journal {
  private states = new Map<string, unknown>();
  private messages = new Map<string, string | null>();
  private needsSync = false;
  private nextWrite: Promise<void> | null = null;
  private lastWrite = Promise.resolve();
  private failedAt: number | null = null;

  constructor(
    private readonly store: Store,
    private readonly clock: Clock,
    private readonly logger: Logger,
  ) {}

  get isDiskFull(): boolean {
    return this.failedAt !== null || this.store.isLowOnSpace();
  }

  /** Stores `value` as JSON; null deletes the key. */
  putState(key: string, value: unknown): void {
    this.states.set(key, value);
    void this.commit();
  }

  /** Unlike state, a message is not stored while the disk is full. */
  putMessage(key: string, text: string): void {
    if (!this.isDiskFull) this.messages.set(key, text);
    void this.commit();
  }

  deleteMessage(key: string): void {
    this.messages.set(key, null);
    void this.commit();
  }

  /** Resolves, in call order, once all changes so far are written or have failed to be. */
  commit({ sync = false } = {}): Promise<void> {
    this.needsSync ||= sync;
    if (!this.nextWrite) {
      this.nextWrite = this.lastWrite.then(() => this.writeChanges());
      this.lastWrite = this.nextWrite;
    }
    return this.nextWrite;
  }

  private async writeChanges(): Promise<void> {
    const { states, messages: changes, needsSync } = this;
    this.nextWrite = null;
    this.messages = new Map();
    const now = this.clock.getMonotonicTime();
    if (this.failedAt !== null && now - this.failedAt < RETRY_INTERVAL_MS) return;
    if (states.size === 0 && changes.size === 0) return;

    this.states = new Map();
    this.needsSync = false;
    for (const [key, value] of states) {
      changes.set(key, value === null ? null : JSON.stringify(value));
    }
    try {
      await this.store.write(changes, { sync: needsSync });
      this.failedAt = null;
    } catch (error) {
      this.logger.error({ reason: getErrorMessage(error) }, 'Cannot write to the store');
      this.failedAt = now;
      this.states = new Map([...states, ...this.states]);
    }
  }
}
