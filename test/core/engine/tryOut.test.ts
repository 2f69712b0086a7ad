import { TRY_OUT_DURATION_MS, tryOutRule } from '@watthall/core/engine/tryOut';
import { tryOutSchema } from '@watthall/core/rules/schemas';
import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';
import { describe, expect, it } from 'vitest';

import {
  createConfig,
  createRule,
  formatTimestamp,
  HIGH_CO2,
  LOCATION,
  MOTION,
  parseTime,
  SENSOR,
} from './support/fixtures';
import { TestSite } from './support/TestSite';

const START = parseTime('Mon 00:00');
const RANGE = { start: START, end: START + TRY_OUT_DURATION_MS };

function runTryOut(ruleInput, readings) {
  const [rule] = createConfig({ rules: [ruleInput] }).rules;
  return tryOutSchema.parse(tryOutRule({ rule, location: LOCATION, readings, range: RANGE }));
}

function createReadings(valuesByTime) {
  return Object.entries(valuesByTime).map(([time, value]) => ({ ts: parseTime(time), value }));
}

describe('runs', () => {
  it('last from minute 39 to 67 for motion from minute 39 to 57', () => {
    const rule = createRule(MOTION, { durationMin: 10, repeatWhileTrue: true });
    const readings = createReadings({ 'Mon 00:00': 0, 'Mon 00:39': 1, 'Mon 00:57': 0 });
    expect(runTryOut(rule, readings)).toMatchObject({
      firings: [formatTimestamp('Mon 00:39')],
      runs: [{ start: formatTimestamp('Mon 00:39'), end: formatTimestamp('Mon 01:07') }],
      totalRunMin: 28,
    });
  });

  it('are merged when the rule fires again during one', () => {
    const readings = createReadings({ 'Mon 09:00': 1200, 'Mon 09:05': 600, 'Mon 09:10': 1200 });
    expect(runTryOut(createRule(HIGH_CO2, { durationMin: 15 }), readings).runs).toEqual([
      { start: formatTimestamp('Mon 09:00'), end: formatTimestamp('Mon 09:25') },
    ]);
  });

  it('are cut off at the end of the range', () => {
    const readings = [{ ts: RANGE.end - 5 * MINUTE_MS, value: 1200 }];
    expect(runTryOut(createRule(HIGH_CO2, { durationMin: 15 }), readings).totalRunMin).toBe(5);
  });

  it('do not exist for a rule without a duration', () => {
    expect(runTryOut(createRule(HIGH_CO2), createReadings({ 'Tue 09:00': 1200 }))).toMatchObject({
      firings: [formatTimestamp('Tue 09:00')],
      runs: [],
    });
  });

  it('of a timer need no readings', () => {
    const rule = createRule({ kind: 'timer', mode: 'closing', threshold: 0 }, { durationMin: 30 });
    expect(runTryOut(rule, []).totalRunMin).toBe(5 * 30);
  });
});

it('fires at the same times as the live engine', () => {
  const rule = createRule(
    { ...HIGH_CO2, delayMin: 10 },
    { durationMin: 15 },
    { activeHours: 'open' },
  );
  const readings = Array.from({ length: 1400 }, (_, index) => ({
    ts: START + index * 7 * MINUTE_MS,
    value: 1000 + 300 * Math.sin(index / 5),
  }));
  const site = new TestSite({ rules: [rule] });
  for (const { ts, value } of readings) site.advanceTo(ts).sendReading(SENSOR, value);

  expect(site.listFiringTimes()).not.toEqual([]);
  expect(runTryOut(rule, readings).firings.map(parseTime)).toEqual(site.listFiringTimes());
});

describe('chart points', () => {
  it('keep a single peak among 60,000 readings', () => {
    const readings = Array.from({ length: 60_000 }, (_, index) => ({
      ts: START + index * 10 * SECOND_MS,
      value: index === 31_234 ? 1800 : 600 + (index % 7),
    }));
    const values = runTryOut(createRule(HIGH_CO2), readings).points.map(({ value }) => value);
    expect(values.length).toBeLessThanOrEqual(7 * 48 * 3);
    expect(values).toContain(1800);
  });

  it('mark a gap of more than 65 minutes', () => {
    const readings = createReadings({ 'Mon 09:00': 600, 'Mon 10:05': 700, 'Mon 11:11': 800 });
    const { points } = runTryOut(createRule(HIGH_CO2), readings);
    expect(points.map(({ value }) => value)).toEqual([600, 700, null, 800]);
  });
});
