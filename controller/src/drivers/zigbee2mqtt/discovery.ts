import { discoveredUnitSchema, type DiscoveredUnit } from '@watthall/core/controllers/schemas';
import type { DeviceType } from '@watthall/core/devices/types';

import { sanitizeText } from '../../lib/text';
import type { BridgeDevice, Feature } from './bridgeDevices';
import { isEmptyMapping, isInputFeature, mapUnit } from './mapping';

type UnitClass = Pick<DiscoveredUnit, 'kind' | 'type'>;

function findDeviceTypes(features: Feature[], endpoint: string | undefined): DeviceType[] {
  const mapDevice = (type: DeviceType) => mapUnit({ kind: 'device', type }, features, endpoint);
  const types: DeviceType[] = [];

  const light = mapDevice('dimmableLight');
  if (light.states.some(({ parentType }) => parentType === 'light')) {
    types.push(light.level ? 'dimmableLight' : 'light');
  }
  const motor = mapDevice('motor');
  if (motor.states.some(({ parentType }) => parentType !== 'light')) {
    types.push(motor.level ? 'motor' : 'relay');
  }
  if (mapDevice('meter').measurements.some(({ metric }) => metric === 'kW' || metric === 'kWh')) {
    types.push('meter');
  }
  return types;
}

function findUnitClasses(features: Feature[], endpoint: string | undefined): UnitClass[] {
  const classes = findDeviceTypes(features, endpoint).map((type): UnitClass => ({
    kind: 'device',
    type,
  }));
  const sensor: UnitClass = { kind: 'sensor', type: null };
  if (!isEmptyMapping(mapUnit(sensor, features, endpoint))) classes.push(sensor);
  const input: UnitClass = { kind: 'input', type: null };
  if (mapUnit(input, features, endpoint).states.some(isInputFeature)) classes.push(input);
  return classes;
}

/** Lists the Watthall units in one Zigbee device: a metering plug is a relay and a meter. */
export function discoverUnits(device: BridgeDevice): DiscoveredUnit[] {
  const endpoints = new Set(device.features.map((feature) => feature.endpoint));
  return [...endpoints].flatMap((endpoint) =>
    findUnitClasses(device.features, endpoint).flatMap((unitClass, index) => {
      const suffix = index > 0 && (unitClass.type ?? unitClass.kind);
      const unit = {
        ...unitClass,
        name: sanitizeText([device.name, endpoint, suffix].filter(Boolean).join(' '), 100),
        model: device.model && sanitizeText(device.model, 200),
        connection: { driver: 'zigbee2mqtt', name: device.name, endpoint },
      };
      // One name that the API cannot store must not make the server reject the whole list.
      return discoveredUnitSchema.safeParse(unit).data ?? [];
    }),
  );
}
