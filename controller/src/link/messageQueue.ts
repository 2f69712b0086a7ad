import type { ControllerContext } from '../context';
import { Backoff } from '../lib/backoff';
import { Sleeper } from '../lib/sleeper';
import { getErrorMessage } from '../lib/text';
import type { StoreEntry } from '../store/store';
import { BacklogSender, BATCH_LIMITS } from './backlogSender';
import type { MessageLog } from './messageLog';

/** Older unsent messages leave memory and become backlog. */
const MAX_LIVE_LENGTH = 2000;
/** Lets a burst share one request, and an acknowledgement reach the server first. */
const BATCHING_DELAY_MS = 20;

/** Delivers messages at least once. The newest go from memory, and never wait for the backlog. */
export class MessageQueue {
  readonly backlog: BacklogSender;
  private readonly liveEntries: StoreEntry[] = [];
  private readonly backoff = new Backoff();
  private readonly idleSleeper: Sleeper;
  private readonly delaySleeper: Sleeper;
  private isEnabled = false;

  constructor(
    private readonly context: ControllerContext,
    readonly log: MessageLog,
  ) {
    this.backlog = new BacklogSender(context, log);
    this.idleSleeper = new Sleeper(context.signal);
    this.delaySleeper = new Sleeper(context.signal);
  }

  enqueue(message: object): void {
    const entry = this.log.appendMessage(message);
    void this.context.journal.commit().then(() => {
      this.liveEntries.push(entry);
      this.idleSleeper.wake();
    });
  }

  /** Ends any back-off. Nothing is sent before the first call, while timestamps may be wrong. */
  resume(): void {
    this.isEnabled = true;
    this.backoff.reset();
    this.delaySleeper.wake();
    this.backlog.resume();
  }

  /** Sends until the controller stops. */
  async run(): Promise<void> {
    await Promise.all([this.sendLiveEntries(), this.backlog.run()]);
  }

  private async sendLiveEntries(): Promise<void> {
    while (!this.context.signal.aborted) {
      if (this.liveEntries.length === 0) {
        await this.idleSleeper.sleep();
        await this.delaySleeper.sleep(BATCHING_DELAY_MS);
        continue;
      }
      this.moveToBacklog(Math.max(0, this.liveEntries.length - MAX_LIVE_LENGTH));
      if (this.isEnabled && (await this.sendNextBatch())) this.backoff.reset();
      else await this.delaySleeper.sleep(this.backoff.getNextDelayMs());
    }
  }

  private async sendNextBatch(): Promise<boolean> {
    const entries = this.peekBatch();
    const outcome = await this.log.sendEntries(entries).catch((error: unknown) => {
      this.context.logger.debug({ reason: getErrorMessage(error) }, 'Cannot send a batch');
    });
    if (outcome === 'refused') this.moveToBacklog(entries.length);
    if (outcome !== 'sent') return false;
    this.log.deleteEntries(entries);
    this.liveEntries.splice(0, entries.length);
    return true;
  }

  private peekBatch(): StoreEntry[] {
    const entries: StoreEntry[] = [];
    let byteCount = 0;
    for (const entry of this.liveEntries) {
      if (entries.length >= BATCH_LIMITS.length || byteCount >= BATCH_LIMITS.bytes) break;
      entries.push(entry);
      byteCount += entry[1].length;
    }
    return entries;
  }

  private moveToBacklog(entryCount: number): void {
    this.backlog.addEntries(this.liveEntries.splice(0, entryCount));
  }
}
