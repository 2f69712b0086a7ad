import type { DiscoveredUnit } from '@watthall/core/controllers/schemas';
import type pg from 'pg';

import { getHardwareKey } from '../units/hardwareKey';
import { listControllerUnits } from '../units/queries';
import { listDiscoveredUnits } from './queries';

export async function listUnregisteredUnits(
  pool: pg.Pool,
  controllerId: string,
): Promise<DiscoveredUnit[]> {
  const registeredUnits = await listControllerUnits(pool, controllerId);
  const registeredKeys = new Set(registeredUnits.map(getHardwareKey));
  const discoveredUnits = await listDiscoveredUnits(pool, controllerId);
  return discoveredUnits.filter((unit) => !registeredKeys.has(getHardwareKey(unit)));
}
