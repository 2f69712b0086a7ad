import { AIR_METRICS, ENERGY_METRICS, type Metric } from '../readings/metrics';
import { SOCIAL_INDICATORS } from '../social/indicators';
import { countDays } from '../time/calendar';
import { countMonths, getMonth, getMonthRange, listYears, type DateRange } from './periods';
import type { ReportKind, ReportMetric, ReportQuery } from './schemas';

const HOURS_PER_DAY = 24;

/** Outside a register's span, energy comes from `kW`. */
function listReadingMetricsOf(metric: ReportMetric): Metric[] {
  if (metric === 'kWh' || metric === 'co2Kg') return ['kWh', 'kW'];
  return metric === 'kWhExport' ? ['kWhExport', 'kW'] : [metric];
}

/** The metrics whose readings a report is calculated from. */
export function listReadingMetrics(
  kind: ReportKind,
  query: Pick<ReportQuery, 'metrics'>,
): readonly Metric[] {
  switch (kind) {
    case 'scorecard':
      return ['kWh', 'kWhExport', 'kW'];
    case 'co2':
      return listReadingMetricsOf('kWh');
    case 'health':
      return AIR_METRICS;
    case 'social':
      return [];
    case 'custom':
      return [...new Set(query.metrics.flatMap(listReadingMetricsOf))];
  }
}

export const PARTNER_PACK_METRICS: readonly Metric[] = [...ENERGY_METRICS, ...AIR_METRICS];

/** The scorecard is about the whole month that `to` is in. */
export function getReportRange(kind: ReportKind, query: DateRange): DateRange {
  return kind === 'scorecard' ? getMonthRange(getMonth(query.to)) : query;
}

/** The rows that a report calculates for each location. CO2 and health are calculated by month. */
export function countRowsPerLocation(kind: ReportKind, query: ReportQuery): number {
  if (kind === 'scorecard') return 1;
  if (kind === 'social') return listYears(query).length * Object.keys(SOCIAL_INDICATORS).length;
  if (kind !== 'custom') return countMonths(query);
  const dayCount = countDays(query.from, query.to);
  const periodCounts = { hour: dayCount * HOURS_PER_DAY, day: dayCount, month: countMonths(query) };
  return periodCounts[query.interval] * query.metrics.length;
}
