import { useLocales } from 'expo-localization';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';

import { createFormatters, FormattersContext } from '@/lib/format/useFormatters';
import { setDocumentLanguage } from '@/lib/i18n/documentLanguage';
import { i18n } from '@/lib/i18n/i18n';
import { LANGUAGES, localeSchema } from '@watthall/core/accounts/schemas';

import { useAccount } from '../hooks/useAccount';

/** Applies the user's language and locale, which default to the device's. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const preferences = useAccount().data?.preferences;
  const deviceLocales = useLocales();
  const [deviceLanguage] = deviceLocales.flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  const deviceLocale = localeSchema.safeParse(deviceLocales[0]?.languageTag).data;
  const language = preferences?.language ?? deviceLanguage ?? 'en';
  const locale = preferences?.locale ?? deviceLocale ?? language;
  const formatters = useMemo(() => createFormatters(locale, language), [locale, language]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    setDocumentLanguage(language);
  }, [language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
