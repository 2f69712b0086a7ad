import { SOCIAL_FIELDS } from '@watthall/core/social/catalogue';
import { deriveSocialFigures } from '@watthall/core/social/figures';
import { socialYearInputSchema } from '@watthall/core/social/schemas';
import { describe, expect, test } from 'vitest';

function createEntries(values) {
  return Object.entries(values).map(([indicator, value]) => ({
    category: SOCIAL_FIELDS[indicator]?.category ?? 'wellness',
    indicator,
    value,
  }));
}

function deriveFigure(indicator, valuesByLocation) {
  const figures = deriveSocialFigures(valuesByLocation.map(createEntries));
  return figures.find((figure) => figure.indicator.toLowerCase() === indicator.toLowerCase());
}

function listIssues(values) {
  const { error } = socialYearInputSchema.safeParse({ year: 2024, records: createEntries(values) });
  return (error?.issues ?? []).map(
    (issue) => `${issue.path.join('.')}: ${issue.params?.code ?? issue.code}`,
  );
}

describe('deriveSocialFigures', () => {
  test('combines a share from the counts, not from the percentages', () => {
    const locations = [
      { employees: 10, women: 9 },
      { employees: 90, women: 9 },
    ];
    expect(deriveFigure('womenPct', locations)).toMatchObject({
      value: 18,
      numerator: 18,
      denominator: 100,
    });
  });

  test('a share covers only the locations that gave both counts', () => {
    const locations = [{ employees: 10, women: 5 }, { employees: 90 }, { women: 7 }, {}];
    expect(deriveFigure('womenPct', locations)).toMatchObject({
      value: 50,
      reportingCount: 1,
      locationCount: 4,
    });
  });

  test('a blank is not 0', () => {
    expect(deriveFigure('workRelatedDeaths', [{}])).toMatchObject({
      value: null,
      reportingCount: 0,
    });
  });

  test('a 0 counts as reported', () => {
    expect(deriveFigure('workRelatedDeaths', [{ workRelatedDeaths: 0 }])).toMatchObject({
      value: 0,
      reportingCount: 1,
    });
  });

  test('a share of nothing has no value', () => {
    expect(deriveFigure('womenPct', [{ employees: 0, women: 0 }]).value).toBeNull();
  });

  test('the injury rate is per million hours worked', () => {
    const locations = [
      { hoursWorked: 150_000, recordableInjuries: 1 },
      { hoursWorked: 50_000, recordableInjuries: 2 },
    ];
    expect(deriveFigure('injuriesPerMillionHours', locations).value).toBe(15);
  });

  test('one location shows its pay gap', () => {
    expect(deriveFigure('genderPayGapPct', [{ genderPayGapPct: -2.5 }]).value).toBe(-2.5);
  });

  test('pay gaps are not combined', () => {
    const locations = [{ genderPayGapPct: 4 }, { genderPayGapPct: 8 }];
    expect(deriveFigure('genderPayGapPct', locations)).toMatchObject({
      value: null,
      reportingCount: 2,
    });
  });

  test('custom numbers are summed by name in any letter case', () => {
    expect(deriveFigure('Bike racks', [{ 'Bike racks': 0.1 }, { 'bike racks': 0.2 }]).value).toBe(
      0.3,
    );
  });

  test('a custom indicator is not combined with a catalogue field of a similar name', () => {
    expect(deriveFigure('TrainingHours', [{ TrainingHours: 1 }, { trainingHours: 2 }]).value).toBe(
      1,
    );
  });

  test('custom text is not combined', () => {
    expect(deriveFigure('Canteen', [{ Canteen: 'Organic' }, { Canteen: 2 }])).toMatchObject({
      method: 'byLocation',
      value: null,
    });
  });
});

describe('socialYearInputSchema', () => {
  test.each([
    [
      'more women than employees',
      { employees: 10, women: 11 },
      'records.1.value: subsetAboveTotal',
    ],
    [
      'age groups above the employees',
      { employees: 10, agedUnder30: 6, agedOver50: 5 },
      'records.2.value: ageGroupsAboveTotal',
    ],
    ['a fraction of a person', { employees: 1.5 }, 'records.0.value: invalid_type'],
    ['a negative count', { employees: -1 }, 'records.0.value: too_small'],
    ['text for a count', { employees: 'many' }, 'records.0.value: invalid_type'],
    ['a derived indicator', { womenPct: 40 }, 'records.0.indicator: reservedIndicator'],
    ['a repeated name', { Canteen: 1, canteen: 2 }, 'records.1.indicator: duplicateIndicator'],
  ])('rejects %s', (_description, values, expected) => {
    expect(listIssues(values)).toEqual([expected]);
  });

  test('accepts a subset without its total', () => {
    expect(listIssues({ women: 11 })).toEqual([]);
  });
});
