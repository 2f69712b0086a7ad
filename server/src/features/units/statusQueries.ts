import type { ControlStatus } from '@watthall/core/devices/control';
import type { Metric } from '@watthall/core/readings/metrics';
import type { UnitKind } from '@watthall/core/units/schemas';

import { prepareStatement, queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';
import { CONTROLLER_ONLINE_SQL } from '../controllers/queries';
import { UNIT_COLUMNS, type UnitRow } from './queries';

export interface LatestReading {
  /** Epoch milliseconds. */
  ts: number;
  value: number;
}

/** A unit's settings, with what it and its controller last reported. */
export interface UnitStatus extends UnitRow {
  timeZone: string;
  firmware: string | null;
  isControllerOnline: boolean;
  reportedUnreachableAt: Date | null;
  control: ControlStatus | null;
  writeFailedAt: Date | null;
  latestReadings: Partial<Record<Metric, LatestReading>>;
}

const SELECT_STATUSES = `
  select ${UNIT_COLUMNS}, time_zone as "timeZone", units.firmware, control,
    ${CONTROLLER_ONLINE_SQL} as "isControllerOnline", write_failed_at as "writeFailedAt",
    case when reported_unreachable then status_reported_at end as "reportedUnreachableAt",
    (select coalesce(json_object_agg(metric, json_build_object(
       'ts', (date_part('epoch', ts) * 1000)::bigint, 'value', value)), '{}')
     from series join latest_readings on series_id = series.id
     where unit_id = units.id) as "latestReadings"
  from units
  join controllers on controllers.id = controller_id
  join locations on locations.id = units.location_id
  where units.retired_at is null`;

const SELECT_LOCATION_STATUSES = prepareStatement(
  `${SELECT_STATUSES} and units.location_id = $1 and kind = coalesce($2, kind)
   order by lower(units.name), channel, units.id`,
);

export function listLocationStatuses(database: Database, locationId: string, kind?: UnitKind) {
  return queryRows<UnitStatus>(database, SELECT_LOCATION_STATUSES, [locationId, kind]);
}

export function listControllerStatuses(database: Database, controllerId: string) {
  const statement = `${SELECT_STATUSES} and controller_id = $1 order by channel`;
  return queryRows<UnitStatus>(database, statement, [controllerId]);
}

/** In the order of `unitIds`. */
export function listUnitStatuses(database: Database, unitIds: string[]) {
  const statement = `${SELECT_STATUSES} and units.id = any($1) order by array_position($1, units.id)`;
  return queryRows<UnitStatus>(database, statement, [unitIds]);
}

export async function getUnitStatus(database: Database, unitId: string): Promise<UnitStatus> {
  const [status] = await listUnitStatuses(database, [unitId]);
  if (!status) throw createNotFoundError('units', unitId);
  return status;
}
