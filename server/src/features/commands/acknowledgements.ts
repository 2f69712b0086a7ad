import { supportsLevel } from '@watthall/core/devices/types';
import type { Acknowledgement } from '@watthall/core/protocol/messages';

import type { ServerContext } from '../../lib/context';
import { runInTransaction } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';
import { storeUnitReadings } from '../telemetry/service';
import { hasCommand, resolveCommand, type ResolvedCommand } from './queries';

/** A confirmation without `state` and `level` defaults to the command's values. */
function getConfirmedValues(
  acknowledgement: Acknowledgement,
  command: ResolvedCommand,
): { state?: number; level?: number } {
  const state = acknowledgement.state ?? command.action;
  const level = supportsLevel(command.deviceType) ? (acknowledgement.level ?? command.level) : null;
  if (state === 'off' || level === 0) return level === null ? { state: 0 } : { state: 0, level: 0 };
  if (level !== null) return { state: 1, level };
  return state === 'on' ? { state: 1 } : {};
}

/** A late or repeated acknowledgement changes nothing: telemetry brings the device's true state. */
export function acknowledgeCommand(
  { pool, clock }: ServerContext,
  controllerId: string,
  acknowledgement: Acknowledgement,
): Promise<void> {
  const { commandId, status, ts } = acknowledgement;
  return runInTransaction(pool, async (client) => {
    const command = await resolveCommand(client, controllerId, acknowledgement);
    if (!command && !(await hasCommand(client, controllerId, commandId))) {
      throw createNotFoundError('commands', commandId);
    }
    if (!command || status !== 'confirmed') return;

    const now = clock.now();
    const values = getConfirmedValues(acknowledgement, command);
    const report = { unitId: command.deviceId, ts: ts ? Date.parse(ts) : now, values };
    await storeUnitReadings(client, report, now);
  });
}
