import { isRegisterMetric, type Metric } from '../readings/metrics';
import { sumBy } from '../reports/arithmetic';
import { QUARTER_HOUR_MS, type Interval } from '../time/durations';
import { getQuarterHoursInterval, QUARTER_HOUR_SECONDS, type QuarterHours } from './quarterHours';

/** One metric over a period. Totals are in kWh for a register, and in value × seconds otherwise. */
export interface Totals {
  total: number;
  /** The part of `total` that falls outside the open hours. */
  closedTotal: number;
  /** The part of `total` that was spread over gaps. */
  estimatedTotal: number;
  coveredSeconds: number;
  /** The lowest and the highest quarter-hour value. */
  min: number;
  max: number;
}

/**
 * Totals one local day, or the part of it in `range`; returns null without data.
 * A quarter-hour that is partly open counts pro rata.
 */
export function summarizeQuarterHours(
  metric: Metric,
  day: QuarterHours,
  openSeconds: number[],
  range: Interval = getQuarterHoursInterval(day),
): Totals | null {
  const totals = {
    total: 0,
    closedTotal: 0,
    estimatedTotal: 0,
    coveredSeconds: 0,
    min: Infinity,
    max: -Infinity,
  };
  const isRegister = isRegisterMetric(metric);
  const endIndex = (range.end - day.start) / QUARTER_HOUR_MS;
  for (let index = (range.start - day.start) / QUARTER_HOUR_MS; index < endIndex; index += 1) {
    const value = day.values[index] ?? NaN;
    if (Number.isNaN(value)) continue;
    const coveredSeconds = day.coveredSeconds[index]!;
    const amount = isRegister ? value : value * coveredSeconds;
    totals.total += amount;
    totals.closedTotal += amount * (1 - openSeconds[index]! / QUARTER_HOUR_SECONDS);
    totals.estimatedTotal += day.estimatedKwh[index]!;
    totals.coveredSeconds += coveredSeconds;
    totals.min = Math.min(totals.min, value);
    totals.max = Math.max(totals.max, value);
  }
  return totals.min === Infinity ? null : totals;
}

export function combineTotals(list: Totals[]): Totals | null {
  if (list.length === 0) return null;
  return {
    total: sumBy(list, (totals) => totals.total),
    closedTotal: sumBy(list, (totals) => totals.closedTotal),
    estimatedTotal: sumBy(list, (totals) => totals.estimatedTotal),
    coveredSeconds: sumBy(list, (totals) => totals.coveredSeconds),
    min: list.reduce((min, totals) => Math.min(min, totals.min), Infinity),
    max: list.reduce((max, totals) => Math.max(max, totals.max), -Infinity),
  };
}
