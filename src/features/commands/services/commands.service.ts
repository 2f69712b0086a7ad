import { callEndpoint } from '@/lib/api/client';
import type { CommandBatch } from '@watthall/core/commands/endpoints';
import { COMMAND_TIMEOUT_MS, type CommandInput } from '@watthall/core/commands/schemas';
import { api } from '@watthall/core/endpoints';
import { SECOND_MS } from '@watthall/core/time/durations';

import type { CommandRequest } from '../commandLog';

// A command to one device is returned as a batch of one, so that both kinds are tracked alike.

/** A short `wait` returns a group's partial result while a member's command is still pending. */
const STATUS_OPTIONS = { query: { wait: 1 }, timeout: 4 * SECOND_MS };

export async function createDeviceCommand(
  id: string,
  request: CommandRequest,
): Promise<CommandBatch> {
  const options = { params: { id }, timeout: COMMAND_TIMEOUT_MS };
  const command =
    request.action === 'release'
      ? await callEndpoint(api.commands.releaseHold, options)
      : await callEndpoint(api.commands.create, { ...options, body: request });
  return { id: command.id, commands: [command] };
}

export async function fetchDeviceCommand(id: string): Promise<CommandBatch> {
  const command = await callEndpoint(api.commands.get, { ...STATUS_OPTIONS, params: { id } });
  return { id, commands: [command] };
}

export function createGroupCommand(id: string, body: CommandInput): Promise<CommandBatch> {
  return callEndpoint(api.commands.createBatch, {
    params: { id },
    body,
    timeout: COMMAND_TIMEOUT_MS,
  });
}

export function fetchGroupCommand(id: string): Promise<CommandBatch> {
  return callEndpoint(api.commands.getBatch, { ...STATUS_OPTIONS, params: { id } });
}
