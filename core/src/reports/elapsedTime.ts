import { getOpenIntervalsOfDay } from '../locations/openHours';
import type { OpeningCalendar } from '../locations/schemas';
import { getOpenMinutes } from '../locations/weekHours';
import { WEEKDAYS } from '../time/calendar';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY, SECOND_MS, type Interval } from '../time/durations';
import { getOffsetMs, resolveWallTime } from '../time/zone';
import { sumBy } from './arithmetic';
import type { DateRange } from './periods';

export function getRangeInterval({ from, to }: DateRange, timeZone: string): Interval {
  return {
    start: resolveWallTime(from, 0, timeZone),
    end: resolveWallTime(to, MINUTES_PER_DAY, timeZone),
  };
}

/** The part of `interval` that lies before `now`. */
export function countElapsedSeconds({ start, end }: Interval, now: number): number {
  return Math.max(0, Math.min(end, now) - start) / SECOND_MS;
}

/**
 * Returns a function that counts the open time of a date range up to `now`. Resolving each day's
 * hours would dominate an annual report, so an ordinary day takes the length of its weekday.
 */
export function createOpenSecondsCounter(
  calendar: OpeningCalendar,
  now: number,
): (range: DateRange) => number {
  const { hours, closedDays, timeZone } = calendar;
  const secondsByWeekday = WEEKDAYS.map((weekday) =>
    sumBy(
      getOpenMinutes(hours, weekday),
      ({ start, end }) => ((end - start) * MINUTE_MS) / SECOND_MS,
    ),
  );
  // A closed day also removes the hours that would carry over into the next one.
  const closedSpans = closedDays.map(({ from, to }) => ({
    first: Date.parse(from),
    last: Date.parse(to) + DAY_MS,
  }));

  function countDaySeconds(utcMidnight: number): number {
    // In every time zone, the local day lies between these two instants.
    const earliestStart = utcMidnight - DAY_MS;
    const latestEnd = utcMidnight + 2 * DAY_MS;
    if (earliestStart >= now) return 0;
    const isOrdinary =
      latestEnd <= now &&
      getOffsetMs(earliestStart, timeZone) === getOffsetMs(latestEnd, timeZone) &&
      !closedSpans.some(({ first, last }) => first <= utcMidnight && utcMidnight <= last);
    const day = new Date(utcMidnight);
    if (isOrdinary) return secondsByWeekday[day.getUTCDay()] ?? 0;
    const intervals = getOpenIntervalsOfDay(calendar, day.toISOString().slice(0, 10));
    return sumBy(intervals, (interval) => countElapsedSeconds(interval, now));
  }

  return ({ from, to }) => {
    const lastMidnight = Date.parse(to);
    let seconds = 0;
    for (let midnight = Date.parse(from); midnight <= lastMidnight; midnight += DAY_MS) {
      seconds += countDaySeconds(midnight);
    }
    return seconds;
  };
}
