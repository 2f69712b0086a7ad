import {
  allocateBills,
  areBillsOverlapping,
  getBilledKwhByDate,
} from '@watthall/core/bills/periods';
import { addDaysToDate } from '@watthall/core/time/calendar';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const JANUARY = { from: '2024-01-01', to: '2024-01-31', kwh: 310 };

describe('areBillsOverlapping', () => {
  test.each([
    ['starts the day after', '2024-02-01', '2024-02-29', false],
    ['starts on the last day', '2024-01-31', '2024-02-29', false],
    ['ends on the first day', '2023-12-01', '2024-01-01', false],
    ['starts before the last day', '2024-01-30', '2024-02-29', true],
    ['is one day inside', '2024-01-15', '2024-01-15', true],
    ['is only the first day', '2024-01-01', '2024-01-01', true],
  ])('a bill that %s', (_description, from, to, expected) => {
    expect(areBillsOverlapping(JANUARY, { from, to })).toBe(expected);
    expect(areBillsOverlapping({ from, to }, JANUARY)).toBe(expected);
  });
});

describe('allocateBills', () => {
  test('spreads a bill over all its days, both ends included', () => {
    expect(allocateBills([JANUARY])).toMatchObject([{ dayCount: 31, kwhPerDay: 10 }]);
  });

  test('gives a shared boundary day to the later bill', () => {
    expect(
      allocateBills([JANUARY, { from: '2024-01-31', to: '2024-02-29', kwh: 600 }]),
    ).toMatchObject([
      { lastDay: '2024-01-30', dayCount: 30 },
      { lastDay: '2024-02-29', dayCount: 30, kwhPerDay: 20 },
    ]);
  });
});

describe('getBilledKwhByDate', () => {
  test('returns only the dates in the range', () => {
    const kwhByDate = getBilledKwhByDate([JANUARY], { from: '2024-01-30', to: '2024-02-10' });
    expect(Object.fromEntries(kwhByDate)).toEqual({ '2024-01-30': 10, '2024-01-31': 10 });
  });

  test('ignores a bill outside the range', () => {
    expect(getBilledKwhByDate([JANUARY], { from: '2024-06-01', to: '2024-06-30' }).size).toBe(0);
  });

  test('the days of consecutive bills add up to the bills', () => {
    const step = fc.record({
      gapDays: fc.nat(2),
      lengthDays: fc.integer({ min: 1, max: 40 }),
      kwh: fc.nat(1e5),
    });
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        let to = '2024-01-01';
        const bills = steps.map(({ gapDays, lengthDays, kwh }) => {
          const from = addDaysToDate(to, gapDays);
          to = addDaysToDate(from, lengthDays);
          return { from, to, kwh };
        });
        const dailyKwh = [...getBilledKwhByDate(bills, { from: '2024-01-01', to }).values()];
        expect(dailyKwh.reduce((total, kwh) => total + kwh, 0)).toBeCloseTo(
          bills.reduce((total, bill) => total + bill.kwh, 0),
          5,
        );
      }),
    );
  });
});
