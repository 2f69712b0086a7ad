import { COMMAND_TIMEOUT_MS } from '../../commands/schemas';
import { reconcileSchedule } from '../schedules/advanceSchedule';
import type { DeviceContext } from '../transaction';
import type { EngineCommand } from '../types';
import { createDeviceState, type Standing } from './deviceState';
import { DEBOUNCE_MS } from './reports';

function reconcileStanding({ transaction, device }: DeviceContext, standing: Standing): Standing {
  const { config, clock } = transaction;
  const { id = '', name } = standing.cause;
  const currentName = (config.schedulesById.get(id) ?? config.rulesById.get(id))?.name ?? name;
  const sweepAt =
    device.sweep && standing.sweepAt !== undefined
      ? Math.min(standing.sweepAt, clock.now + device.sweep.durationMs)
      : undefined;
  return {
    level: standing.level,
    cause: { ...standing.cause, name: currentName },
    at: Math.min(standing.at, clock.now),
    sweepAt,
  };
}

/** Fits the device's stored state to the present configuration and clock. */
export function reconcileDevice(context: DeviceContext): void {
  const { transaction, device, state } = context;
  const { now, isTrusted } = transaction.clock;
  if (state.hasLevels !== device.hasLevels) {
    Object.assign(state, createDeviceState(device), { isWriteFailing: state.isWriteFailing });
  }
  if (state.standing) state.standing = reconcileStanding(context, state.standing);
  state.runs = state.runs.flatMap((run) => {
    const rule = device.rules.find(({ id }) => id === run.ruleId);
    return rule ? [{ ...run, cause: { ...run.cause, name: rule.name } }] : [];
  });
  if (isTrusted) reconcileSchedule(transaction.config, device, state, now);
}

/** Keeps a clock that was set back from extending a hold, a command or a back-off. */
export function correctDeviceTimes({ transaction, state }: DeviceContext): void {
  const { now } = transaction.clock;
  const { hold, activeCommand } = state;
  if (hold && hold.until !== null && hold.at > now) {
    state.hold = { ...hold, at: now, until: now + (hold.until - hold.at) };
  }
  const hasValidDeadline = ({ deadline }: EngineCommand) => deadline <= now + COMMAND_TIMEOUT_MS;
  if (activeCommand && !hasValidDeadline(activeCommand.command)) state.activeCommand = null;
  state.queuedCommands = state.queuedCommands.filter(hasValidDeadline);
  state.recentWrites = state.recentWrites.filter(({ sentAt }) => sentAt <= now);
  if (state.debounceUntil !== null) {
    state.debounceUntil = Math.min(state.debounceUntil, now + DEBOUNCE_MS);
  }
  if (state.pendingWrite)
    state.pendingWrite = { ...state.pendingWrite, isInFlight: false, dueAt: now };
}

export function resetDeviceConnection(
  { transaction, state }: DeviceContext,
  isAfterPowerLoss: boolean,
): void {
  if (isAfterPowerLoss) state.isReachable = false;
  if (transaction.clock.isTrusted) return;
  // The downtime is unknown, so any stored command may have timed out.
  state.activeCommand = null;
  state.queuedCommands = [];
}
