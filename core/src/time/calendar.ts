import { DAY_MS } from './durations';

// Dates are `YYYY-MM-DD` and clock times `HH:mm`. Nothing here depends on a time zone.

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** The number of days from `from` to `to`, both included. */
export function countDays(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDates(from: string, to: string): string[] {
  return Array.from({ length: countDays(from, to) }, (_, index) => addDaysToDate(from, index));
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function formatClockTime(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}
