import type { OpeningCalendar } from '../locations/schemas';
import { addDaysToDate, getWeekday, listDates } from '../time/calendar';
import { HOUR_MS, QUARTER_HOUR_MS, type Interval } from '../time/durations';
import { getDayInterval, getLocalDate, getOffsetMs } from '../time/zone';
import type { ReadingsQuery } from './schemas';

/** `from` and `to` are its first and last local dates. */
export interface Period extends Interval {
  from: string;
  to: string;
}

const MONDAY = 1;

const IS_FIRST_DATE_OF = {
  day: () => true,
  week: (date: string) => getWeekday(date) === MONDAY,
  month: (date: string) => date.endsWith('-01'),
  year: (date: string) => date.endsWith('-01-01'),
};

/** Cuts a day wherever the wall clock shows a multiple of `lengthMs`. */
function splitDay(date: string, timeZone: string, lengthMs: number): Period[] {
  const day = getDayInterval(date, timeZone);
  const periods: Period[] = [];
  let start = day.start;
  for (let end = start + QUARTER_HOUR_MS; end <= day.end; end += QUARTER_HOUR_MS) {
    // At a clock change, the offsets before and after both apply.
    const offsets = [getOffsetMs(end - 1, timeZone), getOffsetMs(end, timeZone)];
    if (offsets.some((offsetMs) => (end + offsetMs) % lengthMs === 0)) {
      periods.push({ start, end, from: date, to: date });
      start = end;
    }
  }
  return periods;
}

/** The index of the quarter-hour with which each clock hour of a local day starts. */
export function listHourStartIndexes(date: string, timeZone: string): number[] {
  const dayStart = getDayInterval(date, timeZone).start;
  return splitDay(date, timeZone, HOUR_MS).map(({ start }) => (start - dayStart) / QUARTER_HOUR_MS);
}

/** Cuts the local dates `from` to `to` into periods. The first and the last may be partial. */
export function listPeriods(
  { timeZone }: Pick<OpeningCalendar, 'timeZone'>,
  { from, to, interval }: Pick<ReadingsQuery, 'from' | 'to' | 'interval'>,
): Period[] {
  const dates = listDates(from, to);
  if (interval === 'quarterHour' || interval === 'hour') {
    const lengthMs = interval === 'hour' ? HOUR_MS : QUARTER_HOUR_MS;
    return dates.flatMap((date) => splitDay(date, timeZone, lengthMs));
  }
  const firstDates = dates.filter((date) => date === from || IS_FIRST_DATE_OF[interval](date));
  return firstDates.map((firstDate, index) => {
    const nextFirstDate = firstDates[index + 1];
    const lastDate = nextFirstDate ? addDaysToDate(nextFirstDate, -1) : to;
    return {
      start: getDayInterval(firstDate, timeZone).start,
      end: getDayInterval(lastDate, timeZone).end,
      from: firstDate,
      to: lastDate,
    };
  });
}

/** Where clocks go back across midnight, the repeated time belongs to the day that has begun. */
export function getDateContaining(instant: number, timeZone: string): string {
  const date = getLocalDate(instant, timeZone);
  return instant < getDayInterval(date, timeZone).end ? date : addDaysToDate(date, 1);
}

export function listOverlappingDates({ start, end }: Interval, timeZone: string): string[] {
  return listDates(getDateContaining(start, timeZone), getDateContaining(end - 1, timeZone));
}
