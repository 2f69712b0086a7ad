import { QUARTER_HOUR_MS, SECOND_MS, type Interval } from '../time/durations';

export const QUARTER_HOUR_SECONDS = QUARTER_HOUR_MS / SECOND_MS;
export const QUARTER_HOURS_PER_HOUR = 4;

/**
 * Consecutive quarter-hours of one metric. They lie on the UTC grid, which is also the local one:
 * every time zone offset since 2000 is a multiple of 15 minutes.
 */
export interface QuarterHours {
  start: number;
  /** The energy (estimates included) for a register, the mean otherwise; NaN without data. */
  values: Float64Array;
  coveredSeconds: Float64Array;
  estimatedKwh: Float64Array;
}

export function floorToQuarterHour(instant: number): number {
  return Math.floor(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

export function ceilToQuarterHour(instant: number): number {
  return Math.ceil(instant / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

/** Returns quarter-hours without data. Both bounds must lie on the grid. */
export function createQuarterHours({ start, end }: Interval): QuarterHours {
  const length = (end - start) / QUARTER_HOUR_MS;
  const storage = new Float64Array(3 * length).fill(NaN, 0, length);
  return {
    start,
    values: storage.subarray(0, length),
    coveredSeconds: storage.subarray(length, 2 * length),
    estimatedKwh: storage.subarray(2 * length),
  };
}

export function getQuarterHoursInterval({ start, values }: QuarterHours): Interval {
  return { start, end: start + values.length * QUARTER_HOUR_MS };
}

/** Overwrites `target` with `source` where the two overlap. */
export function copyQuarterHours(source: QuarterHours, target: QuarterHours): void {
  const offset = (target.start - source.start) / QUARTER_HOUR_MS;
  const startIndex = Math.max(0, offset);
  const endIndex = Math.min(source.values.length, offset + target.values.length);
  if (startIndex >= endIndex) return;
  for (const field of ['values', 'coveredSeconds', 'estimatedKwh'] as const) {
    target[field].set(source[field].subarray(startIndex, endIndex), startIndex - offset);
  }
}

/** Adds `amount` to one element, counting "no data" as 0. */
export function addToElement(array: Float64Array, index: number, amount: number): void {
  array[index] = (array[index] || 0) + amount;
}

/** Adds up the energy and the covered seconds of several meters, each of which spans `interval`. */
export function sumQuarterHours(meters: QuarterHours[], interval: Interval): QuarterHours {
  const sum = createQuarterHours(interval);
  for (const meter of meters) {
    meter.values.forEach((value, index) => {
      if (Number.isNaN(value)) return;
      addToElement(sum.values, index, value);
      addToElement(sum.coveredSeconds, index, meter.coveredSeconds[index]!);
      addToElement(sum.estimatedKwh, index, meter.estimatedKwh[index]!);
    });
  }
  return sum;
}

/** Calls `visit` for each quarter-hour that `step` overlaps, with the length of the overlap. */
export function forEachOverlap(
  range: Interval,
  step: Interval,
  visit: (index: number, seconds: number) => void,
): void {
  const end = Math.min(step.end, range.end);
  let start = Math.max(step.start, range.start);
  while (start < end) {
    const index = Math.floor((start - range.start) / QUARTER_HOUR_MS);
    const overlapEnd = Math.min(end, range.start + (index + 1) * QUARTER_HOUR_MS);
    visit(index, (overlapEnd - start) / SECOND_MS);
    start = overlapEnd;
  }
}
