import { formatCsvNumber, getCsvFormat } from '@watthall/core/exports/csvFormat';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const GERMAN_FORMAT = getCsvFormat('de-DE');

test('a number is written with the fewest digits that identify it', () => {
  const referenceFormat = new Intl.NumberFormat('de-DE', {
    useGrouping: false,
    maximumSignificantDigits: 17,
  });
  const decimalArbitrary = fc
    .tuple(fc.stringMatching(/^-?[1-9]\d{0,16}$/), fc.integer({ min: 0, max: 12 }))
    .map(([digits, decimalCount]) => Number(`${digits}e-${decimalCount}`));
  fc.assert(
    fc.property(decimalArbitrary, (value) => {
      expect(formatCsvNumber(value, GERMAN_FORMAT)).toBe(referenceFormat.format(value));
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [-0, '0'],
  [-0.05, '-0,05'],
  [1e-8, '0,00000001'],
  [0.1 + 0.2, '0,30000000000000004'],
  [9999999.99999999, '9999999,99999999'],
  [1e21, '1000000000000000000000'],
])('%d is written as %s', (value, expected) => {
  expect(formatCsvNumber(value, GERMAN_FORMAT)).toBe(expected);
});
