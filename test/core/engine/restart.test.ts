import { describe, expect, it } from 'vitest';

import {
  createAction,
  createRule,
  createSchedule,
  createSlot,
  HIGH_CO2,
  parseTime,
  SENSOR,
} from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

const schedules = [createSchedule([createSlot('Mon 12:00-14:00')])];
const TIMER_AT_TEN = { kind: 'timer', threshold: 600 };
const UNTRUSTED = { isClockTrusted: false };

describe('a schedule after a restart', () => {
  it('switches on at 12:10 for a slot from 12:00 after downtime from 11:55', () => {
    const site = new TestSite({ schedules }).advanceTo('Mon 11:55').restart('Mon 12:10');
    expect(site.listWrites()).toEqual([createWrite('Mon 12:10', 100)]);
  });

  it('stays off after being switched off manually at 12:30 and a restart at 12:40', () => {
    const site = new TestSite({ schedules });
    site.advanceTo('Mon 12:30').reportLevel(0);
    expect(site.restart('Mon 12:40').advanceTo('Mon 13:00').getLevel()).toBe(0);
  });

  it('does not replay a slot that it missed', () => {
    expect(new TestSite({ schedules }).restart('Mon 15:00').listWrites()).toEqual([]);
  });

  it('applies an off edge that it missed, even months later', () => {
    const site = new TestSite({ schedules }).advanceTo('Mon 13:00').restart('2025-06-01T09:00Z');
    expect(site.getLevel()).toBe(0);
  });

  it('keeps a manual change when only a touching slot began during the downtime', () => {
    const slots = [createSlot('Mon 08:00-12:00'), createSlot('Mon 12:00-18:00')];
    const site = new TestSite({ schedules: [createSchedule(slots)] });
    site.advanceTo('Mon 11:00').reportLevel(0);
    expect(site.restart('Mon 13:00').getLevel()).toBe(0);
  });
});

describe.each([
  { name: 'a hold', switchOn: (site) => site.sendCommand('on', { hold: 15 }) },
  { name: 'a run', switchOn: (site) => site.sendReading(SENSOR, 1200) },
])('$name for 15 minutes from 10:00', ({ switchOn }) => {
  function createSite() {
    const rules = [createRule(HIGH_CO2, { durationMin: 15 })];
    const site = new TestSite({ rules, startAt: 'Mon 10:00' });
    switchOn(site);
    return site;
  }

  it('ends at 10:15 after a restart at 10:05', () => {
    const site = createSite().restart('Mon 10:05').advanceTo('Mon 11:00');
    expect(site.listWrites()).toEqual([createWrite('Mon 10:00', 100), createWrite('Mon 10:15', 0)]);
  });

  it('ends at 10:20 after downtime until 10:20', () => {
    const site = createSite().restart('Mon 10:20');
    expect(site.listWrites()).toEqual([createWrite('Mon 10:00', 100), createWrite('Mon 10:20', 0)]);
  });

  it('lasts at most 15 more minutes when the clock is set back by hours', () => {
    const site = createSite();
    site.setClock('Mon 03:00');
    expect(site.advanceTo('Mon 03:15').getLevel()).toBe(0);
  });

  it('ends while the clock is not trusted', () => {
    expect(createSite().restart('Mon 10:05', UNTRUSTED).advanceTo('Mon 10:15').getLevel()).toBe(0);
  });
});

describe('a rule after a restart', () => {
  it.each([
    { restartAt: 'Mon 10:05:00', firingCount: 1 },
    { restartAt: 'Mon 10:05:01', firingCount: 0 },
  ])('fires a 10:00 timer $firingCount times at $restartAt', ({ restartAt, firingCount }) => {
    const site = new TestSite({ rules: [createRule(TIMER_AT_TEN)] }).restart(restartAt);
    expect(site.listFiringTimes()).toHaveLength(firingCount);
  });

  it('does not repeat a timer that has fired', () => {
    const site = new TestSite({ rules: [createRule(TIMER_AT_TEN)] });
    expect(site.advanceTo('Mon 10:00').restart('Mon 10:01').listFiringTimes()).toHaveLength(1);
  });

  it('fires an interval timer once for all the repeats that it missed', () => {
    const rules = [createRule({ kind: 'timer', mode: 'interval', threshold: 1 })];
    expect(new TestSite({ rules }).restart('Mon 10:00').listFiringTimes()).toHaveLength(1);
  });

  it('lets a schedule edge win over an earlier timer that fires late', () => {
    const site = new TestSite({
      rules: [createRule(TIMER_AT_TEN, createAction(30))],
      schedules: [createSchedule([createSlot('Mon 10:02-12:00', 80)])],
    });
    expect(site.restart('Mon 10:04').listWrittenLevels()).toEqual([80]);
  });

  it('does not extend a renewing run whose reading expired during the downtime', () => {
    const site = new TestSite({
      rules: [createRule(HIGH_CO2, { durationMin: 10, repeatWhileTrue: true })],
    });
    site.sendReading(SENSOR, 1200);
    expect(site.restart('Mon 05:00').getLevel()).toBe(0);
  });
});

describe('a clock that is not trusted', () => {
  function createSite() {
    const rules = [createRule(TIMER_AT_TEN)];
    return new TestSite({ schedules, rules }).restart('Mon 09:00', UNTRUSTED);
  }

  it('runs no schedule or timer', () => {
    expect(createSite().advanceTo('Mon 13:00').listWrites()).toEqual([]);
  });

  it('applies the current slot once the server has answered', () => {
    const site = createSite();
    site.setClock('Mon 13:00');
    expect(site.listWrites()).toEqual([createWrite('Mon 13:00', 100)]);
  });

  it('still runs a sensor rule', () => {
    const site = new TestSite({ rules: [createRule(HIGH_CO2)] }).restart('Mon 09:00', UNTRUSTED);
    site.sendReading(SENSOR, 1200);
    expect(site.getLevel()).toBe(100);
  });

  it('drops commands that were queued before the restart', () => {
    const site = new TestSite();
    site.areDevicesResponding = false;
    site.sendCommand(40);
    site.advanceTo('Mon 00:00:05').sendCommand(70);
    site.restart('Mon 00:00:05', UNTRUSTED);
    expect(site.advanceTo('Mon 00:01').listWrittenLevels()).toEqual([40]);
  });
});

describe('a clock that is corrected from years ahead', () => {
  const startAt = '2031-05-01T00:00Z';

  it('runs the next slot', () => {
    const site = new TestSite({ schedules, startAt });
    site.setClock('Mon 09:00');
    expect(site.advanceTo('Mon 13:00').listWrites()).toEqual([createWrite('Mon 12:00', 100)]);
  });

  it('fires the next timer', () => {
    const site = new TestSite({ rules: [createRule(TIMER_AT_TEN)], startAt });
    site.setClock('Mon 09:00');
    expect(site.advanceTo('Mon 13:00').listFiringTimes()).toEqual([parseTime('Mon 10:00')]);
  });
});
