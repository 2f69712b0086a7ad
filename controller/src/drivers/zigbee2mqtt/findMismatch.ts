import { supportsLevel } from '@watthall/core/devices/types';

import type { DriverUnit, Fault } from '../driver';
import type { BridgeDevice } from './bridgeDevices';
import { isEmptyMapping, mapUnit } from './mapping';

/** Describes how `unit` differs from `device`, its entry in `bridge/devices`, or returns null. */
export function findMismatch(unit: DriverUnit<'zigbee2mqtt'>, device?: BridgeDevice): Fault | null {
  const { name, endpoint } = unit.connection;
  if (!device) {
    return { code: 'unknownDevice', message: `Zigbee2MQTT has no device named "${name}"` };
  }
  if (device.features.length === 0) return null;
  const mapping = mapUnit(unit, device.features, endpoint);
  if (isEmptyMapping(mapping)) {
    return {
      code: 'typeMismatch',
      message: `"${name}" (endpoint: ${endpoint ?? 'none'}) exposes no ${unit.type ?? unit.kind}`,
    };
  }
  const lacksLevel = unit.type && supportsLevel(unit.type) && !mapping.level;
  return lacksLevel ? { code: 'levelUnsupported', message: `"${name}" exposes no level` } : null;
}
