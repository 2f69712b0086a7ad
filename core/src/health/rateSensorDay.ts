import { QUARTER_HOUR_SECONDS, type QuarterHours } from '../history/quarterHours';
import { AIR_METRICS, type AirMetric } from '../readings/metrics';
import { roundFigure } from '../reports/arithmetic';
import type { HealthDurations } from './durations';
import { BANDS, getLimit, rateValue, type Limit } from './limits';
import { STANDARDS, type LimitWindow } from './standards';

type QuarterHourMeans = Pick<QuarterHours, 'values' | 'coveredSeconds'>;

export interface SensorDay {
  /** Only the metrics with measured time on this day. */
  metrics: Partial<Record<AirMetric, QuarterHourMeans>>;
  /** The open time in each quarter-hour. */
  openSeconds: number[];
  /** The index of the quarter-hour with which each clock hour starts. */
  hourStartIndexes: number[];
  outdoorCo2Ppm: number;
}

/** For each quarter-hour, its measured open time and its index in BANDS. */
interface RatedQuarterHours {
  seconds: number[];
  bandIndexes: number[];
}

function rateQuarterHours(
  quarterHours: QuarterHourMeans,
  openSeconds: number[],
  limit: Limit,
  windowStartIndexes: number[],
): RatedQuarterHours {
  const seconds = openSeconds.map(
    (open, index) => (quarterHours.coveredSeconds[index]! * open) / QUARTER_HOUR_SECONDS,
  );
  const bandIndexes = seconds.map(() => 0);
  for (const [windowIndex, start] of windowStartIndexes.entries()) {
    const end = windowStartIndexes[windowIndex + 1] ?? seconds.length;
    let windowSeconds = 0;
    let weightedSum = 0;
    for (let index = start; index < end; index += 1) {
      if (seconds[index] === 0) continue;
      windowSeconds += seconds[index]!;
      weightedSum += seconds[index]! * quarterHours.values[index]!;
    }
    if (windowSeconds === 0) continue;
    // Without rounding, a constant value that equals a bound could be rated above it.
    const band = rateValue(roundFigure(weightedSum / windowSeconds), limit);
    bandIndexes.fill(BANDS.indexOf(band), start, end);
  }
  return { seconds, bandIndexes };
}

/** Each quarter-hour gets the worst band and the longest time of the metrics measured in it. */
function rateOverall(metrics: RatedQuarterHours[]): RatedQuarterHours | null {
  const seconds = metrics[0]?.seconds.map(() => 0);
  if (!seconds) return null;
  const bandIndexes = seconds.map(() => 0);
  for (const metric of metrics) {
    for (let index = 0; index < seconds.length; index += 1) {
      if (metric.seconds[index] === 0) continue;
      seconds[index] = Math.max(seconds[index]!, metric.seconds[index]!);
      bandIndexes[index] = Math.max(bandIndexes[index]!, metric.bandIndexes[index]!);
    }
  }
  return { seconds, bandIndexes };
}

function sumSecondsByBand(rated: RatedQuarterHours | null): HealthDurations {
  if (!rated) return BANDS.map(() => null);
  const sums = BANDS.map(() => 0);
  for (let index = 0; index < rated.seconds.length; index += 1) {
    sums[rated.bandIndexes[index]!]! += rated.seconds[index]!;
  }
  return sums;
}

/** Rates one sensor's local day against every standard. */
export function rateSensorDay({
  metrics,
  openSeconds,
  hourStartIndexes,
  outdoorCo2Ppm,
}: SensorDay): HealthDurations {
  const startIndexesByWindow: Record<LimitWindow, number[]> = {
    quarter: [...openSeconds.keys()],
    hour: hourStartIndexes,
    day: [0],
  };
  return STANDARDS.flatMap((standard) => {
    const ratedMetrics = AIR_METRICS.map((metric) => {
      const quarterHours = metrics[metric];
      const limit = getLimit(standard, metric, outdoorCo2Ppm);
      return quarterHours && limit
        ? rateQuarterHours(quarterHours, openSeconds, limit, startIndexesByWindow[limit.window])
        : null;
    });
    const overall = rateOverall(ratedMetrics.filter((rated) => rated !== null));
    return [overall, ...ratedMetrics].flatMap(sumSecondsByBand);
  });
}
