import { COMMAND_TIMEOUT_MS } from '../../commands/schemas';
import type { Cause } from '../../devices/control';
import { FULL_LEVEL, isOn, OFF_LEVEL } from '../levels';
import { reconcileSchedule } from '../schedules/advanceSchedule';
import type { DeviceContext } from '../transaction';
import type { EngineCommand } from '../types';
import { createDeviceState, type DeviceState, type Standing } from './deviceState';
import { DEBOUNCE_MS } from './reports';

/** Updates the name in `cause`, or marks it as withdrawn if its origin no longer targets the device. */
function reconcileCause({ transaction, device }: DeviceContext, cause: Cause): Cause {
  if (cause.kind !== 'schedule' && cause.kind !== 'sweep' && cause.kind !== 'rule') return cause;
  const { id = '' } = cause;
  const origin = device.scheduleIds.includes(id)
    ? transaction.config.schedulesById.get(id)
    : device.rules.find((rule) => rule.id === id);
  return origin ? { ...cause, name: origin.name } : { ...cause, withdrawn: true };
}

function reconcileStanding(context: DeviceContext, standing: Standing): Standing {
  const { device } = context;
  const { clock } = context.transaction;
  const sweepAt =
    device.sweep && standing.sweepAt !== undefined
      ? Math.min(standing.sweepAt, clock.now + device.sweep.durationMs)
      : undefined;
  return {
    level: standing.level,
    cause: reconcileCause(context, standing.cause),
    at: Math.min(standing.at, clock.now),
    sweepAt,
  };
}

/**
 * Discards the stored levels of a device whose new type gains or loses levels. Its hold, its runs
 * and a standing state of off remain; any other is set again by the current slot or the next report.
 */
function resetLevels({ device, state }: DeviceContext): void {
  const { hold, runs, standing, currentSlot, scheduleDueAt, isWriteFailing } = state;
  const retainedFields: Partial<DeviceState> = {
    hold: hold && { ...hold, level: isOn(hold.level) ? FULL_LEVEL : OFF_LEVEL },
    runs: runs.map((run) => ({ ...run, override: undefined })),
    isWriteFailing,
    ...(standing?.level === OFF_LEVEL && { standing, currentSlot, scheduleDueAt }),
  };
  Object.assign(state, createDeviceState(device), retainedFields);
}

/** Reconciles the device's stored state with the present configuration and clock. */
export function reconcileDevice(context: DeviceContext): void {
  const { transaction, device, state } = context;
  const { now, isTrusted } = transaction.clock;
  if (state.hasLevels !== device.hasLevels) resetLevels(context);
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
