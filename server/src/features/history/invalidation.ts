import type { Database } from '../../lib/database';
import { getMetricGroup, METRIC_GROUPS, type Stage } from './rollup/tasks';

// Call these in the transaction that changes the setting. The rollup does the work later.

async function markLocationDirty(
  database: Database,
  locationId: string,
  stages: Stage[],
): Promise<void> {
  await database.query(
    `insert into dirty_ranges (location_id, metric_group, stage)
     select $1, metric_group, stage from unnest($2::text[]) metric_group, unnest($3::text[]) stage`,
    [locationId, METRIC_GROUPS, stages],
  );
}

/** For a change of hours, closed days, outdoor CO2 or countsInTotal, and for a retired meter. */
export function invalidateDayTotals(database: Database, locationId: string): Promise<void> {
  return markLocationDirty(database, locationId, ['summarize']);
}

/** Works everything out again from the raw readings, as a change of time zone requires. */
export function rebuildLocationHistory(database: Database, locationId: string): Promise<void> {
  return markLocationDirty(database, locationId, ['received', 'aggregate']);
}

/** Cleans a meter's registers again, as a change of maxKw requires. */
export async function rebuildMeterHistory(database: Database, unitId: string): Promise<void> {
  await database.query(
    `insert into dirty_ranges (location_id, metric_group, stage, series_ids)
     select location_id, $2, 'received',
       array(select id from series where unit_id = $1 and metric in ('kWh', 'kWhExport'))
     from units where id = $1`,
    [unitId, getMetricGroup('kWh')],
  );
}
