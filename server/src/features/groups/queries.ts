import type { Group, GroupInput } from '@watthall/core/groups/schemas';

import { queryRow, queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';

const GROUP_COLUMNS = 'id, location_id as "locationId", name, device_ids as "deviceIds", version';

export function listGroups(database: Database, locationId: string): Promise<Group[]> {
  return queryRows<Group>(
    database,
    `select ${GROUP_COLUMNS} from groups where location_id = $1 order by lower(name), id`,
    [locationId],
  );
}

export async function getGroup(database: Database, groupId: string): Promise<Group> {
  const statement = `select ${GROUP_COLUMNS} from groups where id = $1`;
  const [group] = await queryRows<Group>(database, statement, [groupId]);
  if (!group) throw createNotFoundError('groups', groupId);
  return group;
}

export function insertGroup(
  database: Database,
  locationId: string,
  { name, deviceIds }: GroupInput,
): Promise<Group> {
  return queryRow<Group>(
    database,
    `insert into groups (location_id, name, device_ids) values ($1, $2, $3) returning ${GROUP_COLUMNS}`,
    [locationId, name, deviceIds],
  );
}

export function updateGroup(database: Database, { id, name, deviceIds }: Group): Promise<Group> {
  return queryRow<Group>(
    database,
    `update groups set name = $2, device_ids = $3, version = version + 1
     where id = $1 returning ${GROUP_COLUMNS}`,
    [id, name, deviceIds],
  );
}

export async function deleteGroup(database: Database, groupId: string): Promise<void> {
  await database.query('delete from groups where id = $1', [groupId]);
}
