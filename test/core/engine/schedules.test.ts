import { describe, expect, it } from 'vitest';

import { createClosedDays, createId, createSchedule, createSlot, RELAY } from './support/fixtures';
import { createWrite, TestSite } from './support/TestSite';

const OVERNIGHT_SLOTS = [createSlot('Fri 22:00-24:00', 60), createSlot('Sat 00:00-06:00', 60)];

function createSite(slots, options = {}) {
  return new TestSite({ schedules: [createSchedule(slots)], ...options });
}

function createAllDaySlots(weekdayNames) {
  return weekdayNames.map((name) => createSlot(`${name} 00:00-24:00`));
}

describe('edges', () => {
  it('applies the action at the start of a slot and switches off at its end', () => {
    const site = createSite([createSlot('Mon 08:00-18:00', 60)]).advanceTo('Sat 00:00');
    expect(site.listWrites()).toEqual([createWrite('Mon 08:00', 60), createWrite('Mon 18:00', 0)]);
  });

  it('repeats every week', () => {
    const site = createSite([createSlot('Mon 08:00-18:00', 60)]).advanceTo('2025-01-21T00:00Z');
    expect(site.listWrittenLevels()).toEqual([60, 0, 60, 0, 60, 0]);
  });

  it('takes weekday 0 as Sunday and 24:00 as the end of the day', () => {
    const site = createSite([{ weekday: 0, start: '20:00', end: '24:00', action: 'on' }]);
    expect(site.advanceTo('2025-01-14T00:00Z').listWrites()).toEqual([
      createWrite('2025-01-12T20:00Z', 100),
      createWrite('2025-01-13T00:00Z', 0),
    ]);
  });

  it('makes no off edge where a slot of another schedule starts', () => {
    const schedules = [
      createSchedule([createSlot('Mon 18:00-20:00', 25)]),
      createSchedule([createSlot('Mon 08:00-18:00', 60)], { id: createId(101) }),
    ];
    const site = new TestSite({ schedules }).advanceTo('Tue 00:00');
    expect(site.listWrittenLevels()).toEqual([60, 25, 0]);
  });

  it('switches nothing on at the end of an off slot', () => {
    const site = createSite([createSlot('Mon 08:00-09:00', 'off')]);
    site.reportLevel(70);
    expect(site.advanceTo('Tue 00:00').listWrites()).toEqual([createWrite('Mon 08:00', 0)]);
  });

  it('treats a slot with level 0 as an off slot', () => {
    const site = createSite([createSlot('Mon 08:00-09:00', 0)]);
    site.advanceTo('Mon 08:30').reportLevel(70);
    expect(site.advanceTo('Tue 00:00').getLevel()).toBe(70);
  });

  it('switches a relay on for a slot with a level', () => {
    const schedule = createSchedule([createSlot('Mon 08:00-18:00', 40)], { deviceIds: [RELAY.id] });
    const site = new TestSite({ schedules: [schedule] }).advanceTo('Mon 08:00');
    expect(site.listEvents('deviceChanged')).toMatchObject([{ state: 'on', level: null }]);
  });

  it('writes twice for a slot from Fri 22:00 to Sat 06:00, and not at midnight', () => {
    const site = createSite(OVERNIGHT_SLOTS);
    site.advanceTo('Fri 23:00').reportLevel(20);
    expect(site.advanceTo('Sat 12:00').listWrites()).toEqual([
      createWrite('Fri 22:00', 60),
      createWrite('Sat 06:00', 0),
    ]);
  });

  it('keeps a level set manually at 23:00 across the midnight split', () => {
    const site = createSite(OVERNIGHT_SLOTS);
    site.advanceTo('Fri 23:00').reportLevel(20);
    expect(site.advanceTo('Sat 00:01').getLevel()).toBe(20);
  });

  it('keeps a manual change across touching slots with the same action', () => {
    const site = createSite([createSlot('Mon 08:00-12:00'), createSlot('Mon 12:00-18:00')]);
    site.advanceTo('Mon 11:00').reportLevel(0);
    expect(site.advanceTo('Mon 13:00').getLevel()).toBe(0);
  });
});

