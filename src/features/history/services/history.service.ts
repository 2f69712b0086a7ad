import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { ReadingsQuery } from '@watthall/core/history/schemas';
import type { Metric } from '@watthall/core/readings/metrics';
import type { DateRange } from '@watthall/core/reports/periods';

import type { PeriodHistory } from '../createPeriodBars';
import { BAR_INTERVALS, LINE_INTERVALS, type HistoryPeriod } from '../periods';

export interface HistoryScope {
  sourceId: string;
  locationId: string;
  period: HistoryPeriod;
  range: DateRange;
}

function fetchReadings(
  { sourceId, range }: HistoryScope,
  metric: Metric,
  interval: ReadingsQuery['interval'],
) {
  return callEndpoint(api.history.listReadings, {
    query: { sourceId, metric, interval, ...range },
  });
}

/** Returns none for a year, where closed hours would be narrower than a pixel. */
async function fetchClosedIntervals({ locationId, period, range }: HistoryScope) {
  if (period === 'year') return [];
  return callEndpoint(api.history.listClosedIntervals, {
    params: { id: locationId },
    query: range,
  });
}

export function fetchRecentPower(locationId: string) {
  return callEndpoint(api.history.getRecentPower, { params: { id: locationId } });
}

export async function fetchPeriodHistory(
  scope: HistoryScope,
  metric: Metric,
): Promise<PeriodHistory> {
  const { period } = scope;
  const [points, [total], closedIntervals] = await Promise.all([
    fetchReadings(scope, metric, BAR_INTERVALS[period]),
    fetchReadings(scope, metric, period),
    fetchClosedIntervals(scope),
  ]);
  return { period, points, total, closedIntervals };
}

export async function fetchMetricHistory(scope: HistoryScope, metrics: readonly Metric[]) {
  const { period } = scope;
  const fetchSeries = async (metric: Metric) => ({
    metric,
    points: await fetchReadings(scope, metric, LINE_INTERVALS[period]),
  });
  const [series, closedIntervals] = await Promise.all([
    Promise.all(metrics.map(fetchSeries)),
    fetchClosedIntervals(scope),
  ]);
  return { period, series, closedIntervals };
}
export type MetricHistory = Awaited<ReturnType<typeof fetchMetricHistory>>;
