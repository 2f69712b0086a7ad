import type { ControlStatus } from '../../devices/control';
import { findEarliest, formatUntil } from '../clock';
import { isSameJson, type DeviceContext } from '../transaction';
import { getLayersDueAt } from './advanceLayers';
import { startNextCommand } from './commands';
import type { Decision } from './deviceState';
import { forecastNextChange } from './forecast';
import { commitDecision, getChangeCause } from './layers';
import { writeDecision } from './writes';

function updateControlStatus(context: DeviceContext, decision: Decision): void {
  const { transaction, device, state } = context;
  const control: ControlStatus = {
    cause: decision.cause,
    until: formatUntil(decision.until, device.location.timeZone),
    next: forecastNextChange(context, decision),
  };
  if (isSameJson(control, state.status)) return;
  state.status = control;
  transaction.emitEvent({ kind: 'controlStatus', channel: device.channel, control });
}

/** The last step for each device that an input touched: decide once, write, and report. */
export function finalizeDevice(context: DeviceContext): void {
  const { transaction, device, state } = context;
  const previous = state.decision;
  const decision = commitDecision(device, state, previous);
  state.decision = decision;

  const isSetByPerson = decision !== null && decision.level === context.manualLevel;
  const isNewLevel = decision?.level !== previous?.level && !isSetByPerson;
  if (decision && isNewLevel) state.changeCause = getChangeCause(previous, decision, state);
  else if (!state.pendingWrite) state.changeCause = decision?.cause ?? null;

  startNextCommand(context);
  if (!state.activeCommand) writeDecision(context, isNewLevel);
  if (decision) updateControlStatus(context, decision);

  state.dueAt = findEarliest([
    getLayersDueAt(state, transaction.clock),
    state.activeCommand?.command.deadline,
    state.pendingWrite?.dueAt,
    state.debounceUntil,
  ]);
}
