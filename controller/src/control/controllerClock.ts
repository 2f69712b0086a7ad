import { uptime } from 'node:os';

import { MAX_READING_AGE_MS } from '@watthall/core/readings/metrics';
import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';

/** Smaller differences are ignored, so that network jitter does not move the clock. */
const TOLERANCE_MS = 1000;
/** A backward step up to this size pauses `getTime`, which keeps timestamps monotonic. */
const MAX_PAUSE_MS = 5000;
/** A start with less system uptime than this follows a boot. */
const MAX_BOOT_DURATION_MS = 5 * MINUTE_MS;

export interface Clock {
  /** Epoch milliseconds by the operating system, which may be wrong and may jump. */
  getSystemTime(): number;
  /** Milliseconds since an arbitrary origin; never jumps. */
  getMonotonicTime(): number;
  /** Milliseconds since the operating system booted. */
  getUptime(): number;
}

export const systemClock: Clock = {
  getSystemTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getUptime: () => uptime() * SECOND_MS,
};

export interface ClockChange {
  jumpMs: number;
  /** True if no server had confirmed the time, so all timestamps since the start were wrong. */
  isRetroactive: boolean;
}

/**
 * Follows the server's time once it is known, and the system time until then. While the system
 * time is earlier than `lastStoredTime`, it counts on from `lastStoredTime` and is not trusted.
 */
export class ControllerClock {
  isTrusted: boolean;
  private hasServerTime = false;
  private monotonicOffsetMs: number;
  private latestTimestamp = 0;
  private readonly latestTimestamps = new Map<string | number, number>();

  constructor(
    private readonly clock: Clock,
    private readonly lastStoredTime: number,
  ) {
    const systemTime = clock.getSystemTime();
    this.isTrusted = systemTime >= lastStoredTime;
    this.monotonicOffsetMs = Math.max(systemTime, lastStoredTime + 1) - clock.getMonotonicTime();
  }

  getTime(): number {
    return Math.max(this.getBaseTime(), this.latestTimestamp);
  }

  /** Returns the time, advanced if necessary so that it is unique within `series`. */
  createTimestamp(series: string | number): number {
    this.latestTimestamp = Math.max(this.getTime(), (this.latestTimestamps.get(series) ?? 0) + 1);
    this.latestTimestamps.set(series, this.latestTimestamp);
    return this.latestTimestamp;
  }

  getMonotonicTime(): number {
    return this.clock.getMonotonicTime();
  }

  getDriftMs(): number {
    return Math.round(this.clock.getSystemTime() - this.getBaseTime());
  }

  /** Call at the start. False if only the process was down, and briefly, as for an update. */
  isAfterPowerLoss(): boolean {
    const downtimeMs = this.getTime() - this.lastStoredTime;
    return this.clock.getUptime() < MAX_BOOT_DURATION_MS || downtimeMs >= MAX_READING_AGE_MS;
  }

  /** The server's clock read `serverTime` at most `transitMs` ago. */
  followServerTime(serverTime: number, transitMs: number): ClockChange | null {
    const differenceMs = serverTime + transitMs / 2 - this.getBaseTime();
    const change = this.adjustTime(differenceMs, TOLERANCE_MS + transitMs / 2);
    this.hasServerTime = true;
    return change;
  }

  /** Notices when the system clock has been set, for example by NTP. */
  followSystemTime(): ClockChange | null {
    const systemTime = this.clock.getSystemTime();
    if (this.hasServerTime || systemTime < this.lastStoredTime) return null;
    return this.adjustTime(systemTime - this.getBaseTime(), TOLERANCE_MS);
  }

  /** Returns the time without the advance that a burst of timestamps causes. */
  private getBaseTime(): number {
    return Math.round(this.clock.getMonotonicTime() + this.monotonicOffsetMs);
  }

  private adjustTime(differenceMs: number, toleranceMs: number): ClockChange | null {
    const jumpMs = Math.abs(differenceMs) > toleranceMs ? Math.round(differenceMs) : 0;
    if (jumpMs === 0 && this.isTrusted) return null;
    this.isTrusted = true;
    this.monotonicOffsetMs += jumpMs;
    if (jumpMs < -MAX_PAUSE_MS) {
      this.latestTimestamp = 0;
      this.latestTimestamps.clear();
    }
    return { jumpMs, isRetroactive: !this.hasServerTime };
  }
}
