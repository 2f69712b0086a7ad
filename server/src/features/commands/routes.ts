import type { CommandBatch } from '@watthall/core/commands/endpoints';
import type { Command } from '@watthall/core/commands/schemas';
import { api } from '@watthall/core/endpoints';
import { SECOND_MS } from '@watthall/core/time/durations';

import { createNotFoundError } from '../../lib/errors';
import { defineRoute } from '../../lib/routes';
import { formatTimestamp } from '../../lib/timestamps';
import type { CommandRow } from './queries';
import { issueDeviceCommand, issueGroupCommand, waitForCommands } from './service';

function formatCommand(row: CommandRow, timeZone: string): Command {
  const { id, deviceId, action, level, hold, status, issuedBy } = row;
  const issuedAt = formatTimestamp(row.issuedAt, timeZone);
  const resolvedAt = formatTimestamp(row.resolvedAt, timeZone);
  return { id, deviceId, action, level, hold, status, issuedBy, issuedAt, resolvedAt };
}

function formatBatch(id: string, rows: CommandRow[], timeZone: string): CommandBatch {
  return { id, commands: rows.map((row) => formatCommand(row, timeZone)) };
}

export const commandRoutes = [
  defineRoute(api.commands.create, async ({ params, body, caller, location }, { pool }) => {
    const row = await issueDeviceCommand(pool, params.id, { ...body, issuedBy: caller.userId });
    return formatCommand(row, location.timeZone);
  }),

  defineRoute(api.commands.get, async ({ params, query, location, response }, context) => {
    const [row] = await waitForCommands(context, params.id, query.wait * SECOND_MS, response);
    if (!row) throw createNotFoundError('commands', params.id);
    return formatCommand(row, location.timeZone);
  }),

  defineRoute(api.commands.releaseHold, async ({ params, caller, location }, { pool }) => {
    const issuedBy = caller.userId;
    const row = await issueDeviceCommand(pool, params.id, { action: 'release', issuedBy });
    return formatCommand(row, location.timeZone);
  }),

  defineRoute(api.commands.createBatch, async ({ params, body, caller, location }, { pool }) => {
    const command = { ...body, issuedBy: caller.userId };
    const { batchId, rows } = await issueGroupCommand(pool, params.id, command);
    return formatBatch(batchId, rows, location.timeZone);
  }),

  defineRoute(api.commands.getBatch, async ({ params, query, location, response }, context) => {
    const rows = await waitForCommands(context, params.id, query.wait * SECOND_MS, response);
    return formatBatch(params.id, rows, location.timeZone);
  }),
];
