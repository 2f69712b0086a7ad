import type { ConfigLocation } from '../protocol/config';
import type { Reading } from '../readings/reading';
import type { TryOut } from '../rules/schemas';
import { DAY_MS, MINUTE_MS, type Interval } from '../time/durations';
import { formatLocalIso } from '../time/zone';
import { downsampleReadings } from './chartPoints';
import { advanceRule } from './rules/advanceRule';
import { compileRuleTiming, type RuleDefinition, type RuleTiming } from './rules/compileRule';
import { createReading, recordReading } from './rules/conditions';
import { createRuleState } from './rules/ruleState';

export const TRY_OUT_DURATION_MS = 7 * DAY_MS;

interface TryOutInput {
  rule: RuleDefinition;
  location: ConfigLocation;
  /** The readings of the rule's source and metric, by ascending `ts`. Empty for a timer. */
  readings: Reading[];
  range: Interval;
}

function replayRule(rule: RuleTiming, readings: Reading[], range: Interval) {
  const firings: number[] = [];
  const runs: Interval[] = [];
  const state = createRuleState(rule, range.start);

  function advanceTo(now: number): void {
    const activation = advanceRule(rule, state, { now, isTrusted: true });
    if (activation?.kind === 'fired') firings.push(now);
    if (state.runUntil === null) return;
    const end = Math.min(state.runUntil, range.end);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.end >= now) lastRun.end = end;
    else runs.push({ start: now, end });
  }

  function runTicksUntil(instant: number): void {
    while (state.dueAt !== null && state.dueAt <= instant) advanceTo(state.dueAt);
  }

  advanceTo(range.start);
  for (const { ts, value } of readings) {
    runTicksUntil(ts);
    recordReading(rule, state, createReading(value, ts), ts);
    advanceTo(ts);
  }
  runTicksUntil(range.end - 1);
  return { firings, runs };
}

/** Replays `readings` through the code that the controller runs, as if the rule had been saved at `range.start`. */
export function tryOutRule({ rule, location, readings, range }: TryOutInput): TryOut {
  const readingsInRange = readings.filter(({ ts }) => range.start <= ts && ts < range.end);
  const { firings, runs } = replayRule(compileRuleTiming(rule, location), readingsInRange, range);
  const totalRunMs = runs.reduce((sum, { start, end }) => sum + end - start, 0);
  const formatInstant = (instant: number) => formatLocalIso(instant, location.timeZone);
  return {
    from: formatInstant(range.start),
    to: formatInstant(range.end),
    points: downsampleReadings(readingsInRange).map(({ ts, value }) => ({
      ts: formatInstant(ts),
      value,
    })),
    firings: firings.map(formatInstant),
    runs: runs.map(({ start, end }) => ({ start: formatInstant(start), end: formatInstant(end) })),
    totalRunMin: Math.round(totalRunMs / MINUTE_MS),
  };
}
