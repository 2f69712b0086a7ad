import { tzOffset } from '@date-fns/tz';

import { addDaysToDate, formatClockTime } from './calendar';
import { DAY_MS, MINUTE_MS, QUARTER_HOUR_MS, type Interval } from './durations';

// For the server and the controller only: Hermes lacks the Intl features that tzOffset needs.

/** Intl look-ups take microseconds each, so offsets at round instants are cached by zone. */
const offsetCacheByZone = new Map<string, Map<number, number>>();

function getCachedOffsetMs(quarterHourIndex: number, timeZone: string): number {
  let offsets = offsetCacheByZone.get(timeZone);
  if (!offsets) {
    offsets = new Map();
    offsetCacheByZone.set(timeZone, offsets);
  }
  let offsetMs = offsets.get(quarterHourIndex);
  if (offsetMs === undefined) {
    offsetMs = tzOffset(timeZone, new Date(quarterHourIndex * QUARTER_HOUR_MS)) * MINUTE_MS;
    offsets.set(quarterHourIndex, offsetMs);
  }
  return offsetMs;
}

/** The offset if it is the same at both ends of the aligned period that contains `instant`. */
function findConstantOffsetMs(instant: number, periodMs: number, timeZone: string): number | null {
  const start = Math.floor(instant / periodMs) * periodMs;
  const startOffsetMs = getCachedOffsetMs(start / QUARTER_HOUR_MS, timeZone);
  const endOffsetMs = getCachedOffsetMs((start + periodMs) / QUARTER_HOUR_MS, timeZone);
  return startOffsetMs === endOffsetMs ? startOffsetMs : null;
}

export function getOffsetMs(instant: number, timeZone: string): number {
  return (
    findConstantOffsetMs(instant, DAY_MS, timeZone) ??
    findConstantOffsetMs(instant, QUARTER_HOUR_MS, timeZone) ??
    tzOffset(timeZone, new Date(instant)) * MINUTE_MS
  );
}

export function getLocalDate(instant: number, timeZone: string): string {
  return new Date(instant + getOffsetMs(instant, timeZone)).toISOString().slice(0, 10);
}

/** ISO 8601 with the zone's offset, such as `2025-03-30T03:00:00+02:00`. */
export function formatLocalIso(instant: number, timeZone: string): string {
  const offsetMs = getOffsetMs(instant, timeZone);
  const hasMilliseconds = instant % 1000 !== 0;
  const wallClock = new Date(instant + offsetMs).toISOString().slice(0, hasMilliseconds ? 23 : 19);
  const sign = offsetMs < 0 ? '-' : '+';
  return `${wallClock}${sign}${formatClockTime(Math.abs(offsetMs) / MINUTE_MS)}`;
}

/**
 * Returns the instant at which the zone's clocks show `minuteOfDay` on `date`. A skipped time
 * resolves to the first minute after the gap, and a repeated time to its first occurrence.
 */
export function resolveWallTime(date: string, minuteOfDay: number, timeZone: string): number {
  const wallClock = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const largestOffsetMs = Math.max(
    getOffsetMs(wallClock - DAY_MS, timeZone),
    getOffsetMs(wallClock + DAY_MS, timeZone),
  );
  let instant = wallClock - largestOffsetMs;
  while (instant + getOffsetMs(instant, timeZone) < wallClock) instant += MINUTE_MS;
  return instant;
}

export function getDayInterval(date: string, timeZone: string): Interval {
  return {
    start: resolveWallTime(date, 0, timeZone),
    end: resolveWallTime(addDaysToDate(date, 1), 0, timeZone),
  };
}
