import type { ControlStatus } from '../../devices/control';
import type { ConfigLocation } from '../../protocol/config';
import { DAY_MS } from '../../time/durations';
import { formatLocalIso, getDayInterval, getLocalDate } from '../../time/zone';
import { findEarliest, isDue } from '../clock';
import type { CompiledRule } from '../compileConfig';
import { convertToOutput } from '../levels';
import { advanceRule } from '../rules/advanceRule';
import { isSourceReporting, type RuleState } from '../rules/ruleState';
import type { DeviceContext, Transaction } from '../transaction';
import { advanceLayers, getLayersDueAt } from './advanceLayers';
import type { Decision, Layers } from './deviceState';
import { commitDecision, getChangeCause } from './layers';
import { applyRuleState } from './ruleLayers';

/** Bounds the work for a device whose ticks change nothing, such as those of a short interval timer. */
const MAX_TICK_COUNT = 128;

/** Slots and timers repeat weekly, so searching further finds nothing new. */
const HORIZON_MS = 8 * DAY_MS;

/** Closed days postpone the next change, so the horizon counts from the end of any that are near. */
function getHorizon({ closedDays, timeZone }: ConfigLocation, now: number): number {
  const firstDate = getLocalDate(now, timeZone);
  const lastDate = getLocalDate(now + HORIZON_MS, timeZone);
  const reopeningTimes = closedDays
    .filter(({ from, to }) => from <= lastDate && firstDate <= to)
    .map(({ to }) => getDayInterval(to, timeZone).end);
  return Math.max(now, ...reopeningTimes) + HORIZON_MS;
}

/** A copy of the rule's state in which a reporting source keeps reporting its present value. */
function copyRuleState(transaction: Transaction, rule: CompiledRule): RuleState {
  const state = { ...transaction.readRule(rule) };
  if (state.reading && isSourceReporting(state, transaction.clock.now)) {
    state.reading = { ...state.reading, expiresAt: Infinity };
  }
  return state;
}

/** Runs the coming ticks on copies of the device's layers and rules, until its level changes. */
function simulateTicks(
  { transaction, device, state: deviceState }: DeviceContext,
  presentDecision: Decision,
): ControlStatus['next'] {
  const layers: Layers = { ...deviceState };
  const rules = device.rules.map((rule) => ({ rule, state: copyRuleState(transaction, rule) }));

  const horizon = getHorizon(device.location, transaction.clock.now);
  let previous = presentDecision;
  for (let tickCount = 0; tickCount < MAX_TICK_COUNT; tickCount++) {
    const ruleDueTimes = rules.map(({ state }) => state.dueAt);
    const now = findEarliest([getLayersDueAt(layers, transaction.clock), ...ruleDueTimes]);
    if (now === null || now > horizon) return null;

    const clock = { ...transaction.clock, now };
    advanceLayers(device, layers, clock);
    for (const { rule, state } of rules) {
      if (!isDue(state.dueAt, now)) continue;
      const activation = advanceRule(rule, state, clock);
      applyRuleState(device, layers, { rule, state, activation });
      // Once the device is in the run, further renewals change nothing and are skipped.
      if (activation && state.isRenewing) state.runUntil = Infinity;
    }

    const decision = commitDecision(device, layers, previous);
    if (!decision) return null;
    if (decision.level !== previous.level) {
      return {
        ...convertToOutput(device, decision.level),
        at: formatLocalIso(now, device.location.timeZone),
        // The reading of a future firing is not known yet.
        cause: { ...getChangeCause(previous, decision, layers), reading: undefined },
      };
    }
    previous = decision;
  }
  return null;
}

/** Serializes everything about a device that the result of `simulateTicks` depends on. */
function getForecastKey({ device, state }: DeviceContext): string {
  const { hold, runs, standing, lastLevel, scheduleDueAt } = state;
  return JSON.stringify([
    [device.location.id, device.hasLevels, device.scheduleIds, device.rules.map(({ id }) => id)],
    [hold?.level, hold?.until, standing?.level, standing?.sweepAt, lastLevel, scheduleDueAt],
    runs.map((run) => [run.ruleId, run.lastLevel, run.override?.level]),
  ]);
}

/** The next change of level if no person acts and every source keeps its present value. */
export function forecastNextChange(
  context: DeviceContext,
  decision: Decision,
): ControlStatus['next'] {
  if (context.state.hold?.until === null) return null;
  const { forecastCache } = context.transaction;
  const key = getForecastKey(context);
  if (!forecastCache.has(key)) forecastCache.set(key, simulateTicks(context, decision));
  return forecastCache.get(key) ?? null;
}
