import type { ControlStatus } from '../../devices/control';
import { findEarliest, formatUntil } from '../clock';
import { isSameJson, type DeviceContext } from '../transaction';
import { getLayersDueAt } from './advanceLayers';
import { startNextCommand } from './commands';
import { forecastNextChange } from './forecast';
import { commitDecision, getChangeCause } from './layers';
import { writeDecision } from './writes';

function getControlStatus(context: DeviceContext): ControlStatus {
  const { decision } = context.state;
  // A run has ended on a device that has never reported.
  if (!decision) return { cause: { kind: 'initial' }, until: null, next: null };
  return {
    cause: decision.cause,
    until: formatUntil(decision.until, context.device.location.timeZone),
    next: forecastNextChange(context, decision),
  };
}

function updateControlStatus(context: DeviceContext): void {
  const { transaction, device, state } = context;
  const control = getControlStatus(context);
  if (isSameJson(control, state.status)) return;
  state.status = control;
  transaction.emitEvent({ kind: 'controlStatus', channel: device.channel, control });
}

/** The last step for each device that an input touched: decide once, write, and report. */
export function finalizeDevice(context: DeviceContext): void {
  const { transaction, device, state } = context;
  const previous = state.decision;
  const decision = commitDecision(device, state);
  state.decision = decision;

  const isSetByPerson = decision !== null && decision.level === context.manualLevel;
  const isNewLevel = decision?.level !== previous?.level && !isSetByPerson;
  if (decision && isNewLevel) state.changeCause = getChangeCause(previous, decision, state);
  else if (!state.pendingWrite) state.changeCause = decision?.cause ?? null;

  startNextCommand(context);
  if (!state.activeCommand) writeDecision(context, isNewLevel);
  if (decision || previous) updateControlStatus(context);

  state.dueAt = findEarliest([
    getLayersDueAt(state, transaction.clock),
    state.activeCommand?.command.deadline,
    state.pendingWrite?.dueAt,
    state.debounceUntil,
  ]);
}
