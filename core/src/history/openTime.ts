import { getOpenIntervals, getOpenIntervalsOfDay } from '../locations/openHours';
import type { OpeningCalendar } from '../locations/schemas';
import { sumBy } from '../reports/arithmetic';
import { QUARTER_HOUR_MS, SECOND_MS, type Interval } from '../time/durations';
import { getDayInterval } from '../time/zone';
import { forEachOverlap } from './quarterHours';

/** The open seconds in each quarter-hour of a local day. */
export function getOpenSecondsByQuarterHour(calendar: OpeningCalendar, date: string): number[] {
  const day = getDayInterval(date, calendar.timeZone);
  const openSeconds = new Array<number>((day.end - day.start) / QUARTER_HOUR_MS).fill(0);
  for (const interval of getOpenIntervalsOfDay(calendar, date)) {
    forEachOverlap(day, interval, (index, seconds) => (openSeconds[index]! += seconds));
  }
  return openSeconds;
}

export function sumOpenSeconds(calendar: OpeningCalendar, range: Interval): number {
  if (range.start >= range.end) return 0;
  return sumBy(getOpenIntervals(calendar, range), ({ start, end }) => end - start) / SECOND_MS;
}

export function getClosedIntervals(calendar: OpeningCalendar, range: Interval): Interval[] {
  const openIntervals = getOpenIntervals(calendar, range);
  return [range.start, ...openIntervals.map(({ end }) => end)]
    .map((start, index) => ({ start, end: openIntervals[index]?.start ?? range.end }))
    .filter(({ start, end }) => start < end);
}
