import { getTimes } from 'suncalc';

import { getOpenIntervals, isOpenAt } from '../../locations/openHours';
import { isClosedDay } from '../../locations/weekHours';
import type { ConfigLocation } from '../../protocol/config';
import type { TimerEvent } from '../../rules/source';
import { getWeekday, parseClockTime } from '../../time/calendar';
import { MINUTE_MS, MINUTES_PER_DAY, type Interval } from '../../time/durations';
import { getDayInterval, resolveWallTime } from '../../time/zone';

const NOON_MINUTE = MINUTES_PER_DAY / 2;

/** Intervals up to this length stay evenly spaced through a DST change; longer ones keep their clock times. */
const MAX_ELAPSED_INTERVAL_MIN = 60;

/** Repeats count from each local midnight, so their times do not depend on saves or restarts. */
function findRepeat(intervalMin: number, date: string, timeZone: string, after: number) {
  if (intervalMin <= MAX_ELAPSED_INTERVAL_MIN) {
    const day = getDayInterval(date, timeZone);
    const intervalMs = intervalMin * MINUTE_MS;
    const repeatIndex = Math.max(0, Math.floor((after - day.start) / intervalMs) + 1);
    const instant = day.start + repeatIndex * intervalMs;
    return instant < day.end ? instant : null;
  }
  for (let minute = 0; minute < MINUTES_PER_DAY; minute += intervalMin) {
    const instant = resolveWallTime(date, minute, timeZone);
    if (instant > after) return instant;
  }
  return null;
}

/** The open hours that begin on `date`, including any part after midnight. */
function findBusinessHours(location: ConfigLocation, date: string): Interval | undefined {
  const weekday = getWeekday(date);
  const day = location.hours.find((hours) => hours.weekday === weekday && !hours.closed);
  if (!day || isClosedDay(location.closedDays, date)) return undefined;
  const closeMinute = parseClockTime(day.close) + (day.close < day.open ? MINUTES_PER_DAY : 0);
  return getOpenIntervals(location, {
    start: resolveWallTime(date, parseClockTime(day.open), location.timeZone),
    end: resolveWallTime(date, closeMinute, location.timeZone),
  })[0];
}

/** Null in polar day or night, on a closed day, and where open hours continue without a break. */
function findReferenceTime(
  mode: 'sunrise' | 'sunset' | 'opening' | 'closing',
  location: ConfigLocation,
  date: string,
): number | null {
  if (mode === 'sunrise' || mode === 'sunset') {
    const noon = new Date(resolveWallTime(date, NOON_MINUTE, location.timeZone));
    const sunTime = getTimes(noon, location.lat, location.lng)[mode];
    return sunTime && Math.round(sunTime.getTime() / MINUTE_MS) * MINUTE_MS;
  }
  const hours = findBusinessHours(location, date);
  if (!hours) return null;
  if (mode === 'opening') return isOpenAt(location, hours.start - 1) ? null : hours.start;
  return isOpenAt(location, hours.end) ? null : hours.end;
}

/** The timer's first time later than `after` among those that belong to the local `date`. */
export function findTimerTimeOfDate(
  { mode, threshold, weekdays }: TimerEvent,
  location: ConfigLocation,
  date: string,
  after: number,
): number | null {
  if (!weekdays.includes(getWeekday(date))) return null;
  if (mode === 'interval') return findRepeat(threshold, date, location.timeZone, after);

  let instant: number;
  if (mode === 'timeOfDay') {
    instant = resolveWallTime(date, threshold, location.timeZone);
  } else {
    const referenceTime = findReferenceTime(mode, location, date);
    if (referenceTime === null) return null;
    instant = referenceTime + threshold * MINUTE_MS;
  }
  return instant > after ? instant : null;
}
