import { COMMAND_TIMEOUT_MS, type Command } from '@watthall/core/commands/schemas';
import { DEVICE_TYPES, supportsLevel, type DeviceType } from '@watthall/core/devices/types';
import type { Acknowledgement } from '@watthall/core/protocol/messages';

import { prepareStatement, queryRows, type Database } from '../../lib/database';
import { NOTIFICATION_CHANNEL } from '../../lib/notifications';
import { INBOX_KEY_PREFIX } from '../controllers/configuration';

/** Followed by a command or batch id, the notification key that signals an acknowledgement. */
export const COMMAND_KEY_PREFIX = 'command:';

export interface CommandRow extends Omit<Command, 'issuedAt' | 'resolvedAt'> {
  issuedAt: Date;
  resolvedAt: Date | null;
  /** By the database's clock; not positive once the command has expired. */
  expiresInMs: number;
}

export const EXPIRES_IN_MS_SQL = `date_part('epoch', expires_at - clock_timestamp()) * 1000`;

const COMMAND_COLUMNS = `id, device_id as "deviceId", action, level, hold, status,
  issued_by as "issuedBy", issued_at as "issuedAt", resolved_at as "resolvedAt",
  ${EXPIRES_IN_MS_SQL} as "expiresInMs"`;

export const LEVEL_DEVICE_TYPES = DEVICE_TYPES.filter(supportsLevel);

const INSERT_COMMANDS = prepareStatement(`
  insert into commands
    (location_id, controller_id, device_id, channel, action, level, hold, issued_by, batch_id, expires_at)
  select location_id, controller_id, id, channel,
    case when $3::text <> 'setLevel' or type = any($8) then $3
      when $4::integer > 0 then 'on' else 'off' end,
    case when $3 = 'setLevel' and type = any($8) then $4 end,
    $5, $6, $7, now() + interval '${COMMAND_TIMEOUT_MS} milliseconds'
  from units where id = any($1) and type = any($2) and retired_at is null
  order by lower(name), id
  returning ${COMMAND_COLUMNS},
    pg_notify('${NOTIFICATION_CHANNEL}', '${INBOX_KEY_PREFIX}' || controller_id)`);

export interface NewCommand extends Pick<Command, 'action' | 'issuedBy'> {
  level?: Command['level'];
  hold?: Command['hold'];
  batchId?: string;
}

/**
 * Adds `command` for each of `deviceIds` whose type is in `deviceTypes`, and wakes the controllers.
 * For a device without levels, `setLevel` becomes `on` or `off`.
 */
export function insertCommands(
  database: Database,
  deviceIds: string[],
  deviceTypes: DeviceType[],
  { action, level, hold, issuedBy, batchId }: NewCommand,
): Promise<CommandRow[]> {
  return queryRows<CommandRow>(database, INSERT_COMMANDS, [
    deviceIds,
    deviceTypes,
    action,
    level,
    hold ? JSON.stringify(hold) : null,
    issuedBy,
    batchId,
    LEVEL_DEVICE_TYPES,
  ]);
}

const SELECT_COMMANDS = prepareStatement(
  `select ${COMMAND_COLUMNS} from commands where id = $1 or batch_id = $1 order by sequence_number`,
);

export function listCommands(database: Database, commandOrBatchId: string): Promise<CommandRow[]> {
  return queryRows<CommandRow>(database, SELECT_COMMANDS, [commandOrBatchId]);
}

export async function markExpiredCommands(
  database: Database,
  commandOrBatchId: string,
): Promise<void> {
  await database.query(
    `update commands set status = 'timedOut', resolved_at = expires_at
     where id in (
       select id from commands
       where (id = $1 or batch_id = $1) and status = 'pending' and expires_at <= clock_timestamp()
       order by id for no key update)`,
    [commandOrBatchId],
  );
}

const RESOLVE_COMMAND = prepareStatement(`
  update commands set status = $3, resolved_at = now()
  where id = $1 and controller_id = $2 and status = 'pending' and expires_at > clock_timestamp()
  returning device_id as "deviceId", action, level,
    (select type from units where id = device_id) as "deviceType",
    pg_notify('${NOTIFICATION_CHANNEL}', '${COMMAND_KEY_PREFIX}' || id),
    pg_notify('${NOTIFICATION_CHANNEL}', '${COMMAND_KEY_PREFIX}' || coalesce(batch_id, id))`);

export interface ResolvedCommand extends Pick<Command, 'deviceId' | 'action' | 'level'> {
  deviceType: DeviceType;
}

/** Returns undefined unless the command is this controller's and was still pending. */
export async function resolveCommand(
  database: Database,
  controllerId: string,
  { commandId, status }: Acknowledgement,
): Promise<ResolvedCommand | undefined> {
  const values = [commandId, controllerId, status];
  const [command] = await queryRows<ResolvedCommand>(database, RESOLVE_COMMAND, values);
  return command;
}

/** Maps those of `commandIds` that went to the controller to their issuers' e-mail addresses. */
export async function getIssuerEmails(
  database: Database,
  controllerId: string,
  commandIds: string[],
): Promise<Map<string, string>> {
  if (commandIds.length === 0) return new Map();
  const rows = await queryRows<{ id: string; email: string }>(
    database,
    `select commands.id, email from commands join users on users.id = issued_by
     where commands.id = any($2) and controller_id = $1`,
    [controllerId, commandIds],
  );
  return new Map(rows.map(({ id, email }) => [id, email]));
}

export async function hasCommand(
  database: Database,
  controllerId: string,
  commandId: string,
): Promise<boolean> {
  const statement = 'select from commands where id = $1 and controller_id = $2';
  const rows = await queryRows(database, statement, [commandId, controllerId]);
  return rows.length > 0;
}
