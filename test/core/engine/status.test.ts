import { describe, expect, it } from 'vitest';

import {
  createAction,
  createRule,
  createSchedule,
  createSlot,
  formatTimestamp,
  HIGH_CO2,
  RULE_ID,
  SCHEDULE_ID,
  SENSOR,
} from './support/fixtures';
import { TestSite } from './support/TestSite';

const schedules = [
  createSchedule([createSlot('Mon 08:00-18:00', 60), createSlot('Mon 18:00-20:00', 25)]),
];
const SCHEDULE_CAUSE = { kind: 'schedule', id: SCHEDULE_ID, name: 'Office lights' };
const RULE_CAUSE = {
  kind: 'rule',
  id: RULE_ID,
  name: 'Rule',
  reading: { metric: 'co2', value: 1200 },
};

describe('the control status', () => {
  it('is "at 60 because of schedule Office lights, next 25 at 18:00"', () => {
    expect(new TestSite({ schedules }).advanceTo('Mon 12:00').getStatus()).toEqual({
      cause: SCHEDULE_CAUSE,
      until: null,
      next: { state: 'on', level: 25, at: formatTimestamp('Mon 18:00'), cause: SCHEDULE_CAUSE },
    });
  });

  it.each([
    ['stays disabled', []],
    ['is enabled again outside its slots', schedules],
  ])('marks the cause as withdrawn for a schedule that %s', (_description, laterSchedules) => {
    const site = new TestSite({ schedules });
    site.advanceTo('Mon 12:00').saveConfig({});
    site.advanceTo('Mon 22:00').saveConfig({ schedules: laterSchedules });
    expect(site.getStatus().cause).toEqual({ ...SCHEDULE_CAUSE, withdrawn: true });
  });

  it('marks the cause as withdrawn for a deleted rule without a duration', () => {
    const site = new TestSite({ rules: [createRule(HIGH_CO2)] });
    site.sendReading(SENSOR, 1200);
    site.saveConfig({});
    expect(site.getStatus().cause).toEqual({ ...RULE_CAUSE, withdrawn: true });
  });

  it("has times with the location's offset", () => {
    const site = new TestSite({ schedules, location: { timeZone: 'Asia/Kolkata' } });
    expect(site.getStatus().next.at).toBe('2025-01-06T08:00:00+05:30');
  });

  it('skips the edges that a hold overrules', () => {
    const site = new TestSite({ schedules, startAt: 'Mon 17:30' });
    const id = site.sendCommand(90, { hold: 60 });
    const until = formatTimestamp('Mon 18:30');
    expect(site.getStatus()).toEqual({
      cause: { kind: 'hold', id },
      until,
      next: { state: 'on', level: 25, at: until, cause: { kind: 'holdEnd' } },
    });
  });

  it('marks a level that a limit caps', () => {
    const rules = [createRule(HIGH_CO2, { ...createAction(30), durationMin: 15, onlyLower: true })];
    const site = new TestSite({ schedules, rules, startAt: 'Mon 12:00' });
    site.sendReading(SENSOR, 1200);
    expect(site.getStatus().cause).toEqual({ ...RULE_CAUSE, limited: true });
  });

  it('names a timer as the next change', () => {
    const rules = [
      createRule({ kind: 'timer', mode: 'closing', threshold: 0 }, createAction('off')),
    ];
    const site = new TestSite({ rules });
    site.reportLevel(70);
    expect(site.getStatus().next).toMatchObject({
      state: 'off',
      at: formatTimestamp('Mon 18:00'),
      cause: { id: RULE_ID },
    });
  });

  it('finds the next change after six weeks of closed days', () => {
    const closedDays = [{ name: 'Refit', from: '2025-01-06', to: '2025-02-16' }];
    const slots = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].map((name) =>
      createSlot(`${name} 08:00-18:00`),
    );
    const site = new TestSite({ schedules: [createSchedule(slots)], location: { closedDays } });
    expect(site.getStatus().next.at).toBe('2025-02-17T08:00:00+00:00');
  });

  it('names the end of a renewing run only once its cause has ended', () => {
    const site = new TestSite({
      rules: [createRule(HIGH_CO2, { durationMin: 10, repeatWhileTrue: true })],
    });
    site.sendReading(SENSOR, 1200);
    expect(site.getStatus().next).toBeNull();
    site.advanceTo('Mon 00:04').sendReading(SENSOR, 600);
    expect(site.getStatus().next).toMatchObject({ state: 'off', at: formatTimestamp('Mon 00:14') });
  });

  it('names the end of a run that renews every minute until closing', () => {
    const rule = createRule(
      HIGH_CO2,
      { durationMin: 1, repeatWhileTrue: true },
      { activeHours: 'open' },
    );
    const site = new TestSite({ rules: [rule], startAt: 'Mon 09:00' });
    site.sendReading(SENSOR, 1200);
    expect(site.getStatus().next.at).toBe(formatTimestamp('Mon 18:01'));
  });

  it('is not reported again while it is unchanged', () => {
    const site = new TestSite({ schedules }).advanceTo('Mon 09:00');
    const eventCount = site.events.length;
    expect(site.advanceTo('Mon 12:00').restart().events).toHaveLength(eventCount);
  });

  it('is reported again, with write and run statuses, on a full sync', () => {
    const { events } = new TestSite({ rules: [createRule(HIGH_CO2)] }).sendInput({ kind: 'sync' });
    expect(new Set(events.map(({ kind }) => kind))).toEqual(
      new Set(['controlStatus', 'writeStatus', 'runStatus']),
    );
  });
});

