import { formatUntil, isDue } from '../clock';
import type { CompiledRule } from '../compileConfig';
import { applyRuleState, getRuleCause } from '../devices/ruleLayers';
import type { Transaction } from '../transaction';
import { advanceRule } from './advanceRule';
import { isSourceReporting, type RuleState } from './ruleState';

/** Most readings change none of these, and so cost nothing for each target. */
function affectsDevices(previous: RuleState, current: RuleState, now: number): boolean {
  return (
    isDue(previous.dueAt, now) ||
    previous.runUntil !== current.runUntil ||
    previous.delayEndsAt !== current.delayEndsAt ||
    previous.isConditionMet !== current.isConditionMet ||
    isSourceReporting(previous, now) !== isSourceReporting(current, now)
  );
}

export function emitRunStatus(transaction: Transaction, rule: CompiledRule): void {
  const until = formatUntil(transaction.readRule(rule).runUntil, rule.location.timeZone);
  transaction.emitEvent({ kind: 'runStatus', ruleId: rule.id, until });
}

/** Applies `editState`, advances the rule, and passes the outcome on to its devices. */
export function updateRule(
  transaction: Transaction,
  rule: CompiledRule,
  editState?: (state: RuleState) => void,
): void {
  const state = transaction.editRule(rule);
  const previous = { ...state };
  editState?.(state);
  const activation = advanceRule(rule, state, transaction.clock);

  if (activation?.kind === 'fired') {
    const { reading } = getRuleCause(rule, state);
    transaction.emitEvent({ kind: 'ruleFired', ruleId: rule.id, reading });
  }
  if (state.runUntil !== previous.runUntil) emitRunStatus(transaction, rule);
  if (!activation && !affectsDevices(previous, state, transaction.clock.now)) return;
  for (const device of rule.devices) {
    applyRuleState(device, transaction.editDevice(device).state, { rule, state, activation });
  }
}
