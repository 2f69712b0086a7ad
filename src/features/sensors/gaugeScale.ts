import type { GaugeOptions } from '@/shared/charts/geometry/gaugeShapes';
import { rateValue, type Limit } from '@watthall/core/health/limits';
import type { AirMetric } from '@watthall/core/readings/metrics';

const GAUGE_RANGES: Record<AirMetric, { min: number; max?: number }> = {
  co2: { min: 300 },
  temp: { min: 14, max: 32 },
  rh: { min: 0, max: 100 },
  pm25: { min: 0 },
  tvoc: { min: 0 },
};

/** A pollutant's gauge ends at this multiple of its moderate limit. */
const POLLUTANT_RANGE_FACTOR = 1.5;

/** Returns the bands of `limit` as gauge segments, all dimmed except the one with `value`. */
export function createBandGauge(limit: Limit, value: number): GaugeOptions {
  const { good, moderate } = limit;
  const { min, max = moderate.max * POLLUTANT_RANGE_FACTOR } = GAUGE_RANGES[limit.metric];
  const ends = [moderate.min, good.min, good.max, moderate.max, max].filter((end) => end !== null);
  const isBelowGood = (candidate: number) => good.min !== null && candidate < good.min;
  const segments = ends.map((end, index) => {
    const start = ends[index - 1] ?? min;
    const middle = (start + end) / 2;
    const band = rateValue(middle, limit);
    const hasValue = band === rateValue(value, limit) && isBelowGood(middle) === isBelowGood(value);
    return { value: end - start, color: band, isDimmed: !hasValue };
  });
  return { segments, total: max - min, pointer: value - min };
}
