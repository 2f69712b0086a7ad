import { describe, expect, it } from 'vitest';

import {
  createRule,
  createSchedule,
  createSlot,
  DIMMER,
  INPUT,
  MOTION,
  RELAY,
  UNITS,
} from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

/** Saves `device` with another type, and has it report its present level. */
function changeType(site, device, type, configOptions = {}) {
  const changedDevice = { ...device, type };
  const units = UNITS.map((unit) => (unit === device ? changedDevice : unit));
  site.saveConfig({ ...configOptions, units });
  site.reportLevel(site.getLevel(device), changedDevice);
}

describe.each([
  { device: DIMMER, type: 'light' },
  { device: RELAY, type: 'motor' },
])('a $device.type that is changed to a $type', ({ device, type }) => {
  const targets = { deviceIds: [device.id] };
  const schedules = [createSchedule([createSlot('Mon 08:00-18:00')], targets)];
  const rules = [createRule(MOTION, { durationMin: 10 }, targets)];

  it.each([
    ['a hold', 'untilReleased'],
    ['a plain command', undefined],
  ])('stays off during a slot after %s', (_description, hold) => {
    const site = new TestSite({ schedules });
    site.advanceTo('Mon 09:00').sendCommand('off', { device, hold });
    site.writes = [];
    changeType(site, device, type, { schedules });
    expect(site.advanceTo('Mon 10:00').listWrittenLevels(device)).not.toContain(100);
  });

  it('goes off when its run ends', () => {
    const site = new TestSite({ rules });
    site.sendReading(INPUT, 1);
    changeType(site.advanceTo('Mon 00:05'), device, type, { rules });
    expect(site.advanceTo('Mon 01:00').listWrites(device).at(-1)).toEqual(
      createWrite('Mon 00:10', 0),
    );
  });

  it('stays on until its hold ends', () => {
    const site = new TestSite();
    site.sendCommand('on', { device, hold: 30 });
    changeType(site.advanceTo('Mon 00:05'), device, type);
    expect(site.advanceTo('Mon 01:00').listWrites(device).at(-1)).toEqual(
      createWrite('Mon 00:30', 0),
    );
  });

  it('gets no further write after a plain command for a level', () => {
    const site = new TestSite();
    site.sendCommand(40, { device });
    site.advanceTo('Mon 00:05').reportLevel(40, device);
    changeType(site, device, type);
    expect(site.advanceTo('Mon 01:00').listWrites(device)).toHaveLength(1);
  });
});
