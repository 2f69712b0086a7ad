import {
  getOpenIntervals,
  getOpenIntervalsOfDay,
  isOpenAt,
} from '@watthall/core/locations/openHours';
import { describe, expect, it } from 'vitest';

import { createClosedDays, getDate, LOCATION, parseTime } from '../engine/support/fixtures';

const FRIDAY_NIGHT = { weekday: 5, open: '18:00', close: '02:00', closed: false };

function createInterval(start, end) {
  return { start: parseTime(start), end: parseTime(end) };
}

describe('getOpenIntervalsOfDay', () => {
  it("uses the location's wall clock", () => {
    const calendar = { ...LOCATION, timeZone: 'Asia/Kolkata' };
    expect(getOpenIntervalsOfDay(calendar, getDate('Mon'))).toEqual([
      createInterval('Mon 02:30', 'Mon 12:30'),
    ]);
  });

  it.each([
    { name: 'a closed weekday', overrides: { hours: [{ ...FRIDAY_NIGHT, closed: true }] } },
    { name: 'a weekday that is left out', overrides: { hours: [] } },
    { name: 'a closed day', overrides: { closedDays: createClosedDays('Thu', 'Fri') } },
  ])('is empty on $name', ({ overrides }) => {
    expect(getOpenIntervalsOfDay({ ...LOCATION, ...overrides }, getDate('Fri'))).toEqual([]);
  });

  it('covers all 25 hours of the day on which the clocks go back', () => {
    const hours = [{ weekday: 0, open: '00:00', close: '24:00', closed: false }];
    const calendar = { ...LOCATION, timeZone: 'Europe/Berlin', hours };
    expect(getOpenIntervalsOfDay(calendar, '2025-10-26')).toEqual([
      createInterval('2025-10-25T22:00Z', '2025-10-26T23:00Z'),
    ]);
  });
});

describe('getOpenIntervals', () => {
  function listWeekendIntervals(overrides) {
    const calendar = { ...LOCATION, hours: [FRIDAY_NIGHT], ...overrides };
    return getOpenIntervals(calendar, createInterval('Fri 00:00', 'Sat 23:00'));
  }

  it('clips the intervals to the range', () => {
    expect(getOpenIntervals(LOCATION, createInterval('Mon 12:00', 'Tue 09:00'))).toEqual([
      createInterval('Mon 12:00', 'Mon 18:00'),
      createInterval('Tue 08:00', 'Tue 09:00'),
    ]);
  });

  it('joins hours across midnight', () => {
    expect(listWeekendIntervals({})).toEqual([createInterval('Fri 18:00', 'Sat 02:00')]);
  });

  it("merges hours that overlap the next day's", () => {
    const hours = [FRIDAY_NIGHT, { weekday: 6, open: '01:00', close: '09:00', closed: false }];
    expect(listWeekendIntervals({ hours })).toEqual([createInterval('Fri 18:00', 'Sat 09:00')]);
  });

  it('ends at the midnight that begins a closed day', () => {
    expect(listWeekendIntervals({ closedDays: createClosedDays('Sat') })).toEqual([
      createInterval('Fri 18:00', 'Sat 00:00'),
    ]);
  });

  it('carries no hours over from a closed day', () => {
    expect(listWeekendIntervals({ closedDays: createClosedDays('Fri') })).toEqual([]);
  });
});

describe('isOpenAt', () => {
  it.each([
    ['Mon 07:59:59', false],
    ['Mon 08:00:00', true],
    ['Mon 17:59:59', true],
    ['Mon 18:00:00', false],
  ])('at %s is %s', (time, expected) => {
    expect(isOpenAt(LOCATION, parseTime(time))).toBe(expected);
  });
});
