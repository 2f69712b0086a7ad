import { DEFAULT_HOURS, type Location, type LocationInput } from '@watthall/core/locations/schemas';

import { prepareStatement, queryRow, queryRows, type Database } from '../../lib/database';

const DEFAULT_OUTDOOR_CO2_PPM = 400;

const LOCATION_COLUMNS = `id, org_id as "orgId", name, address, lat, lng, time_zone as "timeZone",
  floor_area_m2 as "floorAreaM2", outdoor_co2_ppm as "outdoorCo2Ppm",
  building_key as "buildingKey", hours, closed_days as "closedDays", version`;

export function insertLocation(
  database: Database,
  orgId: string,
  input: LocationInput,
): Promise<Location> {
  return queryRow<Location>(
    database,
    `insert into locations (org_id, name, address, lat, lng, time_zone, floor_area_m2, outdoor_co2_ppm, hours)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning ${LOCATION_COLUMNS}`,
    [
      orgId,
      input.name,
      input.address,
      input.lat,
      input.lng,
      input.timeZone,
      input.floorAreaM2,
      input.outdoorCo2Ppm ?? DEFAULT_OUTDOOR_CO2_PPM,
      JSON.stringify(DEFAULT_HOURS),
    ],
  );
}

const SELECT_LOCATION = prepareStatement(`select ${LOCATION_COLUMNS} from locations where id = $1`);

export function getLocation(database: Database, locationId: string): Promise<Location> {
  return queryRow<Location>(database, SELECT_LOCATION, [locationId]);
}

export function listLocations(database: Database, locationIds: string[]): Promise<Location[]> {
  return queryRows<Location>(
    database,
    `select ${LOCATION_COLUMNS} from locations where id = any($1) order by lower(name), id`,
    [locationIds],
  );
}

export function updateLocation(database: Database, location: Location): Promise<Location> {
  return queryRow<Location>(
    database,
    `update locations set name = $2, address = $3, lat = $4, lng = $5, time_zone = $6,
       floor_area_m2 = $7, outdoor_co2_ppm = $8, hours = $9, closed_days = $10,
       version = version + 1
     where id = $1 returning ${LOCATION_COLUMNS}`,
    [
      location.id,
      location.name,
      location.address,
      location.lat,
      location.lng,
      location.timeZone,
      location.floorAreaM2,
      location.outdoorCo2Ppm,
      JSON.stringify(location.hours),
      JSON.stringify(location.closedDays),
    ],
  );
}

/** Hides the location and deletes its automation and alerts. Its readings stay until the purge. */
export async function markLocationDeleted(database: Database, locationId: string): Promise<void> {
  for (const table of ['groups', 'schedules', 'rules', 'alerts']) {
    await database.query(`delete from ${table} where location_id = $1`, [locationId]);
  }
  await database.query('update locations set deleted_at = now() where id = $1', [locationId]);
}

export async function listExpiredLocationIds(
  database: Database,
  retentionDays: number,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'select id from locations where deleted_at < now() - make_interval(days => $1)',
    [retentionDays],
  );
  return rows.map((row) => row.id);
}

export async function deleteLocation(database: Database, locationId: string): Promise<void> {
  await database.query('delete from locations where id = $1', [locationId]);
}
