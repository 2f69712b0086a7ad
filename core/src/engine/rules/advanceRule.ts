import { findEarliest, isDue, type Clock } from '../clock';
import type { RuleTiming } from './compileRule';
import { advanceHours } from './conditions';
import { isSourceReporting, type Activation, type RuleState } from './ruleState';
import { advanceTimer } from './timers';

function isCauseActive(state: RuleState, now: number): boolean {
  return state.isConditionMet && state.hours.isActive && isSourceReporting(state, now);
}

function advanceDelay(state: RuleState, now: number): void {
  if (!isSourceReporting(state, now)) state.delayEndsAt = null;
  if (!isDue(state.delayEndsAt, now)) return;
  state.delayEndsAt = null;
  state.isConditionMet = true;
}

/** Returns the time of the firing, or null. */
function advanceSourceTrigger(rule: RuleTiming, state: RuleState, now: number): number | null {
  advanceHours(rule, state, now);
  advanceDelay(state, now);
  if (!state.isArmed || !isCauseActive(state, now)) return null;
  state.isArmed = false;
  state.firedValue = state.reading?.value ?? null;
  return now;
}

function getRuleDueAt(state: RuleState, clock: Clock): number | null {
  const dueTimes = [state.runUntil];
  if (clock.isTrusted) dueTimes.push(state.timerDueAt);
  const hasCondition = state.isConditionMet || state.delayEndsAt !== null;
  if (hasCondition && state.reading && isSourceReporting(state, clock.now)) {
    dueTimes.push(state.delayEndsAt, state.hours.until, state.reading.expiresAt);
  }
  return findEarliest(dueTimes);
}

/**
 * Brings `state` up to `clock.now`: fires the rule, and starts, renews or ends its run. Live
 * control, the forecast of `next` and the try-out all use this one function.
 */
export function advanceRule(rule: RuleTiming, state: RuleState, clock: Clock): Activation | null {
  const { now } = clock;
  // After downtime, a cause may have ended well before `now`.
  const causeEndedAt = Math.min(now, state.hours.until ?? now, state.reading?.expiresAt ?? now);
  const firedAt =
    rule.trigger.kind === 'timer'
      ? advanceTimer(rule, state, clock)
      : advanceSourceTrigger(rule, state, now);
  let activation: Activation | null = firedAt === null ? null : { kind: 'fired', at: firedAt };

  if (rule.durationMs !== null) {
    const wasRenewing = state.isRenewing;
    state.isRenewing = rule.repeatWhileTrue && isCauseActive(state, now);
    if (activation) {
      state.runUntil = now + rule.durationMs;
    } else if (state.isRenewing && state.firedValue !== null && isDue(state.runUntil ?? now, now)) {
      // This also resumes a run that ended only because its source was silent.
      state.runUntil = now + rule.durationMs;
      activation = { kind: 'renewed', at: now };
    } else if (wasRenewing && !state.isRenewing && state.runUntil !== null) {
      state.runUntil = causeEndedAt + rule.durationMs;
    }
  }

  if (isDue(state.runUntil, now)) state.runUntil = null;
  state.dueAt = getRuleDueAt(state, clock);
  return activation;
}
