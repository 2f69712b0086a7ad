import { describe, expect, it } from 'vitest';

import {
  createAction,
  createRule,
  DIMMER,
  HIGH_POWER,
  INPUT,
  METER,
  MOTION,
  RELAY,
} from './support/fixtures';
import { TestSite } from './support/TestSite';

/** Motion starts a 10-minute run at level 80 at Mon 00:00; the returned site is one minute later. */
function createSiteWithMotion({ repeatWhileTrue = false, initialLevel = 0 } = {}) {
  const action = { ...createAction(80), durationMin: 10, repeatWhileTrue };
  const site = new TestSite({
    rules: [createRule(MOTION, action, { deviceIds: [DIMMER.id, RELAY.id] })],
  });
  site.reportLevel(initialLevel);
  site.sendReadings(INPUT, [0, 1]);
  return site.advanceTo('Mon 00:01');
}

describe.each([
  { name: 'a plain command', setLevel: (site, level) => site.sendCommand(level) },
  { name: 'a change at the device', setLevel: (site, level) => site.reportLevel(level) },
])('$name', ({ setLevel }) => {
  it('ends a hold', () => {
    const site = new TestSite();
    site.sendCommand(80, { hold: 15 });
    setLevel(site.advanceTo('Mon 00:01'), 40);
    expect(site.advanceTo('Mon 01:00').getLevel()).toBe(40);
  });

  it('takes only that device out of a run', () => {
    const site = createSiteWithMotion();
    setLevel(site, 0);
    site.advanceTo('Mon 00:09');
    expect([site.getLevel(DIMMER), site.getLevel(RELAY)]).toEqual([0, 100]);
  });

  it('lasts until the rule fires again', () => {
    const site = createSiteWithMotion();
    setLevel(site, 0);
    site.advanceTo('Mon 00:05').sendReadings(INPUT, [0, 1]);
    expect(site.getLevel()).toBe(80);
  });

  it('lasts until the run renews', () => {
    const site = createSiteWithMotion({ repeatWhileTrue: true });
    setLevel(site, 0);
    expect(site.advanceTo('Mon 00:09').getLevel()).toBe(0);
    expect(site.advanceTo('Mon 00:10').getLevel()).toBe(80);
  });

  it('is not undone when the end of the cause extends the run', () => {
    const site = createSiteWithMotion({ repeatWhileTrue: true });
    setLevel(site, 0);
    site.advanceTo('Mon 00:05').sendReading(INPUT, 0);
    expect(site.advanceTo('Mon 00:12').getLevel()).toBe(0);
  });

  it('lets a dimmed motion light still go off', () => {
    const site = createSiteWithMotion();
    setLevel(site, 40);
    expect(site.advanceTo('Mon 00:09').getLevel()).toBe(40);
    expect(site.advanceTo('Mon 00:10').getLevel()).toBe(0);
  });

  it('keeps the dimmed level through renewals', () => {
    const site = createSiteWithMotion({ repeatWhileTrue: true });
    setLevel(site, 40);
    expect(site.advanceTo('Mon 00:35').getLevel()).toBe(40);
  });

  it('does not keep the dimmed level for the next run', () => {
    const site = createSiteWithMotion();
    setLevel(site, 40);
    site.advanceTo('Mon 00:30').sendReadings(INPUT, [0, 1]);
    expect(site.getLevel()).toBe(80);
  });

  it('outlasts a run that did not switch the device on', () => {
    const site = createSiteWithMotion({ initialLevel: 20 });
    setLevel(site, 40);
    expect(site.advanceTo('Mon 01:00').getLevel()).toBe(40);
  });

  it('overrules a limit', () => {
    const action = { ...createAction(30), durationMin: 15, onlyLower: true };
    const site = new TestSite({ rules: [createRule(HIGH_POWER, action)] });
    site.reportLevel(80);
    site.sendReading(METER, 60);
    setLevel(site.advanceTo('Mon 00:01'), 70);
    expect(site.advanceTo('Mon 00:05').getLevel()).toBe(70);
  });
});

it('keeps a motion light on after a plain on command', () => {
  const site = createSiteWithMotion();
  site.sendCommand('on');
  expect(site.advanceTo('Mon 01:00').getLevel()).toBe(80);
});
