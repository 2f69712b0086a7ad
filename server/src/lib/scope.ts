import { queryRows, type Database } from './database';
import { createNotFoundError } from './errors';

// Every record that a request names is checked against the caller's organization here.

function selectOwnerByLocation(locationIdSql: string): string {
  return `select org_id, id as location_id, time_zone from locations
          where id = (${locationIdSql}) and deleted_at is null`;
}

function selectOwnerOfUnit(kind: string): string {
  return selectOwnerByLocation(
    `select location_id from units where id = $2 and kind = '${kind}' and retired_at is null`,
  );
}

function selectOwnerByOrganization(table: string): string {
  return `select org_id, null::uuid as location_id, null as time_zone from ${table} where id = $2`;
}

/** For each `/api/<collection>/:id`, the SQL that finds the owner of the record whose id is `$2`. */
export const OWNER_QUERIES = {
  locations: selectOwnerByLocation('$2::uuid'),
  controllers: selectOwnerByLocation(
    'select location_id from controllers where id = $2 and retired_at is null',
  ),
  devices: selectOwnerOfUnit('device'),
  sensors: selectOwnerOfUnit('sensor'),
  inputs: selectOwnerOfUnit('input'),
  groups: selectOwnerByLocation('select location_id from groups where id = $2'),
  schedules: selectOwnerByLocation('select location_id from schedules where id = $2'),
  rules: selectOwnerByLocation('select location_id from rules where id = $2'),
  commands: selectOwnerByLocation('select location_id from commands where id = $2'),
  'command-batches': selectOwnerByLocation(
    'select location_id from commands where batch_id = $2 limit 1',
  ),
  bills: selectOwnerByLocation('select location_id from bills where id = $2'),
  memberships: selectOwnerByOrganization('memberships'),
  'saved-reports': selectOwnerByOrganization('saved_reports'),
};
export type Collection = keyof typeof OWNER_QUERIES;

/** Returns the collection of a path that has an `:id`. An unknown one stops the server at start-up. */
export function getCollection(path: string): Collection | undefined {
  if (!path.includes(':id')) return undefined;
  const name = /^\/api\/([\w-]+)\/:id/.exec(path)?.[1] ?? '';
  if (!(name in OWNER_QUERIES)) throw new Error(`OWNER_QUERIES has no entry for path ${path}`);
  return name as Collection;
}

/** Returns `locationIds` in name order, or all of the organization's when it is undefined. */
export async function resolveLocationIds(
  database: Database,
  orgId: string,
  locationIds: string[] | undefined,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `select id from locations
     where org_id = $1 and deleted_at is null and ($2::uuid[] is null or id = any($2))
     order by lower(name), id`,
    [orgId, locationIds],
  );
  const foundIds = rows.map((row) => row.id);
  const missingId = locationIds?.find((id) => !foundIds.includes(id));
  if (missingId) throw createNotFoundError('locations', missingId);
  return foundIds;
}

/** Returns the location id of a unit, retired or not. */
export async function resolveSourceLocationId(
  database: Database,
  orgId: string,
  sourceId: string,
): Promise<string> {
  const [location] = await queryRows<{ id: string }>(
    database,
    `select locations.id from units join locations on locations.id = units.location_id
     where units.id = $2 and org_id = $1 and deleted_at is null`,
    [orgId, sourceId],
  );
  if (!location) throw createNotFoundError('devices, sensors or inputs', sourceId);
  return location.id;
}
