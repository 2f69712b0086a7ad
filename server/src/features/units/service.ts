import { DEFAULT_MAX_KW, type DeviceInput } from '@watthall/core/devices/schemas';
import type { UnitInput, UnitKind } from '@watthall/core/units/schemas';
import type pg from 'pg';

import { assertCurrentVersion } from '../../lib/versions';
import { removeReferences } from '../automation/references';
import { changeAutomation } from '../automation/service';
import {
  changeConfiguration,
  publishConfiguration,
  type ChangeScope,
} from '../controllers/configuration';
import { invalidateDayTotals, rebuildMeterHistory } from '../history/invalidation';
import {
  assertFreeChannels,
  assertFreeConnections,
  assertKnownControllers,
  assertValidUnitChange,
} from './checks';
import {
  getUnit,
  insertUnits,
  retireUnits,
  updateUnit,
  type NewUnit,
  type UnitRow,
} from './queries';
import { getUnitStatus, listUnitStatuses, type UnitStatus } from './statusQueries';

type UnitChanges = Partial<DeviceInput> & { version?: number };

export function buildNewUnit(kind: UnitKind, input: UnitInput & Partial<DeviceInput>): NewUnit {
  const isMeter = input.type === 'meter';
  return {
    ...input,
    kind,
    type: input.type ?? null,
    connection: input.connection ?? null,
    countsInTotal: isMeter ? Boolean(input.countsInTotal) : null,
    maxKw: isMeter ? (input.maxKw ?? DEFAULT_MAX_KW) : null,
  };
}

/** Adds all of `units` or none. */
export function addUnits(
  pool: pg.Pool,
  scope: ChangeScope,
  units: NewUnit[],
): Promise<UnitStatus[]> {
  return changeConfiguration(pool, scope, async (client) => {
    await assertKnownControllers(client, scope.caller.orgId, units);
    await assertFreeChannels(client, units);
    await assertFreeConnections(client, units);
    const unitIds = await insertUnits(client, scope.location.id, units);
    const controllerIds = units.map((unit) => unit.controllerId);
    await publishConfiguration(client, controllerIds);
    return listUnitStatuses(client, unitIds);
  });
}

export async function addUnit(
  pool: pg.Pool,
  scope: ChangeScope,
  unit: NewUnit,
): Promise<UnitStatus> {
  const [status] = await addUnits(pool, scope, [unit]);
  if (!status) throw new Error(`The unit on channel ${unit.channel} was not inserted`);
  return status;
}

function applyChanges(unit: UnitRow, changes: UnitChanges): UnitRow {
  const changedSettings = buildNewUnit(unit.kind, {
    ...unit,
    ...changes,
    type: changes.type ?? unit.type ?? undefined,
    countsInTotal: changes.countsInTotal ?? unit.countsInTotal,
  });
  return { ...unit, ...changedSettings };
}

export function changeUnit(
  pool: pg.Pool,
  scope: ChangeScope,
  unitId: string,
  changes: UnitChanges,
): Promise<UnitStatus> {
  return changeConfiguration(pool, scope, async (client) => {
    const unit = await getUnit(client, unitId);
    assertCurrentVersion(unit, changes.version);
    const changedUnit = applyChanges(unit, changes);
    assertValidUnitChange(unit, changedUnit);
    await assertFreeConnections(client, [changedUnit], unit.id);

    await updateUnit(client, changedUnit);
    if (changedUnit.maxKw !== unit.maxKw) await rebuildMeterHistory(client, unit.id);
    if (changedUnit.countsInTotal !== unit.countsInTotal) {
      await invalidateDayTotals(client, unit.locationId);
    }
    await publishConfiguration(client, [unit.controllerId]);
    return getUnitStatus(client, unit.id);
  });
}

/** Retires the unit, which keeps its channel and history, and removes it from all automation. */
export function removeUnit(pool: pg.Pool, scope: ChangeScope, unitId: string): Promise<void> {
  return changeAutomation(pool, scope, async (client, automation) => {
    const unit = await getUnit(client, unitId);
    await removeReferences(client, automation, unit.id);
    await retireUnits(client, [unit.id]);
    if (unit.type === 'meter') await invalidateDayTotals(client, unit.locationId);
    await publishConfiguration(client, [unit.controllerId]);
  });
}
