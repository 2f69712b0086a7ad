import {
  isSocialField,
  SOCIAL_CATEGORIES,
  type SocialCategory,
  type SocialUnit,
} from './catalogue';
import { SOCIAL_INDICATORS, type SocialIndicator } from './indicators';
import type { SocialEntry } from './schemas';

interface CombinedValue {
  /** Null when no location reports it, the denominator is 0, or it cannot be combined. */
  value: number | string | null;
  /** The summed counts behind a ratio, and otherwise null. */
  numerator: number | null;
  denominator: number | null;
  /** The locations that gave every entry that the figure needs. */
  reportingCount: number;
}

export interface SocialFigure extends CombinedValue {
  category: SocialCategory;
  /** A key of `SOCIAL_INDICATORS`, or the name of a custom indicator. */
  indicator: string;
  isCustom: boolean;
  method: SocialIndicator['method'];
  unit: SocialUnit | null;
  reference: string | null;
  locationCount: number;
}

type Value = SocialEntry['value'];

/** Rounded to 15 digits to remove float noise. */
function sumNumbers(numbers: number[]): number | null {
  if (numbers.length === 0) return null;
  return Number(numbers.reduce((total, number) => total + number).toPrecision(15));
}

function isNumber(value: Value | undefined): value is number {
  return typeof value === 'number';
}

function findValue(entries: SocialEntry[], indicator: string): Value | undefined {
  return entries.find((entry) => entry.indicator === indicator)?.value;
}

/** `valueByLocation` has one element for each location, undefined where it is blank. */
function combineValues(
  method: 'sum' | 'byLocation',
  valueByLocation: (Value | undefined)[],
): CombinedValue {
  const values = valueByLocation.filter((value) => value !== undefined);
  const singleLocationValue = valueByLocation.length === 1 ? (values[0] ?? null) : null;
  return {
    value: method === 'sum' ? sumNumbers(values.filter(isNumber)) : singleLocationValue,
    numerator: null,
    denominator: null,
    reportingCount: values.length,
  };
}

function combineIndicator(
  definition: SocialIndicator,
  entriesByLocation: SocialEntry[][],
): CombinedValue {
  if (definition.method !== 'ratio') {
    const values = entriesByLocation.map((entries) => findValue(entries, definition.field));
    return combineValues(definition.method, values);
  }
  const fractions = entriesByLocation.flatMap((entries) => {
    const numerator = findValue(entries, definition.field);
    const denominator = findValue(entries, definition.denominatorField);
    return isNumber(numerator) && isNumber(denominator) ? [{ numerator, denominator }] : [];
  });
  const numerator = sumNumbers(fractions.map((fraction) => fraction.numerator));
  const denominator = sumNumbers(fractions.map((fraction) => fraction.denominator));
  const value =
    numerator !== null && denominator ? (numerator * definition.scale) / denominator : null;
  return { value, numerator, denominator, reportingCount: fractions.length };
}

/** Indicators match by category and name, in any letter case. */
export function getIndicatorKey({
  category,
  indicator,
}: Pick<SocialEntry, 'category' | 'indicator'>): string {
  return `${category}:${indicator.toLowerCase()}`;
}

/** Only numbers are summed. */
function deriveCustomFigures(entriesByLocation: SocialEntry[][]): SocialFigure[] {
  const entryMaps = entriesByLocation.map((entries) => {
    const customEntries = entries.filter((entry) => !isSocialField(entry.indicator));
    return new Map(customEntries.map((entry) => [getIndicatorKey(entry), entry]));
  });
  const entryByKey = new Map(entryMaps.flatMap((entries) => [...entries]));
  return [...entryByKey].map(([key, { category, indicator }]) => {
    const values = entryMaps.map((entries) => entries.get(key)?.value);
    const method = values.some((value) => typeof value === 'string') ? 'byLocation' : 'sum';
    return {
      category,
      indicator,
      isCustom: true,
      method,
      unit: null,
      reference: null,
      locationCount: entriesByLocation.length,
      ...combineValues(method, values),
    };
  });
}

/**
 * Derives every indicator of one year, in display order. `entriesByLocation` has one array for
 * each location, an empty one where it reported nothing. Pass `[entries]` for a single location.
 */
export function deriveSocialFigures(entriesByLocation: SocialEntry[][]): SocialFigure[] {
  const catalogueFigures = Object.entries(SOCIAL_INDICATORS).map(([indicator, definition]) => ({
    category: definition.category,
    indicator,
    isCustom: false,
    method: definition.method,
    unit: definition.unit,
    reference: definition.reference,
    locationCount: entriesByLocation.length,
    ...combineIndicator(definition, entriesByLocation),
  }));
  const figures = [...catalogueFigures, ...deriveCustomFigures(entriesByLocation)];
  return SOCIAL_CATEGORIES.flatMap((category) =>
    figures.filter((figure) => figure.category === category),
  );
}
