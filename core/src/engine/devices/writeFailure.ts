import type { Output } from '../../devices/control';
import { convertToLevel } from '../levels';
import type { DeviceContext } from '../transaction';
import { failPendingWrite } from './writes';

/** Fails the command or schedules the retry. The failure of a superseded write changes neither. */
export function handleWriteFailure(context: DeviceContext, output: Output): void {
  const { transaction, device, state } = context;
  const failedLevel = convertToLevel(device, output, state.lastLevel);
  // A write that was never sent has no echo.
  state.recentWrites = state.recentWrites.filter(({ level }) => level !== failedLevel);

  if (state.activeCommand?.level === failedLevel) {
    const { commandId } = state.activeCommand.command;
    transaction.acknowledgements.push({ commandId, status: 'failed' });
    state.activeCommand = null;
  } else if (state.decision?.level === failedLevel) {
    failPendingWrite(context);
  }
}
