import {
  getBandSeconds,
  HEALTH_METRICS,
  sumHealthDurations,
  type HealthDurations,
  type HealthMetric,
} from '../health/durations';
import { STANDARD_DEFINITIONS, type Standard } from '../health/standards';
import type { Location } from '../locations/schemas';
import { AIR_METRICS, type AirMetric } from '../readings/metrics';
import { SECONDS_PER_HOUR } from '../time/durations';
import { calculateCoveragePct, calculatePct, roundFigure, sumBy } from './arithmetic';
import { groupBy } from './groupBy';
import { getLocationRef } from './locations';
import type { HealthReport, HealthShares, MetricShares, SensorHealth } from './responses/health';

const MAX_WORST_SENSORS = 10;

/** `durations` is one standard's slice. */
interface RatedTime {
  durations: HealthDurations;
  openSeconds: number;
}

export interface LocationHealth {
  location: Location;
  months: (RatedTime & { month: string })[];
  sensors: { sourceId: string; sourceName: string; durations: HealthDurations }[];
  /** The first date of the period with readings. */
  firstDate: string | null;
}

function sumRatedTime(parts: RatedTime[]): RatedTime {
  return {
    durations: sumHealthDurations(parts.map((part) => part.durations)),
    openSeconds: sumBy(parts, (part) => part.openSeconds),
  };
}

function getMeasuredSeconds({ durations }: RatedTime, metric: HealthMetric): number {
  const { good, moderate, poor } = getBandSeconds(durations, metric);
  return good + moderate + poor;
}

function getShares(time: RatedTime, metric: HealthMetric): HealthShares {
  const { good, moderate, poor } = getBandSeconds(time.durations, metric);
  const measuredSeconds = getMeasuredSeconds(time, metric);
  // In the running quarter-hour, the pro rata measured time can exceed the open time so far.
  const wholeSeconds = measuredSeconds > 0 ? Math.max(time.openSeconds, measuredSeconds) : null;
  return {
    goodPct: calculatePct(good, wholeSeconds),
    moderatePct: calculatePct(moderate, wholeSeconds),
    poorPct: calculatePct(poor, wholeSeconds),
    coveragePct: calculateCoveragePct(measuredSeconds, wholeSeconds ?? 0),
    measuredGoodPct: calculatePct(good, measuredSeconds),
    openHours: roundFigure(time.openSeconds / SECONDS_PER_HOUR),
  };
}

function getMetricShares(time: RatedTime, metric: HealthMetric, standard: Standard): MetricShares {
  const isRated = metric === 'overall' || metric in STANDARD_DEFINITIONS[standard].limits;
  return { metric, isRated, ...getShares(time, metric) };
}

function listMetricShares(time: RatedTime, standard: Standard): MetricShares[] {
  return HEALTH_METRICS.map((metric) => getMetricShares(time, metric, standard));
}

function getSecondsOutsideGood(durations: HealthDurations, metric: HealthMetric): number {
  const { moderate, poor } = getBandSeconds(durations, metric);
  return moderate + poor;
}

function findWorstMetric(durations: HealthDurations): AirMetric {
  return AIR_METRICS.reduce((worst, metric) =>
    getSecondsOutsideGood(durations, metric) > getSecondsOutsideGood(durations, worst)
      ? metric
      : worst,
  );
}

function listWorstSensors(entries: (LocationHealth & { time: RatedTime })[]): SensorHealth[] {
  return entries
    .flatMap(({ location, sensors, time }) =>
      sensors
        .filter(({ durations }) => getSecondsOutsideGood(durations, 'overall') > 0)
        .map((sensor) => {
          const shares = getShares(
            { durations: sensor.durations, openSeconds: time.openSeconds },
            'overall',
          );
          return { location, sensor, shares };
        }),
    )
    .sort((left, right) => (left.shares.measuredGoodPct ?? 0) - (right.shares.measuredGoodPct ?? 0))
    .slice(0, MAX_WORST_SENSORS)
    .map(({ location, sensor: { sourceId, sourceName, durations }, shares }) => ({
      ...getLocationRef(location),
      sourceId,
      sourceName,
      ...shares,
      worstMetric: findWorstMetric(durations),
    }));
}

/** A total covers the locations at which its metric was measured, weighted by their open time. */
export function buildHealthReport(locations: LocationHealth[], standard: Standard): HealthReport {
  const entries = locations.map((input) => ({ ...input, time: sumRatedTime(input.months) }));
  const listMeasuredEntries = (metric: HealthMetric) =>
    entries.filter(({ time }) => getMeasuredSeconds(time, metric) > 0);
  const sumMeasuredTime = (metric: HealthMetric) =>
    sumRatedTime(listMeasuredEntries(metric).map(({ time }) => time));
  const measuredEntries = listMeasuredEntries('overall');
  const timesByMonth = groupBy(
    measuredEntries.flatMap((entry) => entry.months),
    ({ month }) => month,
  );
  const [measuredSince = null] = measuredEntries.flatMap((entry) => entry.firstDate ?? []).sort();

  return {
    rows: entries.flatMap(({ location, time }) =>
      listMetricShares(time, standard).map((shares) => ({
        locationId: location.id,
        locationName: location.name,
        ...shares,
      })),
    ),
    total: {
      ...getShares(sumMeasuredTime('overall'), 'overall'),
      metrics: HEALTH_METRICS.map((metric) =>
        getMetricShares(sumMeasuredTime(metric), metric, standard),
      ),
      measuredSince,
      missingLocations: entries
        .filter((entry) => !measuredEntries.includes(entry))
        .map((entry) => getLocationRef(entry.location)),
    },
    standard,
    isProvisional: STANDARD_DEFINITIONS[standard].isProvisional,
    months: (locations[0]?.months ?? []).map(({ month }) => ({
      month,
      ...getShares(sumRatedTime(timesByMonth.get(month) ?? []), 'overall'),
    })),
    worstSensors: listWorstSensors(entries),
  };
}
