import { describe, expect, it } from 'vitest';

import {
  createAction,
  createRule,
  formatTimestamp,
  HIGH_CO2,
  INPUT,
  MOTION,
  RELAY,
  SENSOR,
} from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

const TEN_MINUTES = { durationMin: 10 };
const KEEP_GOING = { durationMin: 10, repeatWhileTrue: true };

/** The rule fires at Mon 00:00. */
function createSiteWithRun(action) {
  const site = new TestSite({ rules: [createRule(HIGH_CO2, action)] });
  site.sendReading(SENSOR, 1200);
  return site;
}

describe('a run', () => {
  it('ends after its duration even if the cause is still active', () => {
    const site = createSiteWithRun(TEN_MINUTES).advanceTo('Mon 01:00');
    expect(site.listWrites()).toEqual([createWrite('Mon 00:00', 100), createWrite('Mon 00:10', 0)]);
  });

  it('restarts its duration when the rule fires again', () => {
    const site = createSiteWithRun(TEN_MINUTES);
    site.advanceTo('Mon 00:07').sendReadings(SENSOR, [600, 1200]);
    expect(site.advanceTo('Mon 01:00').listWrites()).toEqual([
      createWrite('Mon 00:00', 100),
      createWrite('Mon 00:17', 0),
    ]);
  });

  it('is reported when it starts and when it ends', () => {
    const site = createSiteWithRun(TEN_MINUTES).advanceTo('Mon 01:00');
    expect(site.listEvents('runStatus')).toMatchObject([
      { until: formatTimestamp('Mon 00:10') },
      { until: null },
    ]);
  });

  it('has no gap when a timer fires at its end', () => {
    const timer = { kind: 'timer', mode: 'interval', threshold: 10 };
    const site = new TestSite({ rules: [createRule(timer, TEN_MINUTES)] });
    expect(site.advanceTo('Mon 02:00').listWrittenLevels()).toEqual([100]);
  });
});

describe('keep going while it lasts', () => {
  it('is on from minute 39 to 67 for motion from minute 39 to 57', () => {
    const site = new TestSite({ rules: [createRule(MOTION, KEEP_GOING)] });
    site.sendReading(INPUT, 0);
    site.advanceTo('Mon 00:39').sendReading(INPUT, 1);
    site.advanceTo('Mon 00:57').sendReading(INPUT, 0);
    expect(site.advanceTo('Mon 03:00').listWrites()).toEqual([
      createWrite('Mon 00:39', 100),
      createWrite('Mon 01:07', 0),
    ]);
  });

  it('continues while the value is within the dead band', () => {
    const site = createSiteWithRun(KEEP_GOING);
    site.sendReading(SENSOR, 980);
    expect(site.advanceTo('Mon 01:00').getLevel()).toBe(100);
  });

  it('renews once for each duration, however many readings arrive', () => {
    const site = createSiteWithRun(KEEP_GOING);
    site.advanceTo('Mon 00:13').sendReadings(SENSOR, [1300, 1400]);
    const untilTimes = site
      .advanceTo('Mon 00:25')
      .listEvents('runStatus')
      .map(({ until }) => until);
    expect(untilTimes).toEqual(['Mon 00:10', 'Mon 00:20', 'Mon 00:30'].map(formatTimestamp));
  });

  it('does not count a renewal as a firing', () => {
    expect(createSiteWithRun(KEEP_GOING).advanceTo('Mon 01:00').listFiringTimes()).toHaveLength(1);
  });

  it('ends one duration after the source has been silent for 65 minutes', () => {
    const site = createSiteWithRun(KEEP_GOING).advanceTo('Mon 05:00');
    expect(site.listWrites().at(-1)).toEqual(createWrite('Mon 01:15', 0));
  });

  it('ends one duration after the source is reported unreachable', () => {
    const site = createSiteWithRun(KEEP_GOING);
    site.advanceTo('Mon 00:14').markUnreachable(SENSOR);
    expect(site.advanceTo('Mon 05:00').listWrites().at(-1)).toEqual(createWrite('Mon 00:24', 0));
  });

  it('resumes without firing when the source returns and the cause is still active', () => {
    const site = createSiteWithRun(KEEP_GOING);
    site.advanceTo('Mon 05:00').sendReading(SENSOR, 1400);
    expect(site.getLevel()).toBe(100);
    expect(site.listFiringTimes()).toHaveLength(1);
  });

  it('ends one duration after the active hours end', () => {
    const site = new TestSite({
      rules: [createRule(HIGH_CO2, KEEP_GOING, { activeHours: 'open' })],
    });
    site.advanceTo('Mon 17:45').sendReading(SENSOR, 1200);
    expect(site.advanceTo('Mon 20:00').listWrites().at(-1)).toEqual(createWrite('Mon 18:10', 0));
  });

  it('starts no run for an input whose first value ever is off', () => {
    const site = new TestSite({ rules: [createRule({ ...MOTION, threshold: 0 }, KEEP_GOING)] });
    site.sendReading(INPUT, 0);
    expect(site.advanceTo('Mon 00:30').listWrites()).toEqual([]);
  });
});

describe('saving a rule during its run', () => {
  it.each([
    { change: 'it is disabled or deleted', rules: [] },
    {
      change: 'its event changes',
      rules: [createRule({ ...HIGH_CO2, threshold: 1500 }, KEEP_GOING)],
    },
    { change: 'its duration is removed', rules: [createRule(HIGH_CO2)] },
    {
      change: 'the device is no longer a target',
      rules: [createRule(HIGH_CO2, KEEP_GOING, { deviceIds: [RELAY.id] })],
    },
  ])('ends the run when $change', ({ rules }) => {
    const site = createSiteWithRun(KEEP_GOING);
    site.saveConfig({ rules });
    expect(site.getLevel()).toBe(0);
  });

  it('reports the end of the run of a deleted rule', () => {
    const site = createSiteWithRun(KEEP_GOING);
    site.saveConfig({ rules: [] });
    expect(site.listEvents('runStatus').at(-1).until).toBeNull();
  });

  it('keeps the run when the rule is renamed', () => {
    const site = createSiteWithRun(TEN_MINUTES);
    site.saveConfig({ rules: [createRule(HIGH_CO2, TEN_MINUTES, { name: 'Fresh air' })] });
    expect(site.getStatus()).toMatchObject({
      cause: { name: 'Fresh air' },
      until: formatTimestamp('Mon 00:10'),
    });
  });

  it('applies a new level at once', () => {
    const site = createSiteWithRun(TEN_MINUTES);
    site.saveConfig({ rules: [createRule(HIGH_CO2, { ...TEN_MINUTES, ...createAction(45) })] });
    expect(site.getLevel()).toBe(45);
  });

  it('applies a shorter duration from the time of saving', () => {
    const site = createSiteWithRun({ durationMin: 600 });
    site.advanceTo('Mon 01:00').saveConfig({ rules: [createRule(HIGH_CO2, TEN_MINUTES)] });
    expect(site.advanceTo('Mon 12:00').listWrites().at(-1)).toEqual(createWrite('Mon 01:10', 0));
  });
});
