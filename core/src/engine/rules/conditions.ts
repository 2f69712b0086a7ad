import { MAX_READING_AGE_MS } from '../../readings/metrics';
import { getHoursPeriod, isWithinActiveHours } from './activeHours';
import type { InputTrigger, LimitTrigger, RuleTiming } from './compileRule';
import type { RuleState, SourceReading } from './ruleState';

function updateLimitCondition(trigger: LimitTrigger, state: RuleState, value: number, now: number) {
  const { comparator, threshold, deadBand, delayMs } = trigger;
  const isPastLimit = comparator === 'gt' ? value > threshold : value < threshold;
  const isPastDeadBand =
    comparator === 'gt' ? value <= threshold - deadBand : value >= threshold + deadBand;

  if (!isPastLimit) state.delayEndsAt = null;
  else if (!state.isConditionMet) state.delayEndsAt ??= now + delayMs;

  if (isPastDeadBand) {
    state.isConditionMet = false;
    state.isArmed = true;
  }
}

function updateInputCondition(trigger: InputTrigger, state: RuleState, value: number) {
  state.isConditionMet = value === trigger.threshold;
  if (!state.isConditionMet) state.isArmed = true;
  // An input that has never reported counts as off: a first `on` is a change, a first `off` is not.
  else if (state.reading === null && value === 0) state.isArmed = false;
}

/** Each new period of the rule's hours arms it, so that a cause that is already active fires. */
export function advanceHours(rule: RuleTiming, state: RuleState, now: number): void {
  const { isActive, until } = state.hours;
  if (until === null || until > now) return;
  if (!isActive || !isWithinActiveHours(rule, until)) state.isArmed = true;
  state.hours = getHoursPeriod(rule, now);
}

export function createReading(value: number, now: number): SourceReading {
  return { value, expiresAt: now + MAX_READING_AGE_MS };
}

/** Records a reading of the rule's source. `advanceRule` then decides whether the rule fires. */
export function recordReading(
  rule: RuleTiming,
  state: RuleState,
  reading: SourceReading,
  now: number,
): void {
  // A rule without a condition gets no ticks, so its hours may be out of date.
  advanceHours(rule, state, now);
  const { trigger } = rule;
  if (trigger.kind === 'limit') updateLimitCondition(trigger, state, reading.value, now);
  if (trigger.kind === 'input') updateInputCondition(trigger, state, reading.value);
  state.reading = reading;
}
