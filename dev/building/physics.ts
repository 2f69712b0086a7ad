import type { DeviceType } from '@watthall/core/devices/types';
import type { AirMetric } from '@watthall/core/readings/metrics';
import { DAY_MS, HOUR_MS } from '@watthall/core/time/durations';
import { getOffsetMs } from '@watthall/core/time/zone';

import type { Sdm630Values } from '../hardware/modbusUnits';

// Deterministic functions of time, shared by the demo history and the live simulation.

const RATED_KW: Record<DeviceType, number> = {
  light: 0.4,
  dimmableLight: 0.9,
  motor: 2.2,
  relay: 3,
  meter: 0,
};
const OUTDOOR_CO2_PPM = 425;
const YEAR_MS = 365.25 * DAY_MS;

export interface Conditions {
  instant: number;
  localHour: number;
  /** From 0 (empty) to 1 (full). */
  occupancy: number;
  /** From -1 (midsummer) to 1 (midwinter). */
  winter: number;
}

function computeRamp(value: number, start: number, end: number): number {
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

/** Smooth noise between -1 and 1 that differs for each `name`. */
function computeNoise(name: string, instant: number, periodMs: number): number {
  const seed = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const phase = (2 * Math.PI * instant) / periodMs + seed;
  return (Math.sin(phase) + Math.sin(phase * 0.37 + seed) + Math.sin(phase * 2.31)) / 3;
}

export function getConditions(instant: number, timeZone: string): Conditions {
  const wallClock = instant + getOffsetMs(instant, timeZone);
  const localHour = (wallClock % DAY_MS) / HOUR_MS;
  const isWeekend = [0, 6].includes(new Date(wallClock).getUTCDay());
  const presence = computeRamp(localHour, 6.5, 9) - computeRamp(localHour, 17, 19.5);
  return {
    instant,
    localHour,
    occupancy: presence * (isWeekend ? 0.08 : 1),
    winter: Math.cos((2 * Math.PI * (instant - 15 * DAY_MS)) / YEAR_MS),
  };
}

export function computeDeviceKw(type: DeviceType, level: number): number {
  return (RATED_KW[type] * level) / 100;
}

/** The load of everything that Watthall does not switch. */
export function computeBaseLoadKw(
  name: string,
  peakKw: number,
  { instant, occupancy, winter }: Conditions,
): number {
  const variation = 1 + 0.09 * computeNoise(name, instant, 1.7 * HOUR_MS);
  return peakKw * (0.22 + 0.78 * occupancy) * (1 + 0.16 * winter) * variation;
}

/** The values that a room's air settles at; `ventilation` is from 0 to 1. */
export function computeAir(
  name: string,
  conditions: Conditions,
  ventilation: number,
): Record<AirMetric, number> {
  const { instant, localHour, occupancy, winter } = conditions;
  const dailyNoise = computeNoise(name, instant, 3.3 * DAY_MS);
  const hourlyNoise = computeNoise(name, instant, 2.1 * HOUR_MS);
  const meetingPpm = /room/i.test(name) ? 560 * Math.exp(-(((localHour - 14) / 1.6) ** 2)) : 0;
  const exhaledPpm = occupancy * (300 + meetingPpm) * (1 + 0.35 * dailyNoise);
  return {
    co2: Math.round(OUTDOOR_CO2_PPM + 12 * hourlyNoise + exhaledPpm * (1 - 0.6 * ventilation)),
    temp: Number((22 - 1.9 * winter + 1.6 * occupancy + 0.9 * dailyNoise).toFixed(1)),
    rh: Math.round(45 - 10 * winter + 8 * dailyNoise + hourlyNoise),
    pm25: Number((7 + 1.5 * winter + 2 * occupancy + 5 * dailyNoise).toFixed(1)),
    tvoc: Math.round(150 + 170 * occupancy + 90 * dailyNoise + 20 * hourlyNoise),
  };
}

/** Spreads a load over three slightly unbalanced phases. */
export function computeSdm630Values(kw: number, importKwh: number): Sdm630Values {
  const powerFactor = 0.96;
  const values: Sdm630Values = { totalWatts: kw * 1000, importKwh, powerFactor, hertz: 50.01 };
  const phases = [
    { name: 'L1', share: 0.36, volts: 229.4 },
    { name: 'L2', share: 0.33, volts: 230.6 },
    { name: 'L3', share: 0.31, volts: 231.2 },
  ] as const;
  for (const { name, share, volts } of phases) {
    const watts = kw * 1000 * share;
    values[`volts${name}`] = volts;
    values[`watts${name}`] = watts;
    values[`amps${name}`] = Math.abs(watts) / volts / powerFactor;
  }
  return values;
}
