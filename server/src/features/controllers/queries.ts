import {
  CONTROLLER_OFFLINE_AFTER_MS,
  type Controller,
  type ControllerHealth,
  type ControllerInput,
  type DiscoveredUnit,
} from '@watthall/core/controllers/schemas';
import { MAX_CHANNEL } from '@watthall/core/units/schemas';

import { prepareStatement, queryRow, queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';
import { formatTimestamp } from '../../lib/timestamps';

export const CONTROLLER_ONLINE_SQL = `coalesce(
  controllers.last_seen >= now() - interval '${CONTROLLER_OFFLINE_AFTER_MS} milliseconds', false)`;

const SELECT_CONTROLLERS = `
  select controllers.id, location_id as "locationId", controllers.name, serial, firmware,
    ${CONTROLLER_ONLINE_SQL} as online, last_seen as "lastSeen", time_zone as "timeZone",
    case config_version
      when running_config_version then 'synced' when rejected_config_version then 'error'
      else 'pending' end as "syncStatus",
    (select least(coalesce(max(channel), 0) + 1, ${MAX_CHANNEL})
     from units where controller_id = controllers.id) as "nextChannel"
  from controllers join locations on locations.id = location_id
  where retired_at is null`;

type ControllerRow = Omit<Controller, 'lastSeen'> & { lastSeen: Date | null; timeZone: string };

function defineControllerQuery(condition: string) {
  const statement = prepareStatement(
    `${SELECT_CONTROLLERS} and ${condition} order by lower(controllers.name), controllers.id`,
  );
  return async (database: Database, id: string): Promise<Controller[]> => {
    const rows = await queryRows<ControllerRow>(database, statement, [id]);
    return rows.map(({ timeZone, ...row }) => ({
      ...row,
      lastSeen: formatTimestamp(row.lastSeen, timeZone),
    }));
  };
}

export const listOrganizationControllers = defineControllerQuery('controllers.org_id = $1');

/** Takes a location id. */
export const listServingControllers = defineControllerQuery(
  'controllers.id = any(array(select controller_id from served_locations where location_id = $1))',
);

const listControllersById = defineControllerQuery('controllers.id = $1');

export async function getController(database: Database, controllerId: string): Promise<Controller> {
  const [controller] = await listControllersById(database, controllerId);
  if (!controller) throw createNotFoundError('controllers', controllerId);
  return controller;
}

export async function listServingControllerIds(
  database: Database,
  locationId: string,
): Promise<string[]> {
  const controllers = await listServingControllers(database, locationId);
  return controllers.map((controller) => controller.id);
}

export function listServedLocations(database: Database, controllerId: string) {
  return queryRows<{ id: string; name: string }>(
    database,
    `select id, name from served_locations join locations on id = location_id
     where controller_id = $1 order by lower(name), id`,
    [controllerId],
  );
}

interface ControllerReports {
  health: ControllerHealth | null;
  healthReportedAt: Date | null;
  configError: string | null;
}

export function getControllerReports(database: Database, controllerId: string) {
  return queryRow<ControllerReports>(
    database,
    `select health, health_reported_at as "healthReportedAt", config_error as "configError"
     from controllers where id = $1`,
    [controllerId],
  );
}

export async function listDiscoveredUnits(
  database: Database,
  controllerId: string,
): Promise<DiscoveredUnit[]> {
  const { units } = await queryRow<{ units: DiscoveredUnit[] }>(
    database,
    'select discovered_units as units from controllers where id = $1',
    [controllerId],
  );
  return units;
}

interface ControllerCredentials {
  serial: string;
  keyHash: Buffer;
}

export async function insertController(
  database: Database,
  locationId: string,
  { name, serial, keyHash }: ControllerCredentials & { name: string },
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `insert into controllers (org_id, location_id, name, serial, key_hash)
     select org_id, id, $2, $3, $4 from locations where id = $1 returning id`,
    [locationId, name, serial, keyHash],
  );
  return id;
}

/** Sets new credentials and clears what the previous hardware reported about itself. */
export async function updateCredentials(
  database: Database,
  controllerId: string,
  { serial, keyHash }: ControllerCredentials,
): Promise<void> {
  await database.query(
    `update controllers
     set serial = $2, key_hash = $3, name = case when name = serial then $2 else name end,
       key_config_version = config_version, running_config_version = 0,
       rejected_config_version = null, last_seen = null, firmware = null,
       health = null, health_reported_at = null
     where id = $1`,
    [controllerId, serial, keyHash],
  );
}

/** A name that defaulted to the serial follows it. */
export async function updateController(
  database: Database,
  controllerId: string,
  { name, serial }: Partial<ControllerInput>,
): Promise<void> {
  await database.query(
    `update controllers set serial = coalesce($3, serial),
       name = coalesce($2, case when name = serial then $3 end, name)
     where id = $1`,
    [controllerId, name, serial],
  );
}

export async function retireController(database: Database, controllerId: string): Promise<void> {
  await database.query('update controllers set retired_at = now(), key_hash = null where id = $1', [
    controllerId,
  ]);
}

/** Moves each controller of a location to where most of its units are, or detaches it if it has none. */
export async function relocateControllers(database: Database, locationId: string): Promise<void> {
  await database.query(
    `update controllers set location_id = (
       select units.location_id from units
       where controller_id = controllers.id and units.retired_at is null
       group by units.location_id order by count(*) desc, units.location_id limit 1)
     where location_id = $1`,
    [locationId],
  );
}

/**
 * Revokes the key of each detached controller that has applied its empty configuration. One that
 * never does loses its key when its units are purged.
 */
export async function retireDetachedControllers(database: Database): Promise<void> {
  await database.query(
    `update controllers set retired_at = now(), key_hash = null
     where location_id is null and retired_at is null
       and (running_config_version = config_version
         or not exists (select from units where controller_id = controllers.id))`,
  );
}

/** A retired controller stays for as long as the history of one of its units does. */
export async function deleteUnusedControllers(database: Database): Promise<void> {
  await database.query(
    `delete from controllers
     where retired_at < now() - interval '1 day'
       and not exists (select from units where controller_id = controllers.id)`,
  );
}
