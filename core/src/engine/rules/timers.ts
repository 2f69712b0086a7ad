import { addDaysToDate } from '../../time/calendar';
import { DAY_MS, MINUTE_MS } from '../../time/durations';
import { getLocalDate } from '../../time/zone';
import type { Clock } from '../clock';
import { isWithinActiveHours } from './activeHours';
import type { RuleTiming } from './compileRule';
import { findTimerTimeOfDate } from './timerTimes';

const MAX_LATENESS_MS = 5 * MINUTE_MS;
const RECHECK_INTERVAL_MS = 7 * DAY_MS;

/** A closing time after midnight plus an offset can fall two days after the date it belongs to. */
const LOOKBACK_DAY_COUNT = 2;
const LOOKAHEAD_DAY_COUNT = 9;

function findNextTimerTime({ trigger, location }: RuleTiming, after: number): number | null {
  if (trigger.kind !== 'timer') return null;
  const today = getLocalDate(after, location.timeZone);
  const isRelative = trigger.mode !== 'timeOfDay' && trigger.mode !== 'interval';
  const firstDayOffset = isRelative ? -LOOKBACK_DAY_COUNT : 0;
  for (let dayOffset = firstDayOffset; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const instant = findTimerTimeOfDate(trigger, location, addDaysToDate(today, dayOffset), after);
    if (instant !== null) return instant;
  }
  return null;
}

/** The timer's next time, or when to search again if it has none soon. Null for other triggers. */
export function getTimerDueAt(rule: RuleTiming, now: number): number | null {
  if (rule.trigger.kind !== 'timer') return null;
  return findNextTimerTime(rule, now) ?? now + RECHECK_INTERVAL_MS;
}

/**
 * Moves `timerDueAt` past `clock.now`. Returns the latest time passed that is within the rule's
 * hours and not too late to fire, or null.
 */
export function advanceTimer(
  rule: RuleTiming,
  state: { timerDueAt: number | null },
  { now, isTrusted }: Clock,
): number | null {
  if (!isTrusted || state.timerDueAt === null || state.timerDueAt > now) return null;
  let firedAt: number | null = null;
  let instant = findNextTimerTime(rule, Math.max(state.timerDueAt, now - MAX_LATENESS_MS) - 1);
  while (instant !== null && instant <= now) {
    if (isWithinActiveHours(rule, instant)) firedAt = instant;
    instant = findNextTimerTime(rule, instant);
  }
  state.timerDueAt = instant ?? now + RECHECK_INTERVAL_MS;
  return firedAt;
}
