import { sortByName, sortRows, type SortDirection, type SortValue } from '@/lib/sorting';
import type { AirMetric } from '@watthall/core/readings/metrics';
import type { Sensor } from '@watthall/core/sensors/schemas';

const SENSOR_FIELDS = {
  co2: 'co2Ppm',
  temp: 'tempC',
  rh: 'rhPct',
  pm25: 'pm25',
  tvoc: 'tvoc',
} as const satisfies Record<AirMetric, keyof Sensor>;

export const SENSOR_SORT_KEYS = ['name', 'co2', 'temp', 'rh', 'pm25', 'lastSeen'] as const;
export type SensorSortKey = (typeof SENSOR_SORT_KEYS)[number];

export interface SensorSort {
  key: SensorSortKey;
  direction: SortDirection;
}

export function getSensorValue(sensor: Sensor, metric: AirMetric): number | null {
  return sensor[SENSOR_FIELDS[metric]];
}

export function isMetricSortKey(key: SensorSortKey) {
  return key !== 'name' && key !== 'lastSeen';
}

function getSortValue(sensor: Sensor, key: SensorSortKey): SortValue {
  if (key === 'name') return sensor.name;
  if (key === 'lastSeen') return sensor.lastSeen === null ? null : Date.parse(sensor.lastSeen);
  return getSensorValue(sensor, key);
}

/** Sensors without a value come last in both directions, and ties are in order of name. */
export function sortSensors(
  sensors: Sensor[],
  { key, direction }: SensorSort,
  locale: string,
): Sensor[] {
  const sensorsByName = sortByName(sensors, locale);
  return sortRows(sensorsByName, (sensor) => getSortValue(sensor, key), direction, locale);
}
