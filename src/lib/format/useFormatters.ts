import { createContext, useContext } from 'react';

import { i18n } from '@/lib/i18n/i18n';
import type { Language } from '@watthall/core/accounts/schemas';

import { createDateFormatters } from './dates';
import { createDurationFormatters } from './durations';
import { createNumberFormatters } from './numbers';

export function createFormatters(locale: string, language: Language) {
  const t = i18n.getFixedT(language);
  return {
    locale,
    language,
    ...createNumberFormatters(locale),
    ...createDateFormatters(locale, language, t),
    ...createDurationFormatters(t),
  };
}
export type Formatters = ReturnType<typeof createFormatters>;

export const FormattersContext = createContext(createFormatters('en-GB', 'en'));

/** Formatters for the user's locale and language. */
export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}
