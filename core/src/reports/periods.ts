import { addDaysToDate } from '../time/calendar';

// Dates are `YYYY-MM-DD` and months `YYYY-MM`. Nothing here depends on a time zone.

/** `from` and `to` are both included. */
export interface DateRange {
  from: string;
  to: string;
}

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'thisQuarter',
  'lastQuarter',
  'thisYear',
  'lastYear',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const PRESET_DEFINITIONS: Record<PeriodPreset, { monthCount: number; periodOffset: number }> = {
  thisMonth: { monthCount: 1, periodOffset: 0 },
  lastMonth: { monthCount: 1, periodOffset: -1 },
  thisQuarter: { monthCount: 3, periodOffset: 0 },
  lastQuarter: { monthCount: 3, periodOffset: -1 },
  thisYear: { monthCount: 12, periodOffset: 0 },
  lastYear: { monthCount: 12, periodOffset: -1 },
};

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

function getMonthIndex(dateOrMonth: string): number {
  return getYear(dateOrMonth) * 12 + Number(dateOrMonth.slice(5, 7)) - 1;
}

export function addMonths(month: string, monthCount: number): string {
  const index = getMonthIndex(month) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

export function getMonthRange(firstMonth: string, monthCount = 1): DateRange {
  return {
    from: `${firstMonth}-01`,
    to: addDaysToDate(`${addMonths(firstMonth, monthCount)}-01`, -1),
  };
}

export function countMonths({ from, to }: DateRange): number {
  return getMonthIndex(to) - getMonthIndex(from) + 1;
}

export function listYears({ from, to }: DateRange): number[] {
  return Array.from(
    { length: getYear(to) - getYear(from) + 1 },
    (_, index) => getYear(from) + index,
  );
}

export function intersectRanges(left: DateRange, right: DateRange): DateRange | null {
  const from = left.from > right.from ? left.from : right.from;
  const to = left.to < right.to ? left.to : right.to;
  return from <= to ? { from, to } : null;
}

/** The first and the last range may be partial months. An inverted `range` gives none. */
export function splitByMonth(range: DateRange): DateRange[] {
  return Array.from({ length: countMonths(range) }, (_, index) =>
    intersectRanges(range, getMonthRange(addMonths(getMonth(range.from), index))),
  ).filter((month) => month !== null);
}

/** Splits `range` before each of `startDates` that lies inside it. */
export function splitAtDates(range: DateRange, startDates: string[]): DateRange[] {
  const innerDates = startDates.filter((date) => date > range.from && date <= range.to);
  const starts = [...new Set([range.from, ...innerDates])].sort();
  return starts.map((from, index) => {
    const nextFrom = starts[index + 1];
    return { from, to: nextFrom ? addDaysToDate(nextFrom, -1) : range.to };
  });
}

/** The first and the last range may be partial years. */
export function splitByYear(range: DateRange): DateRange[] {
  return splitAtDates(
    range,
    listYears(range).map((year) => `${year}-01-01`),
  );
}

/** A running period ends in the future; reports count it up to now. */
export function getPresetRange(preset: PeriodPreset, today: string): DateRange {
  const { monthCount, periodOffset } = PRESET_DEFINITIONS[preset];
  const elapsedMonthCount = getMonthIndex(today) % monthCount;
  const firstMonth = addMonths(getMonth(today), periodOffset * monthCount - elapsedMonthCount);
  return getMonthRange(firstMonth, monthCount);
}
