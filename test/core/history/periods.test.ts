import { listOverlappingDates, listPeriods } from '@watthall/core/history/periods';
import { MINUTE_MS } from '@watthall/core/time/durations';
import { expect, test } from 'vitest';

function listHourLengths(timeZone, date) {
  const hours = listPeriods({ timeZone }, { from: date, to: date, interval: 'hour' });
  return hours.map(({ start, end }) => (end - start) / MINUTE_MS);
}

test('cuts weeks on Mondays, with a partial first and last one', () => {
  const weeks = listPeriods(
    { timeZone: 'UTC' },
    { from: '2025-01-01', to: '2025-01-14', interval: 'week' },
  );
  expect(weeks.map(({ from, to }) => [from, to])).toEqual([
    ['2025-01-01', '2025-01-05'],
    ['2025-01-06', '2025-01-12'],
    ['2025-01-13', '2025-01-14'],
  ]);
});

test('lists the repeated hour twice', () => {
  expect(listHourLengths('Europe/Berlin', '2025-10-26')).toEqual(Array(25).fill(60));
});

test('keeps to clock hours after a half-hour clock change', () => {
  expect(listHourLengths('Australia/Lord_Howe', '2025-10-05').slice(0, 4)).toEqual([
    60, 60, 30, 60,
  ]);
});

test('assigns time that repeats across midnight to the day that has begun', () => {
  const start = Date.parse('2010-11-06T23:30:00-03:30');
  expect(listOverlappingDates({ start, end: start + MINUTE_MS }, 'America/St_Johns')).toEqual([
    '2010-11-07',
  ]);
});
