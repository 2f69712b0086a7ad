import type { OpeningCalendar } from '../locations/schemas';
import { isRegisterMetric, type Metric } from '../readings/metrics';
import {
  calculateCoveragePct,
  calculatePct,
  divideNullable,
  roundFigure,
} from '../reports/arithmetic';
import { SECOND_MS, SECONDS_PER_HOUR, type Interval } from '../time/durations';
import { formatLocalIso } from '../time/zone';
import { sumOpenSeconds } from './openTime';
import { QUARTER_HOURS_PER_HOUR } from './quarterHours';
import type { HistoryPoint } from './schemas';
import type { Totals } from './totals';

/** A running period counts up to now. */
export function getElapsedPart(period: Interval, now: number): Interval {
  return { start: period.start, end: Math.min(period.end, now) };
}

/** Returns null when `elapsed` is empty. */
export function getCoveragePct(coveredSeconds: number, elapsed: Interval): number | null {
  if (elapsed.start >= elapsed.end) return null;
  return calculateCoveragePct(coveredSeconds, (elapsed.end - elapsed.start) / SECOND_MS);
}

/** Open time spent on, over all open time. `state` holds the totals of the metric `state`. */
export function getUtilizationPct(
  state: Pick<Totals, 'total' | 'closedTotal'>,
  openSeconds: number,
): number | null {
  const utilizationPct = calculatePct(state.total - state.closedTotal, openSeconds);
  // A reading may be stamped ahead of the server's clock.
  return utilizationPct === null ? null : Math.min(100, utilizationPct);
}

function getEnergyFigures(totals: Totals | null) {
  return {
    value: totals && roundFigure(totals.total),
    measuredKwh: totals && roundFigure(totals.total - totals.estimatedTotal),
    estimatedKwh: totals && roundFigure(totals.estimatedTotal),
    closedKwh: totals && roundFigure(totals.closedTotal),
    peakKw: totals && roundFigure(totals.max * QUARTER_HOURS_PER_HOUR),
  };
}

export function createHistoryPoint(
  metric: Metric,
  totals: Totals | null,
  elapsed: Interval,
  calendar: OpeningCalendar,
): HistoryPoint {
  const periodStart = formatLocalIso(elapsed.start, calendar.timeZone);
  const coveragePct = getCoveragePct(totals?.coveredSeconds ?? 0, elapsed);
  if (isRegisterMetric(metric)) return { periodStart, coveragePct, ...getEnergyFigures(totals) };

  const value = totals && roundFigure(divideNullable(totals.total, totals.coveredSeconds));
  const point = { periodStart, coveragePct, value };
  if (metric !== 'state') {
    return {
      ...point,
      min: totals && roundFigure(totals.min),
      max: totals && roundFigure(totals.max),
    };
  }
  return {
    ...point,
    onHours: totals && roundFigure(totals.total / SECONDS_PER_HOUR),
    closedOnHours: totals && roundFigure(totals.closedTotal / SECONDS_PER_HOUR),
    utilizationPct: totals && getUtilizationPct(totals, sumOpenSeconds(calendar, elapsed)),
  };
}