describe('the activity log', () => {
  const listCauses = (site) => site.listEvents('deviceChanged').map(({ cause }) => cause);

  it('names the command', () => {
    const site = new TestSite();
    const id = site.sendCommand('on');
    expect(listCauses(site)).toEqual([{ kind: 'command', id }]);
  });

  it('names the hold and its end', () => {
    const site = new TestSite();
    const id = site.sendCommand('on', { hold: 5 });
    expect(listCauses(site.advanceTo('Mon 01:00'))).toEqual([
      { kind: 'hold', id },
      { kind: 'holdEnd' },
    ]);
  });

  it('names the schedule', () => {
    expect(listCauses(new TestSite({ schedules }).advanceTo('Mon 09:00'))).toEqual([
      SCHEDULE_CAUSE,
    ]);
  });

  it('names the rule with its reading, and the end of its run', () => {
    const site = new TestSite({ rules: [createRule(HIGH_CO2, { durationMin: 10 })] });
    site.sendReading(SENSOR, 1200);
    expect(listCauses(site.advanceTo('Mon 01:00'))).toEqual([
      RULE_CAUSE,
      { kind: 'ruleEnd', id: RULE_ID, name: 'Rule' },
    ]);
  });

  it('names a change at the device once', () => {
    const site = new TestSite();
    site.reportLevel(70);
    site.reportLevel(70);
    expect(listCauses(site)).toEqual([{ kind: 'atDevice' }]);
  });

  it('has no entry for a write that the device did not confirm', () => {
    const site = new TestSite({ schedules });
    site.areDevicesResponding = false;
    expect(listCauses(site.advanceTo('Mon 09:00'))).toEqual([]);
  });
});

describe('memory', () => {
  it('changes one record for a reading that fires nothing', () => {
    const site = new TestSite({ schedules, rules: [createRule(HIGH_CO2)] });
    expect(site.sendReading(SENSOR, 600).changes).toHaveLength(1);
  });

  it('needs no tick while nothing is scheduled or running', () => {
    expect(new TestSite({ rules: [createRule(HIGH_CO2)] }).memory.getNextTickAt()).toBeNull();
  });

  it('drops the records of deleted units and rules', () => {
    const site = new TestSite({ schedules, rules: [createRule(HIGH_CO2)] });
    site.saveConfig({ units: [] });
    expect(site.memory.listKeys()).toEqual(new TestSite({ units: [] }).memory.listKeys());
  });
});
