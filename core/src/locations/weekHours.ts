import { parseClockTime } from '../time/calendar';
import { MINUTES_PER_DAY } from '../time/durations';
import type { ClosedPeriod, DayHours } from './schemas';

/** Minutes after local midnight; `start` is included and `end` is not. */
export interface MinuteRange {
  start: number;
  end: number;
}

export function isClosedDay(closedDays: ClosedPeriod[], date: string): boolean {
  return closedDays.some((period) => period.from <= date && date <= period.to);
}

/** The open parts of a weekday, including hours that carry over from the evening before. */
export function getOpenMinutes(hours: DayHours[], weekday: number): MinuteRange[] {
  const findOpenDay = (target: number) =>
    hours.find((day) => day.weekday === target && !day.closed);
  const previousDay = findOpenDay((weekday + 6) % 7);
  const day = findOpenDay(weekday);

  const carryOverEnd =
    previousDay && previousDay.close < previousDay.open ? parseClockTime(previousDay.close) : 0;
  const carryOver = carryOverEnd > 0 ? [{ start: 0, end: carryOverEnd }] : [];
  if (!day) return carryOver;

  const start = parseClockTime(day.open);
  const end = day.close < day.open ? MINUTES_PER_DAY : parseClockTime(day.close);
  if (start <= carryOverEnd) return [{ start: 0, end: Math.max(end, carryOverEnd) }];
  return [...carryOver, { start, end }];
}
