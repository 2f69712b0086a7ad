export const SOCIAL_CATEGORIES = [
  'diversity',
  'inclusion',
  'accessibility',
  'healthSafety',
  'sustainability',
  'wellness',
] as const;
export type SocialCategory = (typeof SOCIAL_CATEGORIES)[number];

export const SOCIAL_UNITS = [
  'count',
  'percent',
  'hours',
  'tonnes',
  'cubicMetres',
  'date',
  'perMillionHours',
  'hoursPerEmployee',
] as const;
export type SocialUnit = (typeof SOCIAL_UNITS)[number];

/** The values that people enter. `indicators.ts` derives what reports show from them. */
export const SOCIAL_FIELDS = {
  employees: { category: 'diversity', unit: 'count' },
  women: { category: 'diversity', unit: 'count' },
  topManagers: { category: 'diversity', unit: 'count' },
  womenTopManagers: { category: 'diversity', unit: 'count' },
  agedUnder30: { category: 'diversity', unit: 'count' },
  aged30To50: { category: 'diversity', unit: 'count' },
  agedOver50: { category: 'diversity', unit: 'count' },
  employeesWithDisabilities: { category: 'inclusion', unit: 'count' },
  entitledToFamilyLeave: { category: 'inclusion', unit: 'count' },
  discriminationIncidents: { category: 'inclusion', unit: 'count' },
  genderPayGapPct: { category: 'inclusion', unit: 'percent' },
  entrances: { category: 'accessibility', unit: 'count' },
  stepFreeEntrances: { category: 'accessibility', unit: 'count' },
  toilets: { category: 'accessibility', unit: 'count' },
  accessibleToilets: { category: 'accessibility', unit: 'count' },
  lastAccessAudit: { category: 'accessibility', unit: 'date' },
  hoursWorked: { category: 'healthSafety', unit: 'hours' },
  recordableInjuries: { category: 'healthSafety', unit: 'count' },
  workRelatedDeaths: { category: 'healthSafety', unit: 'count' },
  wasteGeneratedTonnes: { category: 'sustainability', unit: 'tonnes' },
  wasteDivertedTonnes: { category: 'sustainability', unit: 'tonnes' },
  waterWithdrawnM3: { category: 'sustainability', unit: 'cubicMetres' },
  surveyRespondents: { category: 'wellness', unit: 'count' },
  satisfiedWithComfort: { category: 'wellness', unit: 'count' },
  healthProgrammeAccess: { category: 'wellness', unit: 'count' },
  trainingHours: { category: 'wellness', unit: 'hours' },
} as const satisfies Record<string, { category: SocialCategory; unit: SocialUnit }>;
export type SocialField = keyof typeof SOCIAL_FIELDS;

export const SOCIAL_FIELD_NAMES = Object.keys(SOCIAL_FIELDS) as SocialField[];

export function isSocialField(indicator: string): indicator is SocialField {
  return Object.hasOwn(SOCIAL_FIELDS, indicator);
}

/** For each field that counts a subset, the field that it cannot exceed. */
export const TOTAL_FIELD_BY_SUBSET: Partial<Record<SocialField, SocialField>> = {
  women: 'employees',
  womenTopManagers: 'topManagers',
  agedUnder30: 'employees',
  aged30To50: 'employees',
  agedOver50: 'employees',
  employeesWithDisabilities: 'employees',
  entitledToFamilyLeave: 'employees',
  stepFreeEntrances: 'entrances',
  accessibleToilets: 'toilets',
  wasteDivertedTonnes: 'wasteGeneratedTonnes',
  satisfiedWithComfort: 'surveyRespondents',
  healthProgrammeAccess: 'employees',
};

export const AGE_GROUP_FIELDS = ['agedUnder30', 'aged30To50', 'agedOver50'] as const;
