import { addDaysToDate, getWeekday, listDates } from '../time/calendar';
import type { Interval } from '../time/durations';
import { getLocalDate, resolveWallTime } from '../time/zone';
import type { OpeningCalendar } from './schemas';
import { getOpenMinutes, isClosedDay } from './weekHours';

/** The open time within one local day, in ascending order. */
export function getOpenIntervalsOfDay(calendar: OpeningCalendar, date: string): Interval[] {
  if (isClosedDay(calendar.closedDays, date)) return [];
  const previousDayIsClosed = isClosedDay(calendar.closedDays, addDaysToDate(date, -1));
  const weekday = getWeekday(date);
  const hours = previousDayIsClosed
    ? calendar.hours.filter((day) => day.weekday === weekday)
    : calendar.hours;
  return getOpenMinutes(hours, weekday)
    .map(({ start, end }) => ({
      start: resolveWallTime(date, start, calendar.timeZone),
      end: resolveWallTime(date, end, calendar.timeZone),
    }))
    .filter(({ start, end }) => start < end);
}

/** The open time within `range`, in ascending order and joined across midnight. */
export function getOpenIntervals(calendar: OpeningCalendar, range: Interval): Interval[] {
  const firstDate = getLocalDate(range.start, calendar.timeZone);
  const lastDate = getLocalDate(range.end, calendar.timeZone);
  const intervals: Interval[] = [];
  for (const date of listDates(firstDate, lastDate)) {
    for (const interval of getOpenIntervalsOfDay(calendar, date)) {
      const start = Math.max(interval.start, range.start);
      const end = Math.min(interval.end, range.end);
      if (start >= end) continue;
      const previous = intervals.at(-1);
      if (previous?.end === start) previous.end = end;
      else intervals.push({ start, end });
    }
  }
  return intervals;
}

export function isOpenAt(calendar: OpeningCalendar, instant: number): boolean {
  return getOpenIntervalsOfDay(calendar, getLocalDate(instant, calendar.timeZone)).some(
    ({ start, end }) => start <= instant && instant < end,
  );
}
