import {
  isSocialField,
  SOCIAL_FIELD_NAMES,
  SOCIAL_FIELDS,
  type SocialCategory,
  type SocialField,
} from '@watthall/core/social/catalogue';
import type { SocialEntry } from '@watthall/core/social/schemas';

export interface EntryValues {
  indicator: string;
  isCustom: boolean;
  /** A blank number is null; blank text and a blank date are the empty string. */
  value: number | string | null;
}

export function listCategoryFields(category: SocialCategory): SocialField[] {
  return SOCIAL_FIELD_NAMES.filter((field) => SOCIAL_FIELDS[field].category === category);
}

export function listCustomEntries(entries: SocialEntry[], category: SocialCategory): SocialEntry[] {
  const customEntries = entries.filter(
    (entry) => entry.category === category && !isSocialField(entry.indicator),
  );
  return [...new Map(customEntries.map((entry) => [entry.indicator, entry])).values()];
}

/** The category's catalogue fields, then its custom indicators, with last year's offered as blanks. */
export function getEntryValues(
  category: SocialCategory,
  entries: SocialEntry[],
  previousEntries: SocialEntry[],
): EntryValues[] {
  const valueByIndicator = new Map(entries.map((entry) => [entry.indicator, entry.value]));
  const catalogueValues = listCategoryFields(category).map((indicator) => ({
    indicator,
    isCustom: false,
    value:
      valueByIndicator.get(indicator) ?? (SOCIAL_FIELDS[indicator].unit === 'date' ? '' : null),
  }));
  const blankEntries = listCustomEntries(previousEntries, category)
    .filter(({ indicator }) => !valueByIndicator.has(indicator))
    .map(({ indicator, value }) => ({ indicator, value: typeof value === 'string' ? '' : null }));
  const customValues = [...listCustomEntries(entries, category), ...blankEntries].map(
    ({ indicator, value }) => ({ indicator, isCustom: true, value }),
  );
  return [...catalogueValues, ...customValues];
}

export function hasValue({ value }: EntryValues): boolean {
  return typeof value === 'string' ? value.trim() !== '' : value !== null;
}
