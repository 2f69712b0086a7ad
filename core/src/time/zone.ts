import { tzOffset } from '@date-fns/tz';

import { addDaysToDate, formatClockTime } from './calendar';
import { DAY_MS, MINUTE_MS, type Interval } from './durations';

// For the server and the controller only: Hermes lacks the Intl features that tzOffset needs.

/** Intl look-ups take microseconds each, so the offset at each UTC midnight is cached by zone. */
const midnightOffsetsByZone = new Map<string, Map<number, number>>();

function getMidnightOffset(utcDayIndex: number, timeZone: string): number {
  let offsets = midnightOffsetsByZone.get(timeZone);
  if (!offsets) {
    offsets = new Map();
    midnightOffsetsByZone.set(timeZone, offsets);
  }
  let offset = offsets.get(utcDayIndex);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(utcDayIndex * DAY_MS));
    offsets.set(utcDayIndex, offset);
  }
  return offset;
}

export function getOffsetMs(instant: number, timeZone: string): number {
  const utcDayIndex = Math.floor(instant / DAY_MS);
  const offset = getMidnightOffset(utcDayIndex, timeZone);
  const isConstantAllDay = offset === getMidnightOffset(utcDayIndex + 1, timeZone);
  return (isConstantAllDay ? offset : tzOffset(timeZone, new Date(instant))) * MINUTE_MS;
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
