import { isDeepStrictEqual } from 'node:util';

import type pg from 'pg';

import {
  changeConfiguration,
  publishConfiguration,
  type ChangeScope,
} from '../controllers/configuration';
import { listServingControllerIds } from '../controllers/queries';
import { loadAutomation, selectControllerAutomation, type Automation } from './snapshot';
import { storeConfigVersions } from './syncStatus';

interface ConfigEntry {
  id: string;
  deviceIds: string[];
}

function indexEntriesWithDevices(entries: ConfigEntry[]): Map<string, ConfigEntry> {
  const entriesWithDevices = entries.filter((entry) => entry.deviceIds.length > 0);
  return new Map(entriesWithDevices.map((entry) => [entry.id, entry]));
}

/** An entry concerns a controller only if it had or has devices there. */
function listChangedIds(previousEntries: ConfigEntry[], currentEntries: ConfigEntry[]): string[] {
  const previousById = indexEntriesWithDevices(previousEntries);
  const currentById = indexEntriesWithDevices(currentEntries);
  const ids = new Set([...previousById.keys(), ...currentById.keys()]);
  return [...ids].filter((id) => !isDeepStrictEqual(previousById.get(id), currentById.get(id)));
}

/** Adding or removing an entry does not count as moving the others. */
function listMovedIds(previousEntries: ConfigEntry[], currentEntries: ConfigEntry[]): string[] {
  const previousIds = new Set(previousEntries.map((entry) => entry.id));
  const currentIds = new Set(currentEntries.map((entry) => entry.id));
  const previousOrder = [...previousIds].filter((id) => currentIds.has(id));
  const currentOrder = [...currentIds].filter((id) => previousIds.has(id));
  return currentOrder.filter((id, index) => id !== previousOrder[index]);
}

async function publishChanges(
  client: pg.PoolClient,
  controllerId: string,
  before: Automation,
  after: Automation,
): Promise<void> {
  const previous = selectControllerAutomation(before, controllerId);
  const current = selectControllerAutomation(after, controllerId);
  if (isDeepStrictEqual(previous, current)) return;

  const configVersions = await publishConfiguration(client, [controllerId]);
  for (const table of ['schedules', 'rules'] as const) {
    const changedIds = listChangedIds(previous[table], current[table]);
    await storeConfigVersions(client, table, changedIds, configVersions);
  }
  // The order of the rules is their priority.
  const movedRuleIds = listMovedIds(previous.rules, current.rules);
  await storeConfigVersions(client, 'rules', movedRuleIds, configVersions);
}

/**
 * Applies `change` to a location's groups, schedules or rules, and publishes a new configuration
 * to each controller whose part differs afterwards.
 */
export function changeAutomation<Result>(
  pool: pg.Pool,
  scope: ChangeScope,
  change: (client: pg.PoolClient, automation: Automation) => Promise<Result>,
): Promise<Result> {
  const locationId = scope.location.id;
  return changeConfiguration(pool, scope, async (client) => {
    const before = await loadAutomation(client, locationId);
    const controllerIds = await listServingControllerIds(client, locationId);
    const result = await change(client, before);
    const after = await loadAutomation(client, locationId);
    for (const controllerId of controllerIds) {
      await publishChanges(client, controllerId, before, after);
    }
    return result;
  });
}
