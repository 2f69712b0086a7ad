import type { DiscoveredUnit } from '@watthall/core/controllers/schemas';
import type pg from 'pg';

import { listControllerUnits, type UnitRow } from '../units/queries';
import { listDiscoveredUnits } from './queries';

/** A metering plug is two units with one connection, and a relay may be registered as a light. */
function getHardwareKey({ kind, type, connection }: DiscoveredUnit | UnitRow): string {
  const address =
    connection?.driver === 'zigbee2mqtt' ? [connection.name, connection.endpoint] : connection;
  return JSON.stringify([kind, type === 'meter', address]);
}

export async function listUnregisteredUnits(
  pool: pg.Pool,
  controllerId: string,
): Promise<DiscoveredUnit[]> {
  const registeredUnits = await listControllerUnits(pool, controllerId);
  const registeredKeys = new Set(registeredUnits.map(getHardwareKey));
  const discoveredUnits = await listDiscoveredUnits(pool, controllerId);
  return discoveredUnits.filter((unit) => !registeredKeys.has(getHardwareKey(unit)));
}
