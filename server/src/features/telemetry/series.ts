import type { Metric } from '@watthall/core/readings/metrics';
import type { Reading } from '@watthall/core/readings/reading';
import type { ValidReading } from '@watthall/core/readings/validation';
import { groupBy } from '@watthall/core/reports/groupBy';
import type pg from 'pg';

import type { ControllerCaller } from '../../lib/controllerKeys';
import { prepareStatement, queryRow, type Database } from '../../lib/database';
import { SERIES_IDS_SQL } from '../history/rawReadings';

export interface MetricReading extends Reading {
  metric: Metric;
}

/** A unit that accepts readings. Retired units do, unless their location is deleted. */
export interface ReportingUnit {
  id: string;
  locationId: string;
  channel: number;
  isRetired: boolean;
  seriesIds: Partial<Record<Metric, number>>;
}

function prepareUnitLookup(column: 'id' | 'controller_id'): pg.QueryConfig {
  return prepareStatement(`
    select create_reading_partitions($2), coalesce(json_agg(unit), '[]') as units
    from (
      select id, location_id as "locationId", channel, retired_at is not null as "isRetired",
        ${SERIES_IDS_SQL} as "seriesIds"
      from units
      where ${column} = $1 and (select deleted_at is null from locations where id = location_id)
    ) unit`);
}

const LOOK_UP_UNIT = prepareUnitLookup('id');
const LOOK_UP_CONTROLLER_UNITS = prepareUnitLookup('controller_id');

/** The first dates of the UTC months in which the readings lie. */
function listMonths(readings: Reading[]): string[] {
  // A message's readings are adjacent and share their timestamp.
  const dates = readings
    .filter(({ ts }, index) => ts !== readings[index + 1]?.ts)
    .map(({ ts }) => new Date(ts));
  return [...new Set(dates.map((date) => `${date.getUTCFullYear()}-${date.getUTCMonth() + 1}-1`))];
}

/** Runs `lookup`, and creates the series that the units' readings need. */
async function lookUpUnits(
  database: Database,
  lookup: { statement: pg.QueryConfig; id: string; months: string[] },
  getReadings: (unit: ReportingUnit) => MetricReading[],
): Promise<ReportingUnit[]> {
  const { statement, id, months } = lookup;
  const { units } = await queryRow<{ units: ReportingUnit[] }>(database, statement, [id, months]);
  const missingSeries = units.flatMap((unit) =>
    [...new Set(getReadings(unit).map(({ metric }) => metric))]
      .filter((metric) => unit.seriesIds[metric] === undefined)
      .map((metric) => ({ unitId: unit.id, metric })),
  );
  if (missingSeries.length === 0) return units;
  await database.query(
    `insert into series (unit_id, metric)
     select * from unnest($1::uuid[], $2::text[]) order by 1, 2 on conflict do nothing`,
    [missingSeries.map(({ unitId }) => unitId), missingSeries.map(({ metric }) => metric)],
  );
  return lookUpUnits(database, lookup, getReadings);
}

/** Finds a unit, and creates the partitions and series that `readings` need. */
export async function prepareUnit(
  database: Database,
  unitId: string,
  readings: MetricReading[],
): Promise<ReportingUnit | undefined> {
  const lookup = { statement: LOOK_UP_UNIT, id: unitId, months: listMonths(readings) };
  return (await lookUpUnits(database, lookup, () => readings))[0];
}

export type UnitsByChannel = Map<number, ReportingUnit>;

interface CachedLookup {
  configVersion: number;
  months: string[];
  unitsByChannel: UnitsByChannel;
}

// Each controller's last look-up. Series ids never change, and a change of units changes
// configVersion, which every request checks; so several servers need no coordination.
const cachedLookups = new Map<string, CachedLookup>();

/** The controller's units by channel, if its last look-up has all that `readings` need. */
export function findCachedUnits(
  { controllerId, configVersion }: ControllerCaller,
  readings: ValidReading[],
): UnitsByChannel | undefined {
  const cached = cachedLookups.get(controllerId);
  const isCacheHit =
    cached !== undefined &&
    cached.configVersion === configVersion &&
    listMonths(readings).every((month) => cached.months.includes(month)) &&
    readings.every(({ sourceChannel, metric }) => {
      const unit = cached.unitsByChannel.get(sourceChannel);
      // Deleting the location of a retired unit does not change configVersion.
      return unit?.seriesIds[metric] !== undefined && !unit.isRetired;
    });
  return isCacheHit ? cached.unitsByChannel : undefined;
}

/** Like `prepareUnit`, for all units of a controller. */
export async function prepareControllerUnits(
  pool: pg.Pool,
  { controllerId, configVersion }: ControllerCaller,
  readings: ValidReading[],
): Promise<UnitsByChannel> {
  const months = listMonths(readings);
  const readingsByChannel = groupBy(readings, (reading) => reading.sourceChannel);
  const units = await lookUpUnits(
    pool,
    { statement: LOOK_UP_CONTROLLER_UNITS, id: controllerId, months },
    (unit) => readingsByChannel.get(unit.channel) ?? [],
  );
  const unitsByChannel = new Map(units.map((unit) => [unit.channel, unit]));
  cachedLookups.set(controllerId, { configVersion, months, unitsByChannel });
  return unitsByChannel;
}