describe('daylight saving time', () => {
  const newYorkSpring = {
    location: { timeZone: 'America/New_York' },
    startAt: '2025-03-08T12:00Z',
  };

  it('ends a slot at 07:00Z when New York skips its end time, 02:00 on 2025-03-09', () => {
    const site = createSite([createSlot('Sun 00:00-02:00')], newYorkSpring);
    expect(site.advanceTo('2025-03-10T00:00Z').listWrites()).toEqual([
      createWrite('2025-03-09T05:00Z', 100),
      createWrite('2025-03-09T07:00Z', 0),
    ]);
  });

  it('starts a slot at the first minute after the gap', () => {
    const site = createSite([createSlot('Sun 02:30-05:00')], newYorkSpring);
    expect(site.advanceTo('2025-03-09T08:00Z').listWrites()).toEqual([
      createWrite('2025-03-09T07:00Z', 100),
    ]);
  });

  it('leaves nothing on for a slot that lies within the gap', () => {
    const site = createSite([createSlot('Sun 02:10-02:40')], newYorkSpring);
    expect(site.advanceTo('2025-03-10T00:00Z').listWrites()).toEqual([]);
  });

  it('runs a slot in the repeated hour only the first time', () => {
    const site = createSite([createSlot('Sun 02:10-02:40')], {
      location: { timeZone: 'Europe/Berlin' },
      startAt: '2025-10-25T12:00Z',
    });
    expect(site.advanceTo('2025-10-27T00:00Z').listWrites()).toEqual([
      createWrite('2025-10-26T00:10Z', 100),
      createWrite('2025-10-26T00:40Z', 0),
    ]);
  });
});

describe('closed days', () => {
  function createClosedSite(slots, ...weekdayNames) {
    return createSite(slots, { location: { closedDays: createClosedDays(...weekdayNames) } });
  }

  it('starts nothing', () => {
    const site = createClosedSite([createSlot('Tue 08:00-18:00')], 'Tue');
    expect(site.advanceTo('Wed 00:00').listWrites()).toEqual([]);
  });

  it('starts a schedule that is set to run on them', () => {
    const site = new TestSite({
      schedules: [createSchedule([createSlot('Tue 08:00-18:00')], { runsOnClosedDays: true })],
      location: { closedDays: createClosedDays('Tue') },
    });
    expect(site.advanceTo('Tue 08:00').getLevel()).toBe(100);
  });

  it('keeps the off edge at the end of a skipped slot', () => {
    const site = createClosedSite([createSlot('Tue 08:00-18:00')], 'Tue');
    site.advanceTo('Tue 10:00').reportLevel(70);
    expect(site.advanceTo('Wed 00:00').listWrites()).toEqual([createWrite('Tue 18:00', 0)]);
  });

  it('keeps the start of an off slot', () => {
    const site = createClosedSite([createSlot('Tue 20:00-21:00', 'off')], 'Tue');
    site.reportLevel(70);
    expect(site.advanceTo('Wed 00:00').listWrites()).toEqual([createWrite('Tue 20:00', 0)]);
  });

  it('runs an overnight slot that began the evening before to its end', () => {
    const site = createClosedSite(OVERNIGHT_SLOTS, 'Sat').advanceTo('Sat 12:00');
    expect(site.listWrites()).toEqual([createWrite('Fri 22:00', 60), createWrite('Sat 06:00', 0)]);
  });

  it('skips both halves of an overnight slot that would begin on one', () => {
    const site = createClosedSite(OVERNIGHT_SLOTS, 'Fri').advanceTo('Sat 12:00');
    expect(site.listWrites()).toEqual([]);
  });

  it('switches off at midnight when the following slot has another action', () => {
    const slots = [createSlot('Mon 22:00-24:00', 80), createSlot('Tue 00:00-06:00', 20)];
    const site = createClosedSite(slots, 'Tue').advanceTo('Wed 00:00');
    expect(site.listWrites()).toEqual([createWrite('Mon 22:00', 80), createWrite('Tue 00:00', 0)]);
  });

  it('starts consecutive all-day slots on the first day that is not closed', () => {
    const site = createClosedSite(createAllDaySlots(['Tue', 'Wed', 'Thu', 'Fri']), 'Tue', 'Wed');
    expect(site.advanceTo('Sat 12:00').listWrites()).toEqual([
      createWrite('Thu 00:00', 100),
      createWrite('Sat 00:00', 0),
    ]);
  });

  it('keeps a schedule that covers the whole week on through a month of them', () => {
    const slots = createAllDaySlots(['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']);
    const closedDays = [{ name: 'Refit', from: '2025-01-08', to: '2025-02-08' }];
    const site = createSite(slots, { location: { closedDays } });
    site.advanceTo('2025-01-30T12:00Z').restart().advanceTo('2025-02-20T00:00Z');
    expect(site.listWrittenLevels()).toEqual([100]);
  });
});
