import type { LinePoint, TimeBand } from '@/shared/charts/types';
import type { PeriodValue, RecentPower } from '@watthall/core/history/schemas';

/** Drops periods that have not started, since they are not gaps. */
export function createLinePoints(periods: PeriodValue[]): LinePoint[] {
  return periods
    .filter(({ coveragePct }) => coveragePct !== null)
    .map(({ periodStart, value }) => ({ ts: periodStart, value }));
}

export function createClosedBands(intervals: RecentPower['closedIntervals']): TimeBand[] {
  return intervals.map((interval) => ({ ...interval, kind: 'closed' }));
}
