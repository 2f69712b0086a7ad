import { describe, expect, it } from 'vitest';

import {
  createClosedDays,
  createRule,
  HIGH_CO2,
  HIGH_POWER,
  INPUT,
  METER,
  MOTION,
  parseTime,
  RULE_ID,
  SENSOR,
} from './support/fixtures';
import { TestSite } from './support/TestSite';

function createSite(event, ruleOverrides = {}, location = {}) {
  return new TestSite({ rules: [createRule(event, {}, ruleOverrides)], location });
}

function countFirings(event, source, values, metric?) {
  const site = createSite(event);
  site.sendReadings(source, values, metric);
  return site.listFiringTimes().length;
}

describe('a limit rule', () => {
  it('fires for > 1000 when the first reading ever is 1200', () => {
    const site = createSite(HIGH_CO2);
    site.sendReading(SENSOR, 1200);
    expect(site.listEvents('ruleFired')).toMatchObject([
      { ruleId: RULE_ID, reading: { metric: 'co2', value: 1200 } },
    ]);
  });

  it('does not fire at exactly the limit', () => {
    expect(countFirings(HIGH_CO2, SENSOR, [1000])).toBe(0);
  });

  it('ignores other metrics of its source', () => {
    expect(countFirings(HIGH_CO2, SENSOR, [1200], 'tvoc')).toBe(0);
  });

  it('watches kW for a meter event', () => {
    expect(countFirings(HIGH_POWER, METER, [51], 'kW')).toBe(1);
  });

  it('fires twice for > 1000 on 990, 1010, 995, 1005, 890, 1010', () => {
    expect(countFirings(HIGH_CO2, SENSOR, [990, 1010, 995, 1005, 890, 1010])).toBe(2);
  });

  it('fires once for < 10 on 12, 5, no data, restart, 5', () => {
    const site = createSite({ ...HIGH_POWER, comparator: 'lt', threshold: 10 });
    site.sendReadings(METER, [12, 5]);
    site.advanceTo('Mon 03:00').markUnreachable(METER);
    site.restart('Mon 04:00').sendReading(METER, 5);
    expect(site.listFiringTimes()).toHaveLength(1);
  });

  describe.each([
    { metric: 'co2', threshold: 1000, inside: 951, outside: 949 },
    { metric: 'temp', threshold: 26, inside: 25.6, outside: 25.4 },
    { metric: 'rh', threshold: 40, inside: 37.1, outside: 36.9 },
    { metric: 'co2', threshold: 1000, deadBand: 200, inside: 801, outside: 799 },
  ])('for $metric > $threshold with deadBand $deadBand', ({ inside, outside, ...fields }) => {
    const event = { ...HIGH_CO2, ...fields };
    const high = fields.threshold + 1;

    it(`is not armed again by ${inside}`, () => {
      expect(countFirings(event, SENSOR, [high, inside, high], fields.metric)).toBe(1);
    });

    it(`is armed again by ${outside}`, () => {
      expect(countFirings(event, SENSOR, [high, outside, high], fields.metric)).toBe(2);
    });
  });

  it('has a dead band above a negative lower limit', () => {
    const exportEvent = { ...HIGH_POWER, comparator: 'lt', threshold: -20 };
    expect(countFirings(exportEvent, METER, [-21, -19.5, -21, -18, -21])).toBe(2);
  });

  it('is armed again by 0 for > 0', () => {
    expect(countFirings({ ...HIGH_POWER, threshold: 0 }, METER, [1, 0, 1])).toBe(2);
  });
});

describe('a delay', () => {
  function createSitePastLimit() {
    const site = createSite({ ...HIGH_CO2, delayMin: 10 });
    site.sendReading(SENSOR, 1200);
    return site;
  }

  it('fires once the limit has been passed for that long', () => {
    const site = createSitePastLimit();
    site.advanceTo('Mon 00:06').sendReading(SENSOR, 1300);
    expect(site.advanceTo('Mon 01:00').listFiringTimes()).toEqual([parseTime('Mon 00:10')]);
  });

  it('starts again after a reading within the limit', () => {
    const site = createSitePastLimit();
    site.advanceTo('Mon 00:06').sendReadings(SENSOR, [990, 1200]);
    expect(site.advanceTo('Mon 01:00').listFiringTimes()).toEqual([parseTime('Mon 00:16')]);
  });

  it('is cancelled when the source becomes unreachable', () => {
    const site = createSitePastLimit();
    site.advanceTo('Mon 00:06').markUnreachable(SENSOR);
    expect(site.advanceTo('Mon 01:00').listFiringTimes()).toEqual([]);
  });
});

