import type { HistoryInterval } from '@watthall/core/history/schemas';
import { getMonth, getMonthRange, getYear, type DateRange } from '@watthall/core/reports/periods';
import { addDaysToDate, getWeekday } from '@watthall/core/time/calendar';

export const HISTORY_PERIODS = ['day', 'week', 'month', 'year'] as const;
export type HistoryPeriod = (typeof HISTORY_PERIODS)[number];

export const BAR_INTERVALS: Record<HistoryPeriod, HistoryInterval> = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
};

export const LINE_INTERVALS: Record<HistoryPeriod, HistoryInterval> = {
  day: 'quarterHour',
  week: 'hour',
  month: 'hour',
  year: 'day',
};

/** Returns the period that contains `date`. A week starts on Monday, as it does on the server. */
export function getPeriodRange(period: HistoryPeriod, date: string): DateRange {
  switch (period) {
    case 'day':
      return { from: date, to: date };
    case 'week': {
      const from = addDaysToDate(date, -((getWeekday(date) + 6) % 7));
      return { from, to: addDaysToDate(from, 6) };
    }
    case 'month':
      return getMonthRange(getMonth(date));
    case 'year':
      return getMonthRange(`${getYear(date)}-01`, 12);
  }
}
