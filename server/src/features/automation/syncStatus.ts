import type { Database } from '../../lib/database';

/** The `syncStatus` of a row of `schedules` or `rules`, from its `config_versions`. */
export const SYNC_STATUS_SQL = `(
  select case
    when count(*) = 0 then 'synced'
    when bool_or(rejected_config_version = config_version) then 'error'
    else 'pending' end
  from jsonb_each_text(config_versions) required
  join controllers on controllers.id = required.key::uuid
  where retired_at is null and running_config_version < required.value::integer)`;

/** Records which configuration versions, by controller id, hold a change of these schedules or rules. */
export async function storeConfigVersions(
  database: Database,
  table: 'schedules' | 'rules',
  recordIds: string[],
  configVersions: Record<string, number>,
): Promise<void> {
  if (recordIds.length === 0) return;
  await database.query(
    `update ${table} set config_versions = config_versions || $2 where id = any($1)`,
    [recordIds, configVersions],
  );
}
