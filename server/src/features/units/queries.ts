import type { DeviceType } from '@watthall/core/devices/types';
import type { Unit, UnitKind } from '@watthall/core/units/schemas';

import { queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';

/** The settings of a device, sensor or input. */
export interface UnitRow extends Omit<Unit, 'firmware' | 'lastSeen' | 'reachable'> {
  kind: UnitKind;
  type: DeviceType | null;
  countsInTotal: boolean | null;
  maxKw: number | null;
}

export type NewUnit = Omit<UnitRow, 'id' | 'locationId' | 'version'>;

export const UNIT_COLUMNS = `units.id, units.location_id as "locationId",
  controller_id as "controllerId", channel, kind, type, units.name, connection,
  counts_in_total as "countsInTotal", max_kw as "maxKw", units.version`;

const SELECT_UNITS = `select ${UNIT_COLUMNS} from units where retired_at is null`;

export function listLocationUnits(database: Database, locationId: string): Promise<UnitRow[]> {
  return queryRows<UnitRow>(database, `${SELECT_UNITS} and location_id = $1`, [locationId]);
}

export function listControllerUnits(database: Database, controllerId: string): Promise<UnitRow[]> {
  const statement = `${SELECT_UNITS} and controller_id = $1 order by channel`;
  return queryRows<UnitRow>(database, statement, [controllerId]);
}

export async function getUnit(database: Database, unitId: string): Promise<UnitRow> {
  const [unit] = await queryRows<UnitRow>(database, `${SELECT_UNITS} and id = $1`, [unitId]);
  if (!unit) throw createNotFoundError('units', unitId);
  return unit;
}

/** Returns the units, retired ones included, that occupy a channel of `units`. */
export function listChannelOwners(database: Database, units: NewUnit[]) {
  return queryRows<UnitRow & { isRetired: boolean }>(
    database,
    `select ${UNIT_COLUMNS}, retired_at is not null as "isRetired" from units
     where (controller_id, channel) in (select * from unnest($1::uuid[], $2::integer[]))`,
    [units.map((unit) => unit.controllerId), units.map((unit) => unit.channel)],
  );
}

/** Returns the new ids in the order of `units`. */
export async function insertUnits(
  database: Database,
  locationId: string,
  units: NewUnit[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `insert into units
       (location_id, controller_id, channel, kind, type, name, connection, counts_in_total, max_kw)
     select $1, unit.* from jsonb_to_recordset($2) as unit(
       "controllerId" uuid, channel integer, kind text, type text, name text, connection jsonb,
       "countsInTotal" boolean, "maxKw" double precision)
     returning id`,
    [locationId, JSON.stringify(units)],
  );
  return rows.map((row) => row.id);
}

export async function updateUnit(database: Database, unit: UnitRow): Promise<void> {
  await database.query(
    `update units set name = $2, type = $3, connection = $4, counts_in_total = $5, max_kw = $6,
       version = version + 1
     where id = $1`,
    [unit.id, unit.name, unit.type, unit.connection, unit.countsInTotal, unit.maxKw],
  );
}

export async function retireUnits(database: Database, unitIds: string[]): Promise<void> {
  await database.query('update units set retired_at = now() where id = any($1)', [unitIds]);
}

/** Clears the holds, causes and write failures that a controller's previous hardware reported. */
export async function clearControlStatuses(
  database: Database,
  controllerId: string,
): Promise<void> {
  await database.query(
    'update units set control = null, write_failed_at = null where controller_id = $1',
    [controllerId],
  );
}
