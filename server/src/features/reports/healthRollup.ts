import {
  averageHealthDurations,
  sumHealthDurations,
  type HealthDurations,
} from '@watthall/core/health/durations';
import { rateSensorDay, type SensorDay } from '@watthall/core/health/rateSensorDay';
import { listHourStartIndexes } from '@watthall/core/history/periods';
import { groupBy } from '@watthall/core/reports/groupBy';
import { getMonth, getMonthRange, type DateRange } from '@watthall/core/reports/periods';
import type pg from 'pg';

import { prepareStatement, queryRows } from '../../lib/database';
import type { RollupLocation } from '../history/rollup/tasks';

/** `metrics` holds every air metric that the sensor measured on that day, changed or not. */
export interface SensorDayChange extends Pick<SensorDay, 'metrics' | 'openSeconds'> {
  unitId: string;
  date: string;
}

interface HealthDay {
  sourceId: string;
  date: string;
  durations: HealthDurations;
}

const SELECT_SENSOR_DAYS = prepareStatement(`
  select source_id as "sourceId", date, to_json(durations) as durations from health_days
  where location_id = $1 and date between $2 and $3 and source_id <> location_id`);

const INPUT_DAYS_SQL =
  'json_to_recordset($3) as input ("sourceId" uuid, date date, durations float8[])';

const REPLACE_DAYS = prepareStatement(`
  with upserted as (
    insert into health_days (location_id, date, source_id, durations)
    select $1, date, "sourceId", durations from ${INPUT_DAYS_SQL}
    on conflict (location_id, date, source_id) do update set durations = excluded.durations
    returning date, source_id
  )
  delete from health_days
  where location_id = $1 and date = any($2) and (date, source_id) not in (select * from upserted)`);

const REPLACE_MONTH = prepareStatement(`
  with upserted as (
    insert into health_months (location_id, month, source_id, first_date, durations)
    select $1, $2, "sourceId", date, durations from ${INPUT_DAYS_SQL}
    on conflict (location_id, month, source_id)
      do update set first_date = excluded.first_date, durations = excluded.durations
    returning source_id
  )
  delete from health_months
  where location_id = $1 and month = $2 and source_id not in (select * from upserted)`);

/** A day without readings or without open time has no row. */
function rateChangedDays(
  changes: SensorDayChange[],
  { timeZone, outdoorCo2Ppm }: RollupLocation,
): HealthDay[] {
  return changes
    .filter(
      ({ metrics, openSeconds }) =>
        Object.keys(metrics).length > 0 && openSeconds.some((seconds) => seconds > 0),
    )
    .map(({ unitId, date, metrics, openSeconds }) => ({
      sourceId: unitId,
      date,
      durations: rateSensorDay({
        metrics,
        openSeconds,
        hourStartIndexes: listHourStartIndexes(date, timeZone),
        outdoorCo2Ppm,
      }),
    }));
}

function listDurations(days: HealthDay[]): HealthDurations[] {
  return days.map((day) => day.durations);
}

function getDayKey(date: string, sourceId: string): string {
  return `${date} ${sourceId}`;
}

/** A fixed order makes floating-point sums independent of the order in which readings arrived. */
function compareDays(left: HealthDay, right: HealthDay): number {
  return getDayKey(left.date, left.sourceId) < getDayKey(right.date, right.sourceId) ? -1 : 1;
}

async function updateMonth(
  client: pg.PoolClient,
  location: RollupLocation,
  month: DateRange,
  changes: SensorDayChange[],
): Promise<void> {
  const changedKeys = new Set(changes.map(({ date, unitId }) => getDayKey(date, unitId)));
  const changedDates = new Set(changes.map(({ date }) => date));
  const storedDays = await queryRows<HealthDay>(client, SELECT_SENSOR_DAYS, [
    location.id,
    month.from,
    month.to,
  ]);
  const sensorDays = storedDays
    .filter(({ date, sourceId }) => !changedKeys.has(getDayKey(date, sourceId)))
    .concat(rateChangedDays(changes, location))
    .sort(compareDays);
  const locationDays = Array.from(
    groupBy(sensorDays, (day) => day.date),
    ([date, days]) => ({
      sourceId: location.id,
      date,
      durations: averageHealthDurations(listDurations(days)),
    }),
  );

  const allDays = [...sensorDays, ...locationDays];
  const changedDays = allDays.filter(({ date }) => changedDates.has(date));
  const monthSums = Array.from(
    groupBy(allDays, (day) => day.sourceId),
    ([sourceId, days]) => ({
      sourceId,
      date: days[0].date,
      durations: sumHealthDurations(listDurations(days)),
    }),
  );
  await client.query(REPLACE_DAYS, [location.id, [...changedDates], JSON.stringify(changedDays)]);
  await client.query(REPLACE_MONTH, [location.id, month.from, JSON.stringify(monthSums)]);
}

/** Keeps `health_days` and `health_months` current. It runs in the rollup's transaction and lock. */
export async function updateHealthRollups(
  client: pg.PoolClient,
  location: RollupLocation,
  changes: SensorDayChange[],
): Promise<void> {
  for (const [month, monthChanges] of groupBy(changes, ({ date }) => getMonth(date))) {
    await updateMonth(client, location, getMonthRange(month), monthChanges);
  }
}
