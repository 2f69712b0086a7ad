import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';
import { z } from 'zod';

/** Zigbee2MQTT replays its cache once its extensions have started, after it has gone online. */
const REPLAY_WINDOW_MS = 15 * SECOND_MS;
const MAX_LAST_SEEN_AGE_MS = MINUTE_MS;

const bridgeInfoSchema = z.object({
  config: z.object({
    advanced: z.object({ cache_state: z.boolean(), cache_state_send_on_startup: z.boolean() }),
  }),
});

export interface StateMessage {
  name: string;
  text: string;
  retained: boolean;
  /** The `last_seen` field: ISO 8601 or epoch milliseconds, and absent by default. */
  lastSeen: unknown;
}

function parseLastSeen(lastSeen: unknown): number | null {
  const time = typeof lastSeen === 'string' ? Date.parse(lastSeen) : lastSeen;
  return typeof time === 'number' && Number.isFinite(time) ? time : null;
}

/** Distinguishes a device's reports from retained messages and the bridge's replayed cache. */
export class ReplayFilter {
  private readonly previousMessages = new Map<string, { text: string; seenAt: number | null }>();
  private readonly namesSinceOnline = new Set<string>();
  private onlineAt = -Infinity;
  private isReplayExpected = false;

  /** Call for a live, not retained, `online` on `bridge/state`. */
  handleBridgeOnline(now: number): void {
    this.isReplayExpected = false;
    this.onlineAt = now;
    this.namesSinceOnline.clear();
  }

  /**
   * Call for a live `bridge/info`. Zigbee2MQTT publishes one between `online` and the replay when
   * it starts, whereas `online` alone is a reconnection to the broker, which replays nothing.
   */
  handleBridgeInfo(info: unknown): void {
    const settings = bridgeInfoSchema.safeParse(info).data?.config.advanced;
    this.isReplayExpected =
      !settings || (settings.cache_state && settings.cache_state_send_on_startup);
  }

  /** Records `message`, and returns whether it is a fresh report. */
  acceptMessage({ name, text, retained, lastSeen }: StateMessage, now: number): boolean {
    const seenAt = parseLastSeen(lastSeen);
    const previous = this.previousMessages.get(name);
    this.previousMessages.set(name, { text, seenAt });
    if (retained) return false;

    const isRepeat = text === previous?.text;
    const isFirstSinceOnline =
      Math.abs(now - this.onlineAt) < REPLAY_WINDOW_MS && !this.namesSinceOnline.has(name);
    this.namesSinceOnline.add(name);
    const mayBeReplay = isFirstSinceOnline && (this.isReplayExpected || isRepeat);

    if (seenAt === null) return !mayBeReplay;
    if (mayBeReplay) return seenAt >= this.onlineAt;
    if (!previous?.seenAt) return now - seenAt < MAX_LAST_SEEN_AGE_MS;
    return seenAt >= previous.seenAt && !isRepeat;
  }
}
