import { findMixOnDate, getBlendedFactor } from '@watthall/core/energyMix/mixes';
import { energySourcesSchema } from '@watthall/core/energyMix/schemas';
import { describe, expect, test } from 'vitest';

describe('energySourcesSchema', () => {
  test.each([
    [[100], true],
    [[33.3, 33.3, 33.3], true],
    [[50.05, 50.05], true],
    [[60, 39.89], false],
    [[60, 40.11], false],
    [[], false],
  ])('shares of %j are valid: %s', (shares, expected) => {
    const sources = shares.map((sharePct) => ({ kind: 'grid', sharePct, kgCO2PerKWh: 0.4 }));
    expect(energySourcesSchema.safeParse(sources).success).toBe(expected);
  });

  test('rejects a factor typed in grams', () => {
    const { error } = energySourcesSchema.safeParse([
      { kind: 'grid', sharePct: 100, kgCO2PerKWh: 380 },
    ]);
    expect(error.issues).toMatchObject([
      { path: [0, 'kgCO2PerKWh'], params: { code: 'factorInGrams' } },
    ]);
  });
});

describe('findMixOnDate', () => {
  const mixes = [{ validFrom: '2024-01-01' }, { validFrom: '2024-07-01' }];

  test.each([
    ['2020-01-01', '2024-01-01'],
    ['2024-06-30', '2024-01-01'],
    ['2024-07-01', '2024-07-01'],
  ])('on %s the mix from %s applies', (date, validFrom) => {
    expect(findMixOnDate(mixes, date)).toEqual({ validFrom });
  });

  test('a location without a mix has none', () => {
    expect(findMixOnDate([], '2024-01-01')).toBeUndefined();
  });
});

test('the blended factor weights each source by its share', () => {
  const sources = [
    { sharePct: 75, kgCO2PerKWh: 0.4 },
    { sharePct: 25, kgCO2PerKWh: 0.8 },
  ];
  expect(getBlendedFactor(sources)).toBeCloseTo(0.5, 12);
});
