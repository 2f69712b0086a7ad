import { SOCIAL_FIELDS, type SocialCategory, type SocialField, type SocialUnit } from './catalogue';

interface IndicatorBase {
  category: SocialCategory;
  unit: SocialUnit;
  /** ESRS numbers are those of the 2023 text. */
  reference: string | null;
}

/** `method` says how locations combine; a `byLocation` value cannot be combined. */
export type SocialIndicator = IndicatorBase &
  (
    | { method: 'sum' | 'byLocation'; field: SocialField }
    | { method: 'ratio'; field: SocialField; denominatorField: SocialField; scale: number }
  );

const SCALE_BY_RATIO_UNIT = { percent: 100, perMillionHours: 1_000_000, hoursPerEmployee: 1 };

function defineSum(field: SocialField, reference: string | null): SocialIndicator {
  return { ...SOCIAL_FIELDS[field], method: 'sum', field, reference };
}

function defineLocationValue(field: SocialField, reference: string | null): SocialIndicator {
  return { ...SOCIAL_FIELDS[field], method: 'byLocation', field, reference };
}

function defineRatio(
  field: SocialField,
  denominatorField: SocialField,
  reference: string | null,
  unit: keyof typeof SCALE_BY_RATIO_UNIT = 'percent',
): SocialIndicator {
  const { category } = SOCIAL_FIELDS[field];
  const scale = SCALE_BY_RATIO_UNIT[unit];
  return { category, unit, method: 'ratio', field, denominatorField, scale, reference };
}

/** What the Social report shows, in display order. */
export const SOCIAL_INDICATORS = {
  employees: defineSum('employees', 'GRI 405-1, ESRS S1-6'),
  womenPct: defineRatio('women', 'employees', 'GRI 405-1, ESRS S1-6'),
  womenTopManagersPct: defineRatio('womenTopManagers', 'topManagers', 'GRI 405-1, ESRS S1-9'),
  agedUnder30Pct: defineRatio('agedUnder30', 'employees', 'GRI 405-1, ESRS S1-9'),
  aged30To50Pct: defineRatio('aged30To50', 'employees', 'GRI 405-1, ESRS S1-9'),
  agedOver50Pct: defineRatio('agedOver50', 'employees', 'GRI 405-1, ESRS S1-9'),
  employeesWithDisabilitiesPct: defineRatio('employeesWithDisabilities', 'employees', 'ESRS S1-12'),
  entitledToFamilyLeavePct: defineRatio('entitledToFamilyLeave', 'employees', 'ESRS S1-15'),
  discriminationIncidents: defineSum('discriminationIncidents', 'GRI 406-1'),
  genderPayGapPct: defineLocationValue('genderPayGapPct', 'ESRS S1-16'),
  stepFreeEntrancesPct: defineRatio('stepFreeEntrances', 'entrances', null),
  accessibleToiletsPct: defineRatio('accessibleToilets', 'toilets', null),
  lastAccessAudit: defineLocationValue('lastAccessAudit', null),
  hoursWorked: defineSum('hoursWorked', 'GRI 403-9, ESRS S1-14'),
  recordableInjuries: defineSum('recordableInjuries', 'GRI 403-9, ESRS S1-14'),
  workRelatedDeaths: defineSum('workRelatedDeaths', 'GRI 403-9, ESRS S1-14'),
  injuriesPerMillionHours: defineRatio(
    'recordableInjuries',
    'hoursWorked',
    'GRI 403-9, ESRS S1-14',
    'perMillionHours',
  ),
  wasteGeneratedTonnes: defineSum('wasteGeneratedTonnes', 'GRI 306-3'),
  wasteDivertedTonnes: defineSum('wasteDivertedTonnes', 'GRI 306-4'),
  wasteDivertedPct: defineRatio('wasteDivertedTonnes', 'wasteGeneratedTonnes', 'GRI 306-4'),
  waterWithdrawnM3: defineSum('waterWithdrawnM3', 'GRI 303-3'),
  satisfiedWithComfortPct: defineRatio('satisfiedWithComfort', 'surveyRespondents', null),
  healthProgrammeAccessPct: defineRatio('healthProgrammeAccess', 'employees', null),
  trainingHoursPerEmployee: defineRatio(
    'trainingHours',
    'employees',
    'GRI 404-1, ESRS S1-13',
    'hoursPerEmployee',
  ),
};
export type SocialIndicatorName = keyof typeof SOCIAL_INDICATORS;

export function isSocialIndicator(name: string): name is SocialIndicatorName {
  return Object.hasOwn(SOCIAL_INDICATORS, name);
}
