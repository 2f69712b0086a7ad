import { describe, expect, it } from 'vitest';

import {
  createAction,
  createRule,
  createSchedule,
  createSlot,
  DIMMER,
  HIGH_CO2,
  HIGH_POWER,
  INPUT,
  METER,
  MOTION,
  SENSOR,
} from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

const schedules = [createSchedule([createSlot('Mon 08:00-18:00', 60)])];

/** At Mon 08:00 the schedule's write of level 60 is in flight. */
function createSiteWithWriteInFlight() {
  const site = new TestSite({ schedules });
  site.areDevicesResponding = false;
  return site.advanceTo('Mon 08:00');
}

/** The dimmer has just been added, and has never reported. */
function createSiteWithNewDimmer(configOptions = {}) {
  const site = new TestSite({ units: [], startAt: 'Mon 12:00' });
  site.areDevicesResponding = false;
  site.saveConfig(configOptions);
  return site;
}

describe('the first report ever', () => {
  it('is the standing state', () => {
    const site = createSiteWithNewDimmer();
    site.reportLevel(70);
    site.sendCommand(10, { hold: 5 });
    site.reportLevel(10);
    expect(site.advanceTo('Mon 12:05').listWrittenLevels()).toEqual([10, 70]);
  });

  it('does not replace the current slot', () => {
    const site = createSiteWithNewDimmer({ schedules });
    site.reportLevel(0);
    expect(site.getStatus().cause.kind).toBe('schedule');
  });

  it('does not keep the device on if it only confirms the write of a run', () => {
    const site = createSiteWithNewDimmer({ rules: [createRule(HIGH_CO2, { durationMin: 10 })] });
    site.sendReading(SENSOR, 1200);
    site.reportLevel(100);
    expect(site.advanceTo('Mon 12:10').listWrittenLevels()).toEqual([100, 0]);
  });
});

it('a device that has never reported is switched off when its run ends', () => {
  const site = createSiteWithNewDimmer({ rules: [createRule(HIGH_CO2, { durationMin: 10 })] });
  site.sendReading(SENSOR, 1200);
  expect(site.advanceTo('Mon 12:10').listWrites().at(-1)).toEqual(createWrite('Mon 12:10', 0));
});

describe('the first report after a start', () => {
  it.each([
    { isAfterPowerLoss: true, expectedLevel: 0 },
    { isAfterPowerLoss: false, expectedLevel: 100 },
  ])(
    'of a light found on leaves level $expectedLevel if isAfterPowerLoss is $isAfterPowerLoss',
    ({ isAfterPowerLoss, expectedLevel }) => {
      const site = new TestSite();
      site.sendInput({ kind: 'start', isClockTrusted: true, isAfterPowerLoss });
      site.reportLevel(100);
      expect(site.getLevel()).toBe(expectedLevel);
    },
  );
});

describe('the first report after being unreachable', () => {
  it('puts a lamp that boots on back to off', () => {
    const site = new TestSite();
    site.markUnreachable(DIMMER);
    site.reportLevel(100);
    expect(site.getLevel()).toBe(0);
  });

  it('does not end a hold', () => {
    const site = new TestSite();
    site.sendCommand(40, { hold: 'untilReleased' });
    site.markUnreachable(DIMMER);
    site.advanceTo('Mon 01:00').reportLevel(0);
    expect(site.getLevel()).toBe(40);
  });

  it('leaves a light off that was switched off at the wall before the broker restarted', () => {
    const site = new TestSite({ rules: [createRule(MOTION)] });
    site.sendReadings(INPUT, [0, 1]);
    site.reportLevel(0);
    for (const unit of [DIMMER, INPUT]) site.markUnreachable(unit);
    site.advanceTo('Mon 00:01').reportLevel(0);
    site.sendReading(INPUT, 1);
    expect(site.listWrites()).toEqual([createWrite('Mon 00:00', 100)]);
  });
});

