import { convertToLevel } from '../levels';
import type { DeviceContext } from '../transaction';
import type { DeviceWrite } from '../types';
import { failPendingWrite } from './writes';

/** Fails the command or schedules the retry. The failure of a superseded write changes neither. */
export function handleWriteFailure(context: DeviceContext, write: DeviceWrite): void {
  const { transaction, device, state } = context;
  const failedLevel = convertToLevel(device, write.output, state.lastLevel);
  const command = state.activeCommand?.level === failedLevel ? state.activeCommand.command : null;
  // A later command for the same level has its own write in flight, which may still succeed.
  if (command && command.deadline !== write.deadline) return;

  // A write that was never sent has no echo.
  state.recentWrites = state.recentWrites.filter(({ level }) => level !== failedLevel);
  if (command) {
    transaction.acknowledgements.push({ commandId: command.commandId, status: 'failed' });
    state.activeCommand = null;
  } else if (state.decision?.level === failedLevel) {
    failPendingWrite(context);
  }
}
