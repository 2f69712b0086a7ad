import type { Schedule, ScheduleInput } from '@watthall/core/schedules/schemas';

import { queryRow, queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';
import { SYNC_STATUS_SQL } from '../automation/syncStatus';

const SELECT_SCHEDULES = `
  select id, location_id as "locationId", name, target_ids as "targetIds", slots, enabled,
    sweep_min as "sweepMin", runs_on_closed_days as "runsOnClosedDays", version,
    ${SYNC_STATUS_SQL} as "syncStatus"
  from schedules`;

const INPUT_COLUMNS = 'name, target_ids, slots, enabled, sweep_min, runs_on_closed_days';

function listInputValues(schedule: ScheduleInput): unknown[] {
  const { name, targetIds, slots, enabled, sweepMin, runsOnClosedDays } = schedule;
  return [name, targetIds, JSON.stringify(slots), enabled, sweepMin, runsOnClosedDays];
}

export function listSchedules(database: Database, locationId: string): Promise<Schedule[]> {
  const statement = `${SELECT_SCHEDULES} where location_id = $1 order by lower(name), id`;
  return queryRows<Schedule>(database, statement, [locationId]);
}

export async function getSchedule(database: Database, scheduleId: string): Promise<Schedule> {
  const statement = `${SELECT_SCHEDULES} where id = $1`;
  const [schedule] = await queryRows<Schedule>(database, statement, [scheduleId]);
  if (!schedule) throw createNotFoundError('schedules', scheduleId);
  return schedule;
}

export async function insertSchedule(
  database: Database,
  locationId: string,
  input: ScheduleInput,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `insert into schedules (location_id, ${INPUT_COLUMNS})
     values ($1, $2, $3, $4, $5, $6, $7) returning id`,
    [locationId, ...listInputValues(input)],
  );
  return id;
}

export async function updateSchedule(database: Database, schedule: Schedule): Promise<void> {
  await database.query(
    `update schedules set (${INPUT_COLUMNS}) = ($2, $3, $4, $5, $6, $7), version = version + 1
     where id = $1`,
    [schedule.id, ...listInputValues(schedule)],
  );
}

export async function deleteSchedule(database: Database, scheduleId: string): Promise<void> {
  await database.query('delete from schedules where id = $1', [scheduleId]);
}
