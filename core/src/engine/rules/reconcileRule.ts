import { MAX_READING_AGE_MS } from '../../readings/metrics';
import { isDue } from '../clock';
import type { CompiledRule } from '../compileConfig';
import type { Transaction } from '../transaction';
import { recordReading } from './conditions';
import { capExpiry, createRuleState, getTriggerSignature, type RuleState } from './ruleState';
import { getTimerDueAt } from './timers';
import { updateRule } from './updateRule';

/** Corrects each future time that was derived from an earlier configuration or clock. */
function correctFutureTimes(rule: CompiledRule, state: RuleState, now: number): void {
  if (!isDue(state.hours.until, now)) state.hours = { ...state.hours, until: now };
  if (!isDue(state.timerDueAt, now)) state.timerDueAt = getTimerDueAt(rule, now);
  if (state.reading) state.reading = capExpiry(state.reading, now + MAX_READING_AGE_MS);
  if (state.runUntil !== null) {
    state.runUntil = Math.min(state.runUntil, now + (rule.durationMs ?? 0));
  }
  if (state.delayEndsAt !== null && rule.trigger.kind === 'limit') {
    state.delayEndsAt = Math.min(state.delayEndsAt, now + rule.trigger.delayMs);
  }
}

/** Reconciles the rule's stored state with the present configuration and clock. */
export function reconcileRule(transaction: Transaction, rule: CompiledRule): void {
  const { now } = transaction.clock;
  updateRule(transaction, rule, (state) => {
    if (state.triggerSignature !== getTriggerSignature(rule)) {
      Object.assign(state, createRuleState(rule, now));
    }
    if (rule.trigger.kind === 'input' && state.reading === null) {
      const reading = transaction.getInputReading(rule.trigger.sourceId);
      if (reading) {
        // The value from before the rule was saved is the baseline, and is not itself a change.
        recordReading(rule, state, reading, now);
        state.isArmed = !state.isConditionMet;
      }
    }
    correctFutureTimes(rule, state, now);
  });
}
