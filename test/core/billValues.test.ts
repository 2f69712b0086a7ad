import { interpretDate } from '@watthall/core/bills/import/dates';
import { interpretKwh } from '@watthall/core/bills/import/numbers';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

function listDistinctValues(interpretations) {
  return [...new Set(Object.values(interpretations))];
}

describe('interpretDate', () => {
  test.each([
    '2024-03-31',
    '2024/3/31',
    '20240331',
    '31.03.2024',
    '31.3.24',
    '31/03/2024',
    '3/31/2024',
    '3/31/24',
    '31-Mar-24',
    '31 March 2024',
    'March 31st, 2024',
    'Sunday, March 31, 2024',
    '31. März 2024',
    '31. Mrz 24',
    'So., 31. MÄRZ 2024',
    '2024-03-31 00:00:00',
    '2024-03-31T00:00:00.000Z',
    '3/31/2024 12:00 AM',
  ])('reads %s', (text) => {
    expect(listDistinctValues(interpretDate(text))).toEqual(['2024-03-31']);
  });

  test.each(['2023-02-29', '31.04.2024', 'March 2024', '45382', '2024-03-30T23:00:00Z', ''])(
    'rejects "%s"',
    (text) => {
      expect(interpretDate(text)).toEqual({});
    },
  );

  test('keeps both readings of a date whose day could be the month', () => {
    expect(interpretDate('01/02/2024')).toEqual({ dmy: '2024-02-01', mdy: '2024-01-02' });
  });

  test.each([
    ['en-US', 'mdy'],
    ['en-GB', 'dmy'],
    ['de-DE', 'dmy'],
    ['de-AT', 'dmy'],
  ])('reads every date style of %s', (locale, order) => {
    const dates = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dates, fc.constantFrom('short', 'medium', 'long', 'full'), (date, dateStyle) => {
        const text = date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
        expect(interpretDate(text)[order], text).toBe(date.toISOString().slice(0, 10));
      }),
    );
  });
});

describe('interpretKwh', () => {
  test.each([
    '1234.5',
    '1234,5',
    '1,234.5',
    '1.234,50',
    '1 234,5',
    '1’234.5',
    '+1234.5',
    '1234.5 kWh',
    '1.2345E+03',
  ])('reads %s', (text) => {
    expect(listDistinctValues(interpretKwh(text))).toEqual([1234.5]);
  });

  test.each(['', '-', '1.2.3', '12,34,5', '1.5 MWh', '€12', 'NaN', '0x10'])(
    'rejects "%s"',
    (text) => {
      expect(interpretKwh(text)).toEqual({});
    },
  );

  test('keeps both readings of a mark before three digits', () => {
    expect(interpretKwh('1.234')).toEqual({ point: 1.234, comma: 1234 });
  });

  test('a mark in scientific notation is a decimal mark', () => {
    expect(interpretKwh('1.234E+03')).toEqual({ point: 1234 });
  });

  test('a mark after a leading zero is a decimal mark', () => {
    expect(interpretKwh('0,125')).toEqual({ comma: 0.125 });
  });

  test.each([
    ['en-US', 'point'],
    ['en-IN', 'point'],
    ['de-CH', 'point'],
    ['de-DE', 'comma'],
    ['fr-FR', 'comma'],
  ])('reads every number as %s formats it', (locale, decimalMark) => {
    const numberFormat = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(1, 10, 1000), (integer, divisor) => {
        expect(interpretKwh(numberFormat.format(integer / divisor))[decimalMark]).toBe(
          integer / divisor,
        );
      }),
    );
  });
});
