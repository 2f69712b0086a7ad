import { roundFigure, sumBy, sumNullable } from '../reports/arithmetic';
import { QUARTER_HOUR_MS, SECONDS_PER_HOUR, type Interval } from '../time/durations';
import { formatLocalIso } from '../time/zone';
import { getCoveragePct, getElapsedPart } from './points';
import type { QuarterHours } from './quarterHours';
import type { PeriodValue } from './schemas';

export type MeterQuarterHours = Record<'kW' | 'kWh' | 'kWhExport', QuarterHours>;

/** A meter's mean kW in one quarter-hour: as it reported it, or else from its measured energy. */
function getMeterPower(meter: MeterQuarterHours, index: number) {
  const powerSeconds = meter.kW.coveredSeconds[index]!;
  if (powerSeconds > 0) return { kw: meter.kW.values[index]!, coveredSeconds: powerSeconds };

  const getMeasuredKw = ({ values, estimatedKwh, coveredSeconds }: QuarterHours) => {
    const hours = coveredSeconds[index]! / SECONDS_PER_HOUR;
    return hours > 0 ? (values[index]! - estimatedKwh[index]!) / hours : null;
  };
  const importKw = getMeasuredKw(meter.kWh);
  return {
    kw: importKw === null ? null : importKw - (getMeasuredKw(meter.kWhExport) ?? 0),
    coveredSeconds: meter.kWh.coveredSeconds[index]!,
  };
}

/** The meters' summed power in each quarter-hour of `range`, which all their arrays span. */
export function listPowerPoints(
  meters: MeterQuarterHours[],
  range: Interval,
  timeZone: string,
  now: number,
): PeriodValue[] {
  return Array.from({ length: (range.end - range.start) / QUARTER_HOUR_MS }, (_, index) => {
    const start = range.start + index * QUARTER_HOUR_MS;
    const powers = meters.map((meter) => getMeterPower(meter, index));
    const coveredSeconds = sumBy(powers, (power) => power.coveredSeconds / meters.length);
    return {
      periodStart: formatLocalIso(start, timeZone),
      value: roundFigure(sumNullable(powers, (power) => power.kw)),
      coveragePct: getCoveragePct(
        coveredSeconds,
        getElapsedPart({ start, end: start + QUARTER_HOUR_MS }, now),
      ),
    };
  });
}
