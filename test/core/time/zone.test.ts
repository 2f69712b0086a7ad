import { parseClockTime } from '@watthall/core/time/calendar';
import { HOUR_MS } from '@watthall/core/time/durations';
import {
  formatLocalIso,
  getDayInterval,
  getLocalDate,
  resolveWallTime,
} from '@watthall/core/time/zone';
import { describe, expect, it } from 'vitest';

describe('formatLocalIso', () => {
  it.each([
    ['UTC', '2025-01-06T08:00:00+00:00'],
    ['Asia/Kathmandu', '2025-01-06T08:00:00+05:45'],
    ['America/St_Johns', '2025-01-06T08:00:00-03:30'],
    ['Europe/Berlin', '2025-03-30T01:59:59.999+01:00'],
    ['Europe/Berlin', '2025-03-30T03:00:00+02:00'],
    ['Europe/Berlin', '2025-10-26T02:30:00+02:00'],
    ['Europe/Berlin', '2025-10-26T02:30:00+01:00'],
    // Until 2011 Newfoundland changed its clocks at 00:01, within a quarter-hour.
    ['America/St_Johns', '2010-03-14T00:00:30-03:30'],
    ['America/St_Johns', '2010-03-14T01:01:00-02:30'],
  ])('formats an instant in %s as %s', (timeZone, expected) => {
    expect(formatLocalIso(Date.parse(expected), timeZone)).toBe(expected);
  });
});

describe('getLocalDate', () => {
  it.each([
    ['Pacific/Kiritimati', '2025-01-07'],
    ['Pacific/Pago_Pago', '2025-01-05'],
  ])('gives the date in %s at 2025-01-06T10:30Z as %s', (timeZone, expected) => {
    expect(getLocalDate(Date.parse('2025-01-06T10:30Z'), timeZone)).toBe(expected);
  });
});

describe('resolveWallTime', () => {
  it.each([
    ['an ordinary time', 'Asia/Kolkata', '2025-01-06', '08:30', '2025-01-06T03:00Z'],
    ['24:00', 'Europe/Berlin', '2025-01-06', '24:00', '2025-01-06T23:00Z'],
    ['the minute before a gap', 'America/New_York', '2025-03-09', '01:59', '2025-03-09T06:59Z'],
    ['a skipped time', 'America/New_York', '2025-03-09', '02:30', '2025-03-09T07:00Z'],
    ['a skipped midnight', 'America/Santiago', '2025-09-07', '00:00', '2025-09-07T04:00Z'],
    ['a half-hour gap', 'Australia/Lord_Howe', '2025-10-05', '02:10', '2025-10-04T15:30Z'],
    ['a repeated time', 'Europe/Berlin', '2025-10-26', '02:30', '2025-10-26T00:30Z'],
    ['the end of a repeated hour', 'Europe/Berlin', '2025-10-26', '03:00', '2025-10-26T02:00Z'],
  ])('resolves %s', (_name, timeZone, date, time, expected) => {
    expect(resolveWallTime(date, parseClockTime(time), timeZone)).toBe(Date.parse(expected));
  });
});

describe('getDayInterval', () => {
  it.each([
    ['2025-03-30', 'Europe/Berlin', 23],
    ['2025-10-26', 'Europe/Berlin', 25],
    ['2025-04-05', 'America/Santiago', 25],
    ['2025-11-02', 'America/Havana', 25],
    ['2025-04-06', 'Australia/Lord_Howe', 24.5],
  ])('gives %s in %s a length of %d hours', (date, timeZone, expectedHours) => {
    const { start, end } = getDayInterval(date, timeZone);
    expect((end - start) / HOUR_MS).toBe(expectedHours);
  });
});
