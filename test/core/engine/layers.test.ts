import { describe, expect, it } from 'vitest';

import {
  createAction,
  createId,
  createRule,
  createSchedule,
  createSlot,
  DEVICES,
  DIMMER,
  HIGH_CO2,
  HIGH_POWER,
  METER,
  MOTOR,
  RELAY,
  SECOND_DIMMER,
  SENSOR,
} from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

const schedules = [createSchedule([createSlot('Mon 08:00-18:00', 80)])];

function createCo2Rule(level, durationMin?, id = createId(201)) {
  return createRule(HIGH_CO2, { ...createAction(level), durationMin }, { id });
}

function createLimitRule(level) {
  const action = { ...createAction(level), durationMin: 15, onlyLower: true };
  return createRule(HIGH_POWER, action, { deviceIds: DEVICES.map(({ id }) => id) });
}

describe('a hold', () => {
  it('wins over a run', () => {
    const site = new TestSite({ rules: [createCo2Rule(90, 20)] });
    site.sendCommand(10, { hold: 5 });
    site.sendReading(SENSOR, 1200);
    expect(site.advanceTo('Mon 00:10').listWrites()).toEqual([
      createWrite('Mon 00:00', 10),
      createWrite('Mon 00:05', 90),
    ]);
  });

  it('ends in what the schedule says by then', () => {
    const site = new TestSite({ schedules });
    site.advanceTo('Mon 07:50').sendCommand(10, { hold: 30 });
    expect(site.advanceTo('Mon 09:00').listWrites()).toEqual([
      createWrite('Mon 07:50', 10),
      createWrite('Mon 08:20', 80),
    ]);
  });

  it('lasts until it is released', () => {
    const site = new TestSite({ schedules });
    site.sendCommand(10, { hold: 'untilReleased' });
    site.advanceTo('Fri 12:00').sendCommand('release');
    expect(site.listWrites()).toEqual([createWrite('Mon 00:00', 10), createWrite('Fri 12:00', 0)]);
  });

  it('is replaced by a later hold', () => {
    const site = new TestSite();
    site.sendCommand(10, { hold: 'untilReleased' });
    site.sendCommand(50, { hold: 5 });
    expect(site.advanceTo('Mon 01:00').listWrittenLevels()).toEqual([10, 50, 0]);
  });
});

describe('rules and the standing state', () => {
  it('stays at 30 until 18:10 and then goes off, for a slot until 18:00 and a 20-minute run from 17:50', () => {
    const site = new TestSite({ schedules, rules: [createCo2Rule(30, 20)] });
    site.advanceTo('Mon 17:50').sendReading(SENSOR, 1200);
    expect(site.advanceTo('Mon 20:00').listWrites()).toEqual([
      createWrite('Mon 08:00', 80),
      createWrite('Mon 17:50', 30),
      createWrite('Mon 18:10', 0),
    ]);
  });

  it('follows the run that is higher in the list, and the lower one when that ends', () => {
    const site = new TestSite({
      rules: [createCo2Rule(30, 10), createCo2Rule(70, 20, createId(202))],
    });
    site.sendReading(SENSOR, 1200);
    expect(site.advanceTo('Mon 01:00').listWrittenLevels()).toEqual([30, 70, 0]);
  });

  it('applies a new order of the rules at once', () => {
    const rules = [createCo2Rule(30, 10), createCo2Rule(70, 10, createId(202))];
    const site = new TestSite({ rules });
    site.sendReading(SENSOR, 1200);
    site.saveConfig({ rules: rules.toReversed() });
    expect(site.getLevel()).toBe(70);
  });

  it('keeps the level of a rule without a duration until the next schedule edge', () => {
    const site = new TestSite({ schedules, rules: [createCo2Rule(30)] });
    site.sendReading(SENSOR, 1200);
    expect(site.advanceTo('Mon 09:00').listWrites()).toEqual([
      createWrite('Mon 00:00', 30),
      createWrite('Mon 08:00', 80),
    ]);
  });

  it('follows the higher of two rules without a duration that fire together', () => {
    const site = new TestSite({
      rules: [createCo2Rule(30), createCo2Rule(70, null, createId(202))],
    });
    site.sendReading(SENSOR, 1200);
    expect(site.listWrittenLevels()).toEqual([30]);
  });
});

describe('limit to', () => {
  it('turns levels 80, 25 and off into 30, 25 and off', () => {
    const site = new TestSite({ rules: [createLimitRule(30)] });
    site.reportLevel(80, DIMMER);
    site.reportLevel(25, SECOND_DIMMER);
    site.sendReading(METER, 60);
    expect([DIMMER, SECOND_DIMMER, MOTOR].map((device) => site.getLevel(device))).toEqual([
      30, 25, 0,
    ]);
  });

  it('caps a slot that starts during the run, and restores it afterwards', () => {
    const site = new TestSite({ schedules, rules: [createLimitRule(30)] });
    site.advanceTo('Mon 07:55').sendReading(METER, 60);
    expect(site.advanceTo('Mon 09:00').listWrites()).toEqual([
      createWrite('Mon 08:00', 30),
      createWrite('Mon 08:10', 80),
    ]);
  });

  it.each([
    { position: 'lower', rules: [createLimitRule(30), createCo2Rule(90, 20)], expected: 30 },
    { position: 'higher', rules: [createCo2Rule(90, 20), createLimitRule(30)], expected: 90 },
  ])('gives $expected for a run at 90 that is $position in the list', ({ rules, expected }) => {
    const site = new TestSite({ rules });
    site.sendReading(METER, 60);
    site.sendReading(SENSOR, 1200);
    expect(site.getLevel()).toBe(expected);
  });

  it.each([
    { limit: 30, expected: 100 },
    { limit: 0, expected: 0 },
  ])('leaves a relay that is on at $expected for a limit of $limit', ({ limit, expected }) => {
    const site = new TestSite({ rules: [createLimitRule(limit)] });
    site.reportLevel(100, RELAY);
    site.sendReading(METER, 60);
    expect(site.getLevel(RELAY)).toBe(expected);
  });

  it('does not become the level that a later on restores', () => {
    const site = new TestSite({ schedules, rules: [createLimitRule(30)] });
    site.advanceTo('Mon 17:55').sendReading(METER, 60);
    site.advanceTo('Mon 20:00').sendCommand('on');
    expect(site.getLevel()).toBe(80);
  });
});
