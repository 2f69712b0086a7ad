import type { ControllerContext } from '../context';
import { parseJson } from '../lib/text';
import { readState, type StoreEntry } from '../store/store';
import { HttpStatusError, type BatchKind } from './serverLink';

/** Sequence numbers follow the clock, so that a message's age can be read from its key. */
const SEQUENCES_PER_MS = 1000;
const SEQUENCE_DIGITS = 16;
/** The HTTP statuses that the content of a request can cause. */
const CONTENT_ERROR_STATUSES = [400, 413, 422, 500];

/** The messages with keys in (`gt`, `lte`] were stamped by a clock that was `jumpMs` behind. */
interface TimeCorrection {
  gt: string;
  lte: string;
  jumpMs: number;
}

interface LogState {
  count: number;
  lastSequence: number;
  corrections: TimeCorrection[];
  /** Messages up to this key are deleted without being sent. */
  lastDiscardedKey?: string;
}

/** The unsent messages of one kind on disk, in the order of their creation. */
export class MessageLog {
  readonly keyPrefix: string;
  private readonly lastKeyAtStart: string;

  private constructor(
    private readonly context: ControllerContext,
    private readonly kind: BatchKind,
    private readonly state: LogState,
  ) {
    this.keyPrefix = `unsent:${kind}:`;
    this.lastKeyAtStart = this.lastKey;
  }

  static async load(context: ControllerContext, kind: BatchKind): Promise<MessageLog> {
    const state = await readState<LogState>(context.store, `log:${kind}`);
    return new MessageLog(context, kind, state ?? { count: 0, lastSequence: 0, corrections: [] });
  }

  get count(): number {
    return this.state.count;
  }

  get lastKey(): string {
    return this.formatKey(this.state.lastSequence);
  }

  getKeyAt(time: number): string {
    return this.formatKey(Math.max(0, time) * SEQUENCES_PER_MS);
  }

  appendMessage(message: object): StoreEntry {
    const { clock, journal } = this.context;
    const { lastSequence } = this.state;
    this.state.lastSequence = Math.max(lastSequence + 1, clock.getTime() * SEQUENCES_PER_MS);
    const entry: StoreEntry = [this.lastKey, JSON.stringify(message)];
    journal.putMessage(...entry);
    this.adjustCount(1);
    return entry;
  }

  /**
   * Resolves to `sent` once the server has stored or rejected each of `entries`, and to `refused`
   * if their content makes the request fail. Rejects during an outage.
   */
  async sendEntries(entries: StoreEntry[]): Promise<'sent' | 'refused'> {
    const { link, logger } = this.context;
    const { lastDiscardedKey = '' } = this.state;
    const keptEntries = entries.filter(([key]) => key > lastDiscardedKey);
    try {
      await this.sendMessages(keptEntries.map((entry) => this.buildMessage(entry)));
      return 'sent';
    } catch (error) {
      const status = error instanceof HttpStatusError ? error.status : 0;
      if (!CONTENT_ERROR_STATUSES.includes(status)) throw error;
      // If an empty batch fails too, the cause is the server and not the content.
      await link.sendBatch(this.kind, []);
      logger.warn({ kind: this.kind, status }, 'The server refused a batch');
      return 'refused';
    }
  }

  deleteEntries(entries: StoreEntry[]): void {
    for (const [key] of entries) this.context.journal.deleteMessage(key);
    this.adjustCount(-entries.length);
  }

  adjustCount(difference: number): void {
    this.state.count = Math.max(0, this.state.count + difference);
    if (this.state.count === 0) this.state.corrections = [];
    this.saveState();
  }

  /** Adds `jumpMs` to the `ts` of every message appended since the controller started. */
  correctTimestamps(jumpMs: number): void {
    this.state.corrections.push({ gt: this.lastKeyAtStart, lte: this.lastKey, jumpMs });
    this.saveState();
  }

  /** Keeps every message appended so far from being sent. */
  discardMessages(): void {
    this.state.lastDiscardedKey = this.lastKey;
    this.saveState();
  }

  private async sendMessages(messages: object[]): Promise<void> {
    const { rejected } = await this.context.link.sendBatch(this.kind, messages);
    if (rejected.length === 0) return;
    const details = { kind: this.kind, count: rejected.length, reason: rejected[0]?.reason };
    this.context.logger.warn(details, 'The server rejected entries');
    // These messages are valid, so they stay on disk until the setting is corrected.
    if (rejected.some(({ reason }) => reason === 'wrongSerial')) {
      throw new Error('CONTROLLER_SERIAL is not the serial of CONTROLLER_KEY');
    }
  }

  /** The serial is added on sending, so that a backlog outlives a change of CONTROLLER_SERIAL. */
  private buildMessage([key, text]: StoreEntry): object {
    const jumpMs = this.state.corrections
      .filter(({ gt, lte }) => key > gt && key <= lte)
      .reduce((sum, correction) => sum + correction.jumpMs, 0);
    const message = Object(parseJson(text)) as Record<string, unknown>;
    if (jumpMs !== 0) message.ts = new Date(Date.parse(String(message.ts)) + jumpMs);
    if (this.kind === 'telemetry') message.controllerSerial = this.context.link.serial;
    return message;
  }

  private formatKey(sequence: number): string {
    return this.keyPrefix + String(sequence).padStart(SEQUENCE_DIGITS, '0');
  }

  private saveState(): void {
    this.context.journal.putState(`log:${this.kind}`, this.state);
  }
}
