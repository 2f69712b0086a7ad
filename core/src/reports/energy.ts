import type { Location } from '../locations/schemas';
import { listDates } from '../time/calendar';
import { getDayInterval } from '../time/zone';
import { calculateCoveragePct, roundFigure, sumBy, sumNullable } from './arithmetic';
import { countElapsedSeconds, getRangeInterval } from './elapsedTime';
import type { DateRange } from './periods';

/** The totals of a location's counted meters over a range of at most 31 days. */
export interface MeteredEnergy {
  /** Includes `estimatedKwh`. */
  kwh: number | null;
  estimatedKwh: number | null;
  closedKwh: number | null;
  exportKwh: number | null;
  peakKw: number | null;
  /** The mean over the meters in service. */
  coveredSeconds: number;
  /** Bit N is set when day N of the range has metered energy. */
  meteredDayMask: number;
}

/** Unrounded, so that totals can be summed over time and over locations. */
export interface EnergyTotals {
  /** Measured, estimated and billed together. */
  kwh: number | null;
  estimatedKwh: number;
  billedKwh: number;
  closedKwh: number | null;
  exportKwh: number | null;
  peakKw: number | null;
  coveredSeconds: number;
  billedSeconds: number;
  elapsedSeconds: number;
}

/** Lies within one month. */
export type EnergyPeriod = DateRange & EnergyTotals;

export interface LocationEnergy {
  location: Location;
  periods: EnergyPeriod[];
}

export interface BillingContext {
  billedKwhByDate: Map<string, number>;
  timeZone: string;
  now: number;
}

/** A bill supplies the energy of each day that has begun and has no metered energy. */
function listBilledDays(range: DateRange, meteredDayMask: number, context: BillingContext) {
  if (context.billedKwhByDate.size === 0) return [];
  return listDates(range.from, range.to).flatMap((date, dayIndex) => {
    const kwh = context.billedKwhByDate.get(date);
    const isMetered = (meteredDayMask >> dayIndex) & 1;
    if (kwh === undefined || isMetered) return [];
    const seconds = countElapsedSeconds(getDayInterval(date, context.timeZone), context.now);
    return seconds === 0 ? [] : { kwh, seconds };
  });
}

export function buildEnergyPeriod(
  range: DateRange,
  metered: MeteredEnergy,
  context: BillingContext,
): EnergyPeriod {
  const billedDays = listBilledDays(range, metered.meteredDayMask, context);
  return {
    from: range.from,
    to: range.to,
    kwh: sumNullable([metered, ...billedDays], (part) => part.kwh),
    estimatedKwh: metered.estimatedKwh ?? 0,
    billedKwh: sumBy(billedDays, (day) => day.kwh),
    closedKwh: metered.closedKwh,
    exportKwh: metered.exportKwh,
    peakKw: metered.peakKw,
    coveredSeconds: metered.coveredSeconds,
    billedSeconds: sumBy(billedDays, (day) => day.seconds),
    elapsedSeconds: countElapsedSeconds(getRangeInterval(range, context.timeZone), context.now),
  };
}

export function sumEnergy(parts: EnergyTotals[]): EnergyTotals {
  const peaks = parts.map((part) => part.peakKw).filter((peak) => peak !== null);
  return {
    kwh: sumNullable(parts, (part) => part.kwh),
    estimatedKwh: sumBy(parts, (part) => part.estimatedKwh),
    billedKwh: sumBy(parts, (part) => part.billedKwh),
    closedKwh: sumNullable(parts, (part) => part.closedKwh),
    exportKwh: sumNullable(parts, (part) => part.exportKwh),
    peakKw: peaks.length > 0 ? peaks.reduce((highest, peak) => Math.max(highest, peak)) : null,
    coveredSeconds: sumBy(parts, (part) => part.coveredSeconds),
    billedSeconds: sumBy(parts, (part) => part.billedSeconds),
    elapsedSeconds: sumBy(parts, (part) => part.elapsedSeconds),
  };
}

export function sumEnergyWithin(periods: EnergyPeriod[], range: DateRange): EnergyTotals {
  return sumEnergy(periods.filter(({ from, to }) => from >= range.from && to <= range.to));
}

export function getMeteredKwh({ kwh, billedKwh }: EnergyTotals): number | null {
  return kwh === null ? null : kwh - billedKwh;
}

/** Splits the energy by where its figure comes from. */
export function getEnergyOrigins({
  kwh,
  estimatedKwh,
  billedKwh,
}: Pick<EnergyTotals, 'kwh' | 'estimatedKwh' | 'billedKwh'>) {
  if (kwh === null) return { measuredKwh: null, estimatedKwh: null, billedKwh: null };
  return {
    measuredKwh: roundFigure(kwh - estimatedKwh - billedKwh),
    estimatedKwh: roundFigure(estimatedKwh),
    billedKwh: roundFigure(billedKwh),
  };
}

/** The rounded figures that every energy report and file shows. */
export function getEnergyFigures(totals: EnergyTotals) {
  return {
    kwh: roundFigure(totals.kwh),
    ...getEnergyOrigins(totals),
    exportKwh: roundFigure(totals.exportKwh),
    closedKwh: roundFigure(totals.closedKwh),
    peakKw: roundFigure(totals.peakKw),
    coveragePct: calculateCoveragePct(totals.coveredSeconds, totals.elapsedSeconds),
  };
}
