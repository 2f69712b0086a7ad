import type { ControllerContext } from '../context';
import { parseJson } from '../lib/text';
import { readState, type StoreEntry } from '../store/store';
import type { BatchKind } from './serverLink';

/** Sequence numbers follow the clock, so that a message's age can be read from its key. */
const SEQUENCES_PER_MS = 1000;
const SEQUENCE_DIGITS = 16;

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

  /** Resolves once the server has stored or rejected each of `entries`. */
  async sendEntries(entries: StoreEntry[]): Promise<void> {
    const messages = entries.map((entry) => this.applyCorrections(entry));
    const { rejected } = await this.context.link.sendBatch(this.kind, messages);
    if (rejected.length > 0) {
      const details = { kind: this.kind, count: rejected.length, reason: rejected[0]?.reason };
      this.context.logger.warn(details, 'The server rejected entries');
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

  private applyCorrections([key, text]: StoreEntry): string {
    const jumpMs = this.state.corrections
      .filter(({ gt, lte }) => key > gt && key <= lte)
      .reduce((sum, correction) => sum + correction.jumpMs, 0);
    const message = jumpMs !== 0 && (parseJson(text) as { ts: string } | undefined);
    if (!message) return text;
    return JSON.stringify({ ...message, ts: new Date(Date.parse(message.ts) + jumpMs) });
  }

  private formatKey(sequence: number): string {
    return this.keyPrefix + String(sequence).padStart(SEQUENCE_DIGITS, '0');
  }

  private saveState(): void {
    this.context.journal.putState(`log:${this.kind}`, this.state);
  }
}
