import type { LiveState } from '@/features/live/hooks/useLive';
import type { Live } from '@watthall/core/live/schemas';
import type { Sensor } from '@watthall/core/sensors/schemas';

export function hasCountedMeter({ devices }: Live): boolean {
  return devices.some(({ type, countsInTotal }) => type === 'meter' && countsInTotal);
}

export function isPowerLive({ powerKw, powerStale, isStale }: LiveState): boolean {
  return powerKw !== null && !powerStale && !isStale;
}

/** Returns an unreachable sensor only when no reachable one measures CO2. */
export function findHighestCo2(sensors: Sensor[]): { sensor: Sensor; co2Ppm: number } | undefined {
  return sensors
    .flatMap((sensor) => (sensor.co2Ppm === null ? [] : [{ sensor, co2Ppm: sensor.co2Ppm }]))
    .sort(
      (left, right) =>
        Number(right.sensor.reachable) - Number(left.sensor.reachable) ||
        right.co2Ppm - left.co2Ppm,
    )[0];
}
