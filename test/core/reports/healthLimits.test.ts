import { getLimit, listLimits, rateValue } from '@watthall/core/health/limits';
import { STANDARDS } from '@watthall/core/health/standards';
import { expect, test } from 'vitest';

const OUTDOOR_CO2_PPM = 420;

test.each([
  ['default', 'co2', 800, 1000],
  ['default', 'pm25', 15, 35],
  ['default', 'tvoc', 500, 1000],
  ['default', 'rh', 60, 65],
  ['WELL', 'co2', 750, 900],
  ['WELL', 'pm25', 12, 15],
  ['WELL', 'tvoc', 400, 500],
  ['EPA', 'pm25', 9, 35.4],
  ['ASHRAE62_1', 'co2', 1020, 1120],
  ['GBT', 'co2', 800, 1000],
  ['GBT', 'pm25', 40, 50],
  ['GBT', 'tvoc', 480, 600],
  ['TASC', 'co2', 900, 1000],
  ['TASC', 'pm25', 37.5, 50],
  ['TASC', 'tvoc', 480, 600],
  ['EN16798', 'co2', 1220, 1770],
  ['EN16798', 'pm25', 10, 25],
] as const)(
  '%s rates %s good up to %d and moderate up to %d',
  (standard, metric, goodMax, moderateMax) => {
    const limit = getLimit(standard, metric, OUTDOOR_CO2_PPM);
    const bands = [goodMax, goodMax + 0.01, moderateMax, moderateMax + 0.01].map((value) =>
      rateValue(value, limit),
    );
    expect(bands).toEqual(['good', 'moderate', 'moderate', 'poor']);
  },
);

test.each(STANDARDS)('%s rates temperature by the ASHRAE 55 comfort range', (standard) => {
  const limit = getLimit(standard, 'temp', OUTDOOR_CO2_PPM);
  const bands = [18.9, 19, 20, 26, 28, 28.1].map((value) => rateValue(value, limit));
  expect(bands).toEqual(['poor', 'moderate', 'good', 'good', 'moderate', 'poor']);
});

test('ASHRAE 55 rates no pollutant', () => {
  expect(listLimits('ASHRAE55', OUTDOOR_CO2_PPM).map((limit) => limit.metric)).toEqual([
    'temp',
    'rh',
  ]);
});

test("a limit says which of its bounds are the standard's own", () => {
  expect(getLimit('GBT', 'co2', OUTDOOR_CO2_PPM)).toMatchObject({
    good: { origin: 'convention' },
    moderate: { origin: 'standard' },
  });
});
