import type { LocationTab } from '@/features/locations/services/locationRoutes';
import type { DeviceType } from '@watthall/core/devices/types';
import type { UnitType } from '@watthall/core/units/connectionCheck';
import type { UnitKind } from '@watthall/core/units/schemas';

export const UNIT_COLLECTIONS = { device: 'devices', sensor: 'sensors', input: 'inputs' } as const;

export const UNIT_TABS: Record<UnitKind, LocationTab> = {
  device: 'devices',
  sensor: 'sensors',
  input: 'sensors',
};

export function getUnitKind(type: UnitType): UnitKind {
  return type === 'sensor' || type === 'input' ? type : 'device';
}

export function getDefaultUnitType(kind: UnitKind): UnitType {
  return kind === 'device' ? 'light' : kind;
}

export function getUnitType(unit: { kind: UnitKind; type: DeviceType | null }): UnitType {
  return unit.type ?? getDefaultUnitType(unit.kind);
}
