import type { Formatters } from '@/lib/format/useFormatters';
import type { Bar } from '@/shared/charts/types';
import type { HistoryPoint, RecentPower } from '@watthall/core/history/schemas';
import { DAY_MS, HOUR_MS } from '@watthall/core/time/durations';

import type { HistoryPeriod } from './periods';

export interface PeriodHistory {
  period: HistoryPeriod;
  points: HistoryPoint[];
  /** The server's figures for the whole period. */
  total: HistoryPoint | undefined;
  closedIntervals: RecentPower['closedIntervals'];
}

function formatBarLabels(
  period: HistoryPeriod,
  start: string,
  { formatDate, formatTime, formatDateTime }: Formatters,
) {
  const dayTitle = `${formatDate(start, 'weekday')}, ${formatDate(start, 'dayMonth')}`;
  switch (period) {
    case 'day':
      return { label: formatTime(start), title: formatDateTime(start) };
    case 'week':
      return { label: formatDate(start, 'weekdayShort'), title: dayTitle };
    case 'month':
      return { label: String(Number(start.slice(8, 10))), title: dayTitle };
    case 'year':
      return { label: formatDate(start, 'monthShort'), title: formatDate(start, 'monthYear') };
  }
}

export function createPeriodBars(
  { period, points, closedIntervals }: PeriodHistory,
  formatters: Formatters,
  getContent: (point: HistoryPoint) => Pick<Bar, 'values' | 'note'>,
): Bar[] {
  return points.map((point, index) => {
    const start = Date.parse(point.periodStart);
    const nextPoint = points[index + 1];
    const end = nextPoint
      ? Date.parse(nextPoint.periodStart)
      : start + (period === 'day' ? HOUR_MS : DAY_MS);
    const isClosed = closedIntervals.some(
      (interval) => Date.parse(interval.start) <= start && end <= Date.parse(interval.end),
    );
    return {
      ...formatBarLabels(period, point.periodStart, formatters),
      ...getContent(point),
      isClosed,
    };
  });
}
