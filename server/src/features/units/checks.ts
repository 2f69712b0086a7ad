import { isSwitchable } from '@watthall/core/devices/types';
import { groupBy } from '@watthall/core/reports/groupBy';
import { checkConnection } from '@watthall/core/units/connectionCheck';
import { z } from 'zod';

import type { Database } from '../../lib/database';
import { ApiError, parseInput } from '../../lib/errors';
import { listOrganizationControllers } from '../controllers/queries';
import { getHardwareKey } from './hardwareKey';
import { listChannelOwners, listControllerUnits, type NewUnit, type UnitRow } from './queries';

export async function assertKnownControllers(
  database: Database,
  orgId: string,
  units: NewUnit[],
): Promise<void> {
  const controllers = await listOrganizationControllers(database, orgId);
  const controllerIds = new Set(controllers.map((controller) => controller.id));
  const invalidUnit = units.find((unit) => !controllerIds.has(unit.controllerId));
  if (!invalidUnit) return;
  const message = `controllerId "${invalidUnit.controllerId}" is not a controller of this organization`;
  throw new ApiError(404, 'unknownController', message, { fields: { controllerId: message } });
}

function getChannelKey({ controllerId, channel }: NewUnit): string {
  return `${controllerId}:${channel}`;
}

/** Checks `units` against the stored units and against one another. */
export async function assertFreeChannels(database: Database, units: NewUnit[]): Promise<void> {
  const storedOwners = await listChannelOwners(database, units);
  const ownersByChannel = new Map<string, { name: string; isRetired?: boolean }>(
    storedOwners.map((owner) => [getChannelKey(owner), owner]),
  );
  for (const unit of units) {
    const owner = ownersByChannel.get(getChannelKey(unit));
    if (owner) {
      const message = owner.isRetired
        ? `channel ${unit.channel} belonged to the deleted unit "${owner.name}" and is never reused`
        : `channel ${unit.channel} is in use by "${owner.name}"`;
      throw new ApiError(409, 'channelInUse', message, {
        fields: { channel: message },
        details: { channel: unit.channel, unitName: owner.name },
      });
    }
    ownersByChannel.set(getChannelKey(unit), unit);
  }
}

/** Two such units on the same hardware would count its energy twice, or switch it against each other. */
function needsOwnHardware({ type, connection, countsInTotal }: NewUnit): boolean {
  return connection !== null && type !== null && (countsInTotal || isSwitchable(type));
}

/** Checks `units` against one another and against the stored units, apart from `changedUnitId`. */
export async function assertFreeConnections(
  database: Database,
  units: NewUnit[],
  changedUnitId?: string,
): Promise<void> {
  const unitsByController = groupBy(units.filter(needsOwnHardware), (unit) => unit.controllerId);
  for (const [controllerId, checkedUnits] of unitsByController) {
    const storedUnits = await listControllerUnits(database, controllerId);
    const ownersByHardware = new Map<string, NewUnit>(
      storedUnits
        .filter((unit) => unit.id !== changedUnitId && needsOwnHardware(unit))
        .map((unit) => [getHardwareKey(unit), unit]),
    );
    for (const unit of checkedUnits) {
      const owner = ownersByHardware.get(getHardwareKey(unit));
      if (owner) {
        const message = `connection of "${unit.name}" is in use by "${owner.name}"`;
        throw new ApiError(409, 'connectionInUse', message, { details: { unitName: owner.name } });
      }
      ownersByHardware.set(getHardwareKey(unit), unit);
    }
  }
}

const changedUnitSchema = z.custom<UnitRow>().superRefine(({ kind, type, connection }, context) => {
  const unitType = kind === 'device' ? type : kind;
  if (unitType) checkConnection({ type: unitType, connection }, context);
});

export function assertValidUnitChange(unit: UnitRow, changedUnit: UnitRow): void {
  for (const field of ['controllerId', 'channel'] as const) {
    if (changedUnit[field] === unit[field]) continue;
    const message = `${field} cannot change from ${unit[field]}; delete the unit and add a new one`;
    throw new ApiError(409, 'channelFixed', message, { fields: { [field]: message } });
  }
  if ((changedUnit.type === 'meter') !== (unit.type === 'meter')) {
    const message = `type cannot change from ${unit.type} to ${changedUnit.type}`;
    throw new ApiError(409, 'meterTypeFixed', message, { fields: { type: message } });
  }
  parseInput(changedUnitSchema, changedUnit, 'body');
}
