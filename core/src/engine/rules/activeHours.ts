import { getOpenIntervals, isOpenAt } from '../../locations/openHours';
import { DAY_MS } from '../../time/durations';
import type { RuleTiming } from './compileRule';

const LOOKAHEAD_MS = 3 * DAY_MS;

export interface HoursPeriod {
  readonly isActive: boolean;
  /** When `isActive` must be evaluated again; null for a rule that always applies. */
  readonly until: number | null;
}

export function isWithinActiveHours(rule: RuleTiming, instant: number): boolean {
  if (rule.activeHours === 'always') return true;
  return isOpenAt(rule.location, instant) === (rule.activeHours === 'open');
}

export function getHoursPeriod(rule: RuleTiming, now: number): HoursPeriod {
  if (rule.activeHours === 'always') return { isActive: true, until: null };
  const range = { start: now, end: now + LOOKAHEAD_MS };
  const nextBoundary = getOpenIntervals(rule.location, range)
    .flatMap(({ start, end }) => [start, end])
    .find((instant) => instant > now);
  return { isActive: isWithinActiveHours(rule, now), until: nextBoundary ?? range.end };
}
