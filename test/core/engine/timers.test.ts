import { WEEKDAYS } from '@watthall/core/time/calendar';
import { MINUTE_MS } from '@watthall/core/time/durations';
import { describe, expect, it } from 'vitest';

import { createClosedDays, createRule, parseTime } from './support/fixtures';
import { TestSite } from './support/TestSite';

const BERLIN = { timeZone: 'Europe/Berlin', lat: 52.52, lng: 13.405 };
const TROMSO = { timeZone: 'Europe/Oslo', lat: 69.65, lng: 18.96 };
const BERLIN_25_HOUR_DAY = { location: BERLIN, from: '2025-10-25T21:59Z', to: '2025-10-26T22:59Z' };

function listFiringTimes(
  timer,
  { from = 'Mon 00:00', to = 'Mon 23:59', location, activeHours = 'always' } = {},
) {
  const rules = [createRule({ kind: 'timer', ...timer }, {}, { activeHours })];
  return new TestSite({ rules, location, startAt: from }).advanceTo(to).listFiringTimes();
}

describe('a time of day', () => {
  it('fires on the chosen weekdays', () => {
    expect(listFiringTimes({ threshold: 450, weekdays: [2, 4] }, { to: 'Sat 23:00' })).toEqual(
      ['Tue 07:30', 'Thu 07:30'].map(parseTime),
    );
  });

  it('fires once, at 00:00Z, for 02:00 in Berlin on 2025-10-26', () => {
    expect(listFiringTimes({ threshold: 120 }, BERLIN_25_HOUR_DAY)).toEqual([
      parseTime('2025-10-26T00:00Z'),
    ]);
  });

  it('fires at the first minute after the gap for a skipped time', () => {
    const options = { location: BERLIN, from: '2025-03-29T12:00Z', to: '2025-03-30T12:00Z' };
    expect(listFiringTimes({ threshold: 150 }, options)).toEqual([parseTime('2025-03-30T01:00Z')]);
  });
});

describe('an interval', () => {
  it('counts from midnight', () => {
    const options = { from: 'Mon 00:50', to: 'Mon 02:30' };
    expect(listFiringTimes({ mode: 'interval', threshold: 45 }, options)).toEqual(
      ['Mon 01:30', 'Mon 02:15'].map(parseTime),
    );
  });

  it('fires only within the active hours', () => {
    expect(listFiringTimes({ mode: 'interval', threshold: 240 }, { activeHours: 'open' })).toEqual(
      ['Mon 08:00', 'Mon 12:00', 'Mon 16:00'].map(parseTime),
    );
  });

  it('of 30 minutes continues through the repeated hour', () => {
    expect(listFiringTimes({ mode: 'interval', threshold: 30 }, BERLIN_25_HOUR_DAY)).toHaveLength(
      50,
    );
  });

  it('of 24 hours fires once on a day of 25 hours', () => {
    expect(listFiringTimes({ mode: 'interval', threshold: 1440 }, BERLIN_25_HOUR_DAY)).toHaveLength(
      1,
    );
  });
});

describe('sunrise and sunset', () => {
  // On 21 June in Berlin the sun rises at 04:43 and sets at 21:33.
  it.each([
    { mode: 'sunrise', threshold: 0, expected: '2025-06-21T04:43+02:00' },
    { mode: 'sunset', threshold: -30, expected: '2025-06-21T21:03+02:00' },
    { mode: 'sunset', threshold: 180, expected: '2025-06-22T00:33+02:00' },
  ])('fires $threshold minutes from the $mode of the chosen weekday', ({ expected, ...timer }) => {
    const options = { location: BERLIN, from: '2025-06-19T00:00Z', to: '2025-06-24T00:00Z' };
    const [firedAt] = listFiringTimes({ ...timer, weekdays: [6] }, options);
    expect(Math.abs(firedAt - parseTime(expected))).toBeLessThanOrEqual(MINUTE_MS);
  });

  it('uses the local date in a zone that is 14 hours ahead of UTC', () => {
    const location = { timeZone: 'Pacific/Kiritimati', lat: 1.87, lng: -157.4 };
    const monday = { location, from: '2025-01-06T00:00+14:00', to: '2025-01-06T12:00+14:00' };
    expect(listFiringTimes({ mode: 'sunrise', threshold: 0, weekdays: [1] }, monday)).toHaveLength(
      1,
    );
  });

  it('does not fire in polar day', () => {
    const options = { location: TROMSO, from: '2025-06-01T00:00Z', to: '2025-07-15T00:00Z' };
    expect(listFiringTimes({ mode: 'sunset', threshold: 0 }, options)).toEqual([]);
  });

  it('fires again when polar night ends in mid-January', () => {
    const options = { location: TROMSO, from: '2024-12-01T00:00Z', to: '2025-01-20T00:00Z' };
    const [firedAt] = listFiringTimes({ mode: 'sunrise', threshold: 0 }, options);
    expect(new Date(firedAt).toISOString()).toMatch(/^2025-01-1[456]/);
  });
});

describe('opening and closing', () => {
  it('fires before opening', () => {
    expect(listFiringTimes({ mode: 'opening', threshold: -30 })).toEqual([parseTime('Mon 07:30')]);
  });

  it('fires after closing, except on closed days and weekends', () => {
    const options = { location: { closedDays: createClosedDays('Tue', 'Thu') }, to: 'Sat 23:00' };
    expect(listFiringTimes({ mode: 'closing', threshold: 15 }, options)).toEqual(
      ['Mon 18:15', 'Fri 18:15'].map(parseTime),
    );
  });

  it('assigns a closing after midnight to the weekday that opened', () => {
    const hours = [{ weekday: 5, open: '18:00', close: '02:00', closed: false }];
    const options = { location: { hours }, to: 'Sat 23:00' };
    expect(listFiringTimes({ mode: 'closing', threshold: 0, weekdays: [5] }, options)).toEqual([
      parseTime('Sat 02:00'),
    ]);
  });

  it.each(['opening', 'closing'])('has no %s at a location that never closes', (mode) => {
    const hours = WEEKDAYS.map((weekday) => ({
      weekday,
      open: '00:00',
      close: '24:00',
      closed: false,
    }));
    expect(
      listFiringTimes({ mode, threshold: 0 }, { location: { hours }, to: 'Sat 23:00' }),
    ).toEqual([]);
  });

  it('follows a change of the hours of operation', () => {
    const rules = [createRule({ kind: 'timer', mode: 'closing', threshold: 0 })];
    const site = new TestSite({ rules });
    const hours = [{ weekday: 1, open: '08:00', close: '13:00', closed: false }];
    site.saveConfig({ rules, location: { hours } });
    expect(site.advanceTo('Tue 00:00').listFiringTimes()).toEqual([parseTime('Mon 13:00')]);
  });
});
