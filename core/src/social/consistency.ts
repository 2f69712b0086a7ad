import { describeProblem } from '../api/problems';
import { AGE_GROUP_FIELDS, TOTAL_FIELD_BY_SUBSET } from './catalogue';

interface Entry {
  indicator: string;
  value: number | string;
}

type Problem = ReturnType<typeof describeProblem>;

function findNumber(entries: Entry[], indicator: string): number | undefined {
  const value = entries.find((entry) => entry.indicator === indicator)?.value;
  return typeof value === 'number' ? value : undefined;
}

function getValuePath(entries: Entry[], indicator: string): [number, 'value'] {
  return [entries.findIndex((entry) => entry.indicator === indicator), 'value'];
}

function findDuplicateIndicators(entries: Entry[]): Problem[] {
  const names = entries.map((entry) => entry.indicator.toLowerCase());
  return names.flatMap((name, index) => {
    if (names.indexOf(name) === index) return [];
    const message = `indicator "${name}" may appear only once`;
    return [describeProblem('duplicateIndicator', message, [index, 'indicator'])];
  });
}

function findSubsetsAboveTotal(entries: Entry[]): Problem[] {
  return Object.entries(TOTAL_FIELD_BY_SUBSET).flatMap(([subsetField, totalField]) => {
    const subset = findNumber(entries, subsetField);
    const total = findNumber(entries, totalField);
    if (subset === undefined || total === undefined || subset <= total) return [];
    const message = `${subsetField} (${subset}) must not exceed ${totalField} (${total})`;
    const path = getValuePath(entries, subsetField);
    return [describeProblem('subsetAboveTotal', message, path, { totalField, total })];
  });
}

function findAgeGroupsAboveTotal(entries: Entry[]): Problem[] {
  const total = findNumber(entries, 'employees');
  const lastField = AGE_GROUP_FIELDS.findLast((field) => findNumber(entries, field) !== undefined);
  const sum = AGE_GROUP_FIELDS.reduce(
    (count, field) => count + (findNumber(entries, field) ?? 0),
    0,
  );
  if (total === undefined || lastField === undefined || sum <= total) return [];
  const message = `the age groups (${sum} in all) must not exceed employees (${total})`;
  const path = getValuePath(entries, lastField);
  return [describeProblem('ageGroupsAboveTotal', message, path, { sum, total })];
}

/** The contradictions among one location's entries for one year. Paths index into `entries`. */
export function findSocialInconsistencies(entries: Entry[]): Problem[] {
  return [
    ...findDuplicateIndicators(entries),
    ...findSubsetsAboveTotal(entries),
    ...findAgeGroupsAboveTotal(entries),
  ];
}
