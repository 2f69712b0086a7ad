import { sumOpenSeconds } from '@watthall/core/history/openTime';
import { createOpenSecondsCounter, getRangeInterval } from '@watthall/core/reports/elapsedTime';
import { getPresetRange, splitAtDates, splitByMonth } from '@watthall/core/reports/periods';
import { listScorecardSplitDates } from '@watthall/core/reports/scorecard';
import { addDaysToDate, formatClockTime, WEEKDAYS } from '@watthall/core/time/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['thisMonth', '2024-02-01', '2024-02-29'],
  ['lastMonth', '2024-01-01', '2024-01-31'],
  ['thisQuarter', '2024-01-01', '2024-03-31'],
  ['lastQuarter', '2023-10-01', '2023-12-31'],
  ['thisYear', '2024-01-01', '2024-12-31'],
  ['lastYear', '2023-01-01', '2023-12-31'],
] as const)('on 2024-02-10, %s is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2024-02-10')).toEqual({ from, to });
});

test('splitByMonth keeps partial months at both ends', () => {
  expect(splitByMonth({ from: '2023-12-30', to: '2024-02-01' })).toEqual([
    { from: '2023-12-30', to: '2023-12-31' },
    { from: '2024-01-01', to: '2024-01-31' },
    { from: '2024-02-01', to: '2024-02-01' },
  ]);
});

test('splitAtDates ignores repeated dates and dates outside the range', () => {
  const dates = ['2024-01-31', '2023-06-01', '2024-01-01', '2024-01-31', '2024-02-01'];
  expect(splitAtDates({ from: '2024-01-01', to: '2024-01-31' }, dates)).toEqual([
    { from: '2024-01-01', to: '2024-01-30' },
    { from: '2024-01-31', to: '2024-01-31' },
  ]);
});

test('the same-days comparison stops at the length of a shorter last month', () => {
  expect(listScorecardSplitDates('2025-03', '2025-03-31')).toEqual(['2025-03-29', '2025-03-01']);
});

test('the fast count of open time equals the sum of the open intervals', () => {
  const dateArbitrary = fc.nat(364).map((dayCount) => addDaysToDate('2025-01-01', dayCount));
  const rangeArbitrary = (maxDayCount) =>
    fc
      .tuple(dateArbitrary, fc.nat(maxDayCount))
      .map(([from, dayCount]) => ({ from, to: addDaysToDate(from, dayCount) }));
  const timeArbitrary = fc.nat(1439).map(formatClockTime);
  const calendarArbitrary = fc.record({
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
      'Pacific/Chatham',
      'America/Adak',
    ),
    hours: fc.tuple(
      ...WEEKDAYS.map((weekday) =>
        fc.record({
          weekday: fc.constant(weekday),
          open: timeArbitrary,
          close: timeArbitrary,
          closed: fc.boolean(),
        }),
      ),
    ),
    closedDays: fc.array(
      rangeArbitrary(5).map((range) => ({ name: 'Holiday', ...range })),
      { maxLength: 4 },
    ),
  });
  const nowArbitrary = fc.integer({ min: Date.parse('2025-01-01'), max: Date.parse('2026-06-01') });

  fc.assert(
    fc.property(calendarArbitrary, rangeArbitrary(200), nowArbitrary, (calendar, range, now) => {
      const { start, end } = getRangeInterval(range, calendar.timeZone);
      const expected = sumOpenSeconds(calendar, { start, end: Math.min(end, now) });
      expect(createOpenSecondsCounter(calendar, now)(range)).toBeCloseTo(expected, 3);
    }),
  );
});
