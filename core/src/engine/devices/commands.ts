import type { Cause, Output } from '../../devices/control';
import { MINUTE_MS, SECOND_MS } from '../../time/durations';
import {
  convertToLevel,
  convertToOutput,
  FULL_LEVEL,
  getSetting,
  isOn,
  matchesLevel,
  resolveSetting,
} from '../levels';
import type { DeviceContext } from '../transaction';
import type { EngineCommand } from '../types';
import { logReportedLevel } from './activity';
import type { DeviceState } from './deviceState';
import { resolveLayers } from './layers';
import { applyManualChange } from './manualChange';
import { sendWrite } from './writes';

/** With less time left, the device could act after the command has timed out. */
const MIN_REMAINING_MS = 2 * SECOND_MS;

/** Null for a release on a device whose layers are empty. */
function getCommandLevel({ device, state }: DeviceContext, command: EngineCommand): number | null {
  const { action, level } = command;
  if (action === 'release') return resolveLayers(device, { ...state, hold: null })?.level ?? null;
  return resolveSetting(device, getSetting({ action, level }), state.lastLevel);
}

/** Writes the next queued command, once the one before it has been resolved. */
export function startNextCommand(context: DeviceContext): void {
  const { transaction, state } = context;
  while (!state.activeCommand) {
    const [command, ...remainingCommands] = state.queuedCommands;
    if (!command) return;
    state.queuedCommands = remainingCommands;
    if (command.deadline - transaction.clock.now < MIN_REMAINING_MS) continue;

    const level = getCommandLevel(context, command);
    if (level === null) {
      transaction.acknowledgements.push({ commandId: command.commandId, status: 'confirmed' });
      continue;
    }
    state.activeCommand = { command, level };
    state.pendingWrite = null;
    sendWrite(context, level);
  }
}

/** Hardware that reports no level, such as a motor on a relay, confirms no level below full. */
function getConfirmedLevel(state: DeviceState, output: Output): number {
  return convertToLevel(state, output, FULL_LEVEL);
}

/** Any level confirms `on`, because a dimmer may come on at the level that it remembers. */
export function matchesActiveCommand(state: DeviceState, output: Output): boolean {
  const { activeCommand } = state;
  if (!activeCommand) return false;
  const reportedLevel = getConfirmedLevel(state, output);
  if (activeCommand.command.action === 'on') return isOn(reportedLevel);
  return matchesLevel(reportedLevel, activeCommand.level);
}

/** Puts a confirmed command into the layers, and returns the cause for the activity log. */
function applyCommand(context: DeviceContext, command: EngineCommand, level: number): Cause {
  const { device, state } = context;
  const { commandId: id, action, hold } = command;
  const at = context.transaction.clock.now;
  if (action === 'release') {
    state.hold = null;
    return { kind: 'holdEnd', id };
  }
  if (hold) {
    const until = hold === 'untilReleased' ? null : at + hold * MINUTE_MS;
    state.hold = { level, cause: { kind: 'hold', id }, at, until };
    return state.hold.cause;
  }
  const cause: Cause = { kind: 'command', id };
  applyManualChange(device, state, { level, cause, at, setsLevel: action === 'setLevel' });
  return cause;
}

/** A command reaches the layers only here, so an unconfirmed one leaves nothing behind. */
export function confirmActiveCommand(context: DeviceContext, output: Output): void {
  const { transaction, device, state } = context;
  if (!state.activeCommand) return;
  const { command, level } = state.activeCommand;
  state.activeCommand = null;
  context.manualLevel = level;
  logReportedLevel(context, applyCommand(context, command, level));
  transaction.acknowledgements.push({
    commandId: command.commandId,
    status: 'confirmed',
    ...convertToOutput(device, getConfirmedLevel(state, output)),
    ts: transaction.getTimestamp(),
  });
}
