import type { Device } from '@watthall/core/devices/schemas';
import type { Live } from '@watthall/core/live/schemas';
import type { TelemetryMessage, TelemetryReading } from '@watthall/core/protocol/telemetry';
import { AIR_METRICS } from '@watthall/core/readings/metrics';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Interval } from '@watthall/core/time/durations';

import {
  computeAir,
  computeBaseLoadKw,
  computeDeviceKw,
  getConditions,
  type Conditions,
} from '../building/physics';
import { DEPOT_SITE, getPeakKw, LAB_SITE } from './sites';

const RECENT_PERIOD_MS = 7 * DAY_MS;
const RECENT_STEP_MS = 5 * MINUTE_MS;
const INITIAL_REGISTER_KWH = 12_000;

const GAP = { serial: DEPOT_SITE.hardware.controller.serial, startDaysAgo: 27, endDaysAgo: 25 };
const METER_RESET = { meterName: LAB_SITE.hardware.mainMeter.name, daysAgo: 100 };

export interface HistoryOptions {
  serial: string;
  timeZone: string;
  units: Pick<Live, 'devices' | 'sensors' | 'inputs'>;
  range: Interval;
}

function getTypicalLevel(device: Device, { occupancy, localHour }: Conditions): number {
  if (device.type === 'meter' || occupancy < 0.1) return 0;
  if (device.type === 'relay') return localHour < 9 ? 100 : 0;
  if (device.type === 'motor') return localHour >= 10 && localHour < 17 ? 40 : 0;
  return device.type === 'light' ? 100 : 75;
}

function computeMeterKw(meter: Device, devices: Device[], conditions: Conditions): number {
  const meteredDevices = meter.countsInTotal
    ? devices
    : devices.filter(({ name }) => meter.name.startsWith(name));
  const baseLoadKw = meter.countsInTotal
    ? computeBaseLoadKw(meter.name, getPeakKw(meter.name), conditions)
    : 0;
  return meteredDevices.reduce(
    (sum, device) => sum + computeDeviceKw(device.type, getTypicalLevel(device, conditions)),
    baseLoadKw,
  );
}

function listStatelessReadings(
  { devices, sensors, inputs }: HistoryOptions['units'],
  conditions: Conditions,
): TelemetryReading[] {
  const hasMotion =
    conditions.occupancy > 0.5 && Math.floor(conditions.instant / RECENT_STEP_MS) % 17 === 0;
  const createStateReading = (sourceChannel: number, isOn: boolean) => ({
    sourceChannel,
    metric: 'state' as const,
    value: Number(isOn),
  });
  return [
    ...devices
      .filter((device) => device.type !== 'meter')
      .map((device) => createStateReading(device.channel, getTypicalLevel(device, conditions) > 0)),
    ...inputs.map((input) => createStateReading(input.channel, hasMotion)),
    ...sensors.flatMap((sensor) => {
      const air = computeAir(sensor.name, conditions, 0.1);
      return AIR_METRICS.map((metric) => ({
        sourceChannel: sensor.channel,
        metric,
        value: air[metric],
      }));
    }),
  ];
}

/** Yields a site's telemetry: hourly, and every 5 minutes in the last week of `range`. */
export function* generateHistory({
  serial,
  timeZone,
  units,
  range,
}: HistoryOptions): Generator<TelemetryMessage> {
  const meters = units.devices
    .filter((device) => device.type === 'meter')
    .map((device) => ({ device, registerKwh: device.readings.kWh ?? INITIAL_REGISTER_KWH }));
  const resetInstant = range.end - METER_RESET.daysAgo * DAY_MS;

  for (let previousInstant = range.start; previousInstant < range.end;) {
    const stepMs = previousInstant < range.end - RECENT_PERIOD_MS ? HOUR_MS : RECENT_STEP_MS;
    const instant = Math.min(range.end, (Math.floor(previousInstant / stepMs) + 1) * stepMs);
    const conditions = getConditions(instant, timeZone);
    const readings = listStatelessReadings(units, conditions);

    for (const meter of meters) {
      const kw = computeMeterKw(meter.device, units.devices, conditions);
      const isReset =
        meter.device.name === METER_RESET.meterName &&
        previousInstant < resetInstant &&
        resetInstant <= instant;
      meter.registerKwh = isReset
        ? 0
        : meter.registerKwh + (kw * (instant - previousInstant)) / HOUR_MS;
      const sourceChannel = meter.device.channel;
      readings.push(
        { sourceChannel, metric: 'kW', value: Number(kw.toFixed(2)) },
        // The simulated SDM630 continues this register as a 32-bit float.
        { sourceChannel, metric: 'kWh', value: Math.floor(meter.registerKwh * 32) / 32 },
      );
    }

    const daysAgo = (range.end - instant) / DAY_MS;
    const isInGap = serial === GAP.serial && daysAgo < GAP.startDaysAgo && daysAgo > GAP.endDaysAgo;
    if (!isInGap) yield { controllerSerial: serial, ts: new Date(instant).toISOString(), readings };
    previousInstant = instant;
  }
}
