import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { DEVICE_TYPES, isSwitchable } from '@watthall/core/devices/types';
import type pg from 'pg';

import type { ServerContext } from '../../lib/context';
import { ApiError } from '../../lib/errors';
import { getGroup } from '../groups/queries';
import { getUnit } from '../units/queries';
import {
  COMMAND_KEY_PREFIX,
  insertCommands,
  LEVEL_DEVICE_TYPES,
  listCommands,
  markExpiredCommands,
  type CommandRow,
  type NewCommand,
} from './queries';

const SWITCHABLE_DEVICE_TYPES = DEVICE_TYPES.filter(isSwitchable);

export async function issueDeviceCommand(
  pool: pg.Pool,
  deviceId: string,
  command: NewCommand,
): Promise<CommandRow> {
  const deviceTypes = command.action === 'setLevel' ? LEVEL_DEVICE_TYPES : SWITCHABLE_DEVICE_TYPES;
  const [row] = await insertCommands(pool, [deviceId], deviceTypes, command);
  if (row) return row;

  const { name, type } = await getUnit(pool, deviceId);
  const message = `action ${command.action} is not valid for "${name}", which has type ${type}`;
  throw new ApiError(400, type === 'meter' ? 'notSwitchable' : 'levelNotSupported', message, {
    fields: { action: message },
    details: { deviceName: name },
  });
}

export async function issueGroupCommand(pool: pg.Pool, groupId: string, command: NewCommand) {
  const { deviceIds } = await getGroup(pool, groupId);
  const batchId = randomUUID();
  const batchCommand = { ...command, batchId };
  const rows = await insertCommands(pool, deviceIds, SWITCHABLE_DEVICE_TYPES, batchCommand);
  return { batchId, rows };
}

function isPending(row: CommandRow): boolean {
  return row.status === 'pending';
}

/** Stores a timeout before reporting it, so that an acknowledgement in flight cannot reverse it. */
async function readCommands(pool: pg.Pool, commandOrBatchId: string): Promise<CommandRow[]> {
  const rows = await listCommands(pool, commandOrBatchId);
  if (!rows.some((row) => isPending(row) && row.expiresInMs <= 0)) return rows;
  await markExpiredCommands(pool, commandOrBatchId);
  return listCommands(pool, commandOrBatchId);
}

/** Node's timers can fire a millisecond early. */
const EXPIRY_MARGIN_MS = 5;

/** Returns a command, or those of a batch, once none is pending or after `waitMs`. */
export async function waitForCommands(
  { pool, notifications }: ServerContext,
  commandOrBatchId: string,
  waitMs: number,
  response: ServerResponse,
): Promise<CommandRow[]> {
  const initialRows = await readCommands(pool, commandOrBatchId);
  const pendingRow = initialRows.find(isPending);
  if (!pendingRow || waitMs === 0) return initialRows;

  // Expiry sends no notification, so the wait ends then. A batch's commands expire together.
  const timeoutMs = Math.min(waitMs, pendingRow.expiresInMs + EXPIRY_MARGIN_MS);
  const key = COMMAND_KEY_PREFIX + commandOrBatchId.toLowerCase();
  const resolvedRows = await notifications.waitFor({ key, timeoutMs, response }, async () => {
    const rows = await readCommands(pool, commandOrBatchId);
    return rows.some(isPending) ? undefined : rows;
  });
  return resolvedRows ?? readCommands(pool, commandOrBatchId);
}
