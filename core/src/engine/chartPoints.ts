import { MAX_READING_AGE_MS } from '../readings/metrics';
import type { Reading } from '../readings/reading';
import { MINUTE_MS } from '../time/durations';

const BUCKET_MS = 30 * MINUTE_MS;

/** A null `value` marks a gap. */
interface ChartPoint {
  ts: number;
  value: number | null;
}

/** Splits `readings` wherever `isBoundary` is true for two neighbours. */
function splitReadings(
  readings: Reading[],
  isBoundary: (previousTs: number, ts: number) => boolean,
): Reading[][] {
  const groups: Reading[][] = [];
  for (const reading of readings) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && !isBoundary(previous.ts, reading.ts)) group.push(reading);
    else groups.push([reading]);
  }
  return groups;
}

/** The extremes show each peak that fires a rule; the last reading ends the line at the right value. */
function selectExtremesAndLast(bucket: Reading[]): Reading[] {
  const minimum = bucket.reduce((lowest, next) => (next.value < lowest.value ? next : lowest));
  const maximum = bucket.reduce((highest, next) => (next.value > highest.value ? next : highest));
  const last = bucket.at(-1);
  return bucket.filter((reading) => reading === minimum || reading === maximum || reading === last);
}

/** Reduces ascending `readings` to at most three points for each half hour, and marks the gaps. */
export function downsampleReadings(readings: Reading[]): ChartPoint[] {
  const isGap = (previousTs: number, ts: number) => ts - previousTs > MAX_READING_AGE_MS;
  const isNewBucket = (previousTs: number, ts: number) =>
    Math.floor(previousTs / BUCKET_MS) !== Math.floor(ts / BUCKET_MS);

  const points: ChartPoint[] = [];
  for (const segment of splitReadings(readings, isGap)) {
    const lastPoint = points.at(-1);
    if (lastPoint) points.push({ ts: lastPoint.ts + MAX_READING_AGE_MS, value: null });
    points.push(...splitReadings(segment, isNewBucket).flatMap(selectExtremesAndLast));
  }
  return points;
}
