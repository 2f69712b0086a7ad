import type { Output } from '@watthall/core/devices/control';

import type { UnitValues } from '../driver';
import { decodeLevel, encodeLevel, scaleValue } from '../scaling';
import { ACCESS, type Feature } from './bridgeDevices';
import type { UnitMapping } from './mapping';

export type Payload = Record<string, unknown>;

const DEFAULT_FULL_SCALE = 254;

function getBinaryValues(feature: Feature): { on: unknown; off: unknown } {
  // `contact` is true while closed, and the input is on while the door is open.
  if (feature.name === 'contact') return { on: false, off: true };
  const isOutput = feature.name === 'state';
  return {
    on: feature.value_on ?? (isOutput ? 'ON' : true),
    off: feature.value_off ?? (isOutput ? 'OFF' : false),
  };
}

function getFullScale(level: Feature): number {
  return level.value_max ?? DEFAULT_FULL_SCALE;
}

export function decodePayload(
  { states, level, measurements }: UnitMapping,
  payload: Payload,
  writtenLevel: number | null,
): UnitValues {
  const values: UnitValues = {};
  for (const { feature, metric, factor } of measurements) {
    const value = payload[feature.property];
    if (typeof value === 'number') values[metric] = scaleValue(value, factor);
  }
  const state = states.find(({ property }) => property in payload);
  if (!state) return values;
  const { on, off } = getBinaryValues(state);
  if (payload[state.property] === on) values.state = 1;
  if (payload[state.property] === off) values.state = 0;

  const rawLevel = level && payload[level.property];
  if (level && values.state === 1 && typeof rawLevel === 'number') {
    values.level = decodeLevel(rawLevel, getFullScale(level), writtenLevel);
  }
  return values;
}

/** Returns the `/set` payload, or null if the unit has nothing to switch. */
export function encodeSetPayload({ states, level }: UnitMapping, output: Output): Payload | null {
  const [state] = states;
  if (!state) return null;
  const { on, off } = getBinaryValues(state);
  // Zigbee2MQTT turns ON with brightness 0 into brightness 1.
  if (output.state === 'off' || output.level === 0) return { [state.property]: off };
  if (!level || output.level === null) return { [state.property]: on };
  return { [state.property]: on, [level.property]: encodeLevel(output.level, getFullScale(level)) };
}

/** Returns the properties to request in `/get`. */
export function getPollProperties({ states, level, measurements }: UnitMapping): string[] {
  return [...states, ...(level ? [level] : []), ...measurements.map(({ feature }) => feature)]
    .filter(({ access }) => access & ACCESS.get)
    .map(({ property }) => property);
}