describe('no change at the device', () => {
  it.each([
    { name: 'intermediate levels', levels: [15, 35, 60] },
    { name: 'a remembered level before the written one', levels: [100, 60] },
    { name: 'a rounded level', levels: [59] },
    { name: 'a transition after an immediate confirmation', levels: [60, 20, 45, 60] },
  ])('results from $name', ({ levels }) => {
    const site = createSiteWithWriteInFlight();
    for (const level of levels) site.reportLevel(level);
    expect(site.advanceTo('Mon 09:00').getStatus().cause.kind).toBe('schedule');
    expect(site.listWrittenLevels()).toEqual([60]);
  });

  it('results from a drive that ramps for longer than the write timeout', () => {
    const site = createSiteWithWriteInFlight();
    site.advanceTo('Mon 08:00:08').reportLevel(20);
    site.advanceTo('Mon 08:00:16').reportLevel(40);
    site.advanceTo('Mon 08:00:24').reportLevel(60);
    expect(site.listEvents('deviceChanged')).toMatchObject([
      { level: 60, cause: { kind: 'schedule' } },
    ]);
    expect(site.listEvents('writeStatus')).toEqual([]);
  });

  it('results from a late echo of an earlier level', () => {
    const site = new TestSite();
    site.sendCommand(80);
    site.sendCommand(20, { hold: 30 });
    site.advanceTo('Mon 00:00:05').reportLevel(80);
    expect(site.advanceTo('Mon 00:01').getLevel()).toBe(20);
  });

  it('results from repeated echoes of an off and an on', () => {
    const site = new TestSite();
    site.sendCommand('off');
    site.sendCommand('on', { hold: 15 });
    for (const level of [0, 100]) site.reportLevel(level);
    expect(site.advanceTo('Mon 00:01').getStatus().cause.kind).toBe('hold');
  });

  it('results from a late echo of a superseded write', () => {
    const site = createSiteWithWriteInFlight();
    site.saveConfig({ schedules: [createSchedule([createSlot('Tue 08:00-18:00')])] });
    site.advanceTo('Mon 08:00:05').reportLevel(60);
    expect(site.listWrittenLevels()).toEqual([60, 0]);
  });

  it('results from a report of on without a level', () => {
    const site = new TestSite({ schedules }).advanceTo('Mon 09:00');
    const output = { state: 'on', level: null };
    expect(
      site.sendInput({ kind: 'deviceReport', channel: DIMMER.channel, output }).changes,
    ).toEqual([]);
  });
});

describe('a change at the device just after a write', () => {
  it('is accepted when it switches back to an earlier confirmed state', () => {
    const site = new TestSite();
    site.sendCommand('off');
    site.sendCommand('on');
    site.reportLevel(0);
    expect(site.advanceTo('Mon 00:01').getLevel()).toBe(0);
  });

  it('is accepted when the new level persists', () => {
    const site = new TestSite({ schedules }).advanceTo('Mon 08:00');
    site.reportLevel(25);
    expect(site.advanceTo('Mon 08:00:02').getStatus().cause.kind).toBe('atDevice');
    expect(site.listWrittenLevels()).toEqual([60]);
  });

  it('keeps its cause across a restart during the debounce', () => {
    const site = new TestSite({ schedules }).advanceTo('Mon 08:00');
    site.reportLevel(25);
    site.restart().advanceTo('Mon 08:01');
    expect(site.listEvents('deviceChanged').at(-1).cause).toEqual({ kind: 'atDevice' });
  });

  it('is not raised by a limit that starts during the debounce', () => {
    const limit = createRule(HIGH_POWER, { ...createAction(30), durationMin: 15, onlyLower: true });
    const site = new TestSite({ schedules, rules: [limit] }).advanceTo('Mon 08:00');
    site.reportLevel(10);
    site.sendReading(METER, 60);
    expect(site.advanceTo('Mon 08:01').getLevel()).toBe(10);
  });
});

describe('a failed write by a schedule', () => {
  const listFailingFlags = (site) => site.listEvents('writeStatus').map(({ failing }) => failing);

  it('is retried with a doubling delay after each 10 s timeout', () => {
    const site = createSiteWithWriteInFlight().advanceTo('Mon 08:01');
    const expectedTimes = ['Mon 08:00:00', 'Mon 08:00:12', 'Mon 08:00:26', 'Mon 08:00:44'];
    expect(site.listWrites()).toEqual(expectedTimes.map((time) => createWrite(time, 60)));
  });

  it('is still retried within 6 minutes after hours of failures', () => {
    const site = createSiteWithWriteInFlight().advanceTo('Mon 15:00');
    site.areDevicesResponding = true;
    expect(site.advanceTo('Mon 15:06').getLevel()).toBe(60);
  });

  it('is reported as failing until a retry succeeds', () => {
    const site = createSiteWithWriteInFlight().advanceTo('Mon 08:30');
    expect(listFailingFlags(site)).toEqual([true]);
    site.areDevicesResponding = true;
    expect(listFailingFlags(site.advanceTo('Mon 09:00'))).toEqual([true, false]);
  });

  it('is reported at once when the driver cannot send it', () => {
    const site = createSiteWithWriteInFlight();
    site.failWrite();
    expect(listFailingFlags(site)).toEqual([true]);
  });

  it('is abandoned when the slot ends', () => {
    const site = createSiteWithWriteInFlight().advanceTo('Mon 18:00');
    const writeCount = site.listWrites().length;
    expect(site.advanceTo('Tue 00:00').listWrites()).toHaveLength(writeCount);
    expect(listFailingFlags(site)).toEqual([true, false]);
  });

  it('is abandoned after a change at the device', () => {
    const site = createSiteWithWriteInFlight();
    site.advanceTo('Mon 08:00:11').reportLevel(25);
    expect(site.advanceTo('Mon 09:00').listWrittenLevels()).toEqual([60]);
  });

  it('is retried at once when the device becomes reachable', () => {
    const site = createSiteWithWriteInFlight();
    site.markUnreachable(DIMMER);
    site.advanceTo('Mon 09:00').reportLevel(0);
    expect(site.listWrites().at(-1)).toEqual(createWrite('Mon 09:00', 60));
  });
});