describe('an input rule', () => {
  it('fires on each change to on, and never on a repeated value', () => {
    expect(countFirings(MOTION, INPUT, [0, 1, 1, 0, 0, 1])).toBe(2);
  });

  it('fires on a change to off when its threshold is 0', () => {
    expect(countFirings({ ...MOTION, threshold: 0 }, INPUT, [1, 0, 0, 1])).toBe(1);
  });

  it('fires when the first value ever is on', () => {
    expect(countFirings(MOTION, INPUT, [1, 1])).toBe(1);
  });

  it('does not fire when the first value ever is off', () => {
    expect(countFirings({ ...MOTION, threshold: 0 }, INPUT, [0, 0])).toBe(0);
  });

  it('does not fire when it is saved while the input is on', () => {
    const site = new TestSite();
    site.sendReading(INPUT, 1);
    site.saveConfig({ rules: [createRule(MOTION)] });
    site.sendReading(INPUT, 1);
    expect(site.listFiringTimes()).toEqual([]);
  });

  it('does not fire on a value repeated after a restart', () => {
    const site = createSite(MOTION);
    site.sendReadings(INPUT, [0, 1]);
    site.restart('Mon 05:00').sendReading(INPUT, 1);
    expect(site.listFiringTimes()).toHaveLength(1);
  });

  it('fires on the first change after it is saved', () => {
    const site = new TestSite();
    site.sendReading(INPUT, 0);
    site.saveConfig({ rules: [createRule(MOTION)] });
    site.sendReading(INPUT, 1);
    expect(site.listFiringTimes()).toHaveLength(1);
  });
});

describe('active hours', () => {
  it('fires at opening when the cause of an open-hours rule is already active', () => {
    const site = createSite(HIGH_CO2, { activeHours: 'open' });
    site.advanceTo('Mon 07:30').sendReading(SENSOR, 1200);
    expect(site.advanceTo('Mon 09:00').listFiringTimes()).toEqual([parseTime('Mon 08:00')]);
  });

  it('fires at closing when the input of a closed-hours rule is already on', () => {
    const site = createSite(MOTION, { activeHours: 'closed' });
    site.advanceTo('Mon 17:30').sendReadings(INPUT, [0, 1]);
    expect(site.advanceTo('Mon 19:00').listFiringTimes()).toEqual([parseTime('Mon 18:00')]);
  });

  it('does not fire at opening when the cause has ended', () => {
    const site = createSite(HIGH_CO2, { activeHours: 'open' });
    site.advanceTo('Mon 07:30').sendReadings(SENSOR, [1200, 600]);
    expect(site.advanceTo('Mon 09:00').listFiringTimes()).toEqual([]);
  });

  it('waits for a reading when the source is silent at opening', () => {
    const site = createSite(HIGH_CO2, { activeHours: 'open' });
    site.sendReading(SENSOR, 1200);
    site.advanceTo('Mon 09:00').sendReading(SENSOR, 1200);
    expect(site.listFiringTimes()).toEqual([parseTime('Mon 09:00')]);
  });

  it('fires again at the next opening when the cause has lasted all night', () => {
    const site = createSite(HIGH_CO2, { activeHours: 'open' });
    site.advanceTo('Mon 17:00').sendReading(SENSOR, 1200);
    site.advanceTo('Tue 07:30').sendReading(SENSOR, 1200);
    expect(site.advanceTo('Tue 09:00').listFiringTimes()).toEqual(
      ['Mon 17:00', 'Tue 08:00'].map(parseTime),
    );
  });

  it('does not fire on a first value of off during the hours', () => {
    const site = createSite({ ...MOTION, threshold: 0 }, { activeHours: 'open' });
    site.advanceTo('Mon 12:00').sendReading(INPUT, 0);
    expect(site.listFiringTimes()).toEqual([]);
  });

  it('counts a closed day as closed hours', () => {
    const site = createSite(
      HIGH_CO2,
      { activeHours: 'open' },
      { closedDays: createClosedDays('Mon') },
    );
    site.advanceTo('Mon 12:00').sendReading(SENSOR, 1200);
    expect(site.listFiringTimes()).toEqual([]);
  });
});
