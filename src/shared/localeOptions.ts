import type { Option } from './components/option';

/** Each name is in the locale's own language. Hermes has no `Intl.DisplayNames`. */
const LOCALE_NAMES: Record<string, string> = {
  'id-ID': 'Bahasa Indonesia (Indonesia)',
  'cs-CZ': 'Čeština (Česko)',
  'da-DK': 'Dansk (Danmark)',
  'de-DE': 'Deutsch (Deutschland)',
  'de-AT': 'Deutsch (Österreich)',
  'de-CH': 'Deutsch (Schweiz)',
  'en-AU': 'English (Australia)',
  'en-CA': 'English (Canada)',
  'en-IN': 'English (India)',
  'en-IE': 'English (Ireland)',
  'en-SG': 'English (Singapore)',
  'en-GB': 'English (United Kingdom)',
  'en-US': 'English (United States)',
  'es-ES': 'Español (España)',
  'es-MX': 'Español (México)',
  'fr-BE': 'Français (Belgique)',
  'fr-CA': 'Français (Canada)',
  'fr-FR': 'Français (France)',
  'it-IT': 'Italiano (Italia)',
  'nl-NL': 'Nederlands (Nederland)',
  'nb-NO': 'Norsk (Norge)',
  'pl-PL': 'Polski (Polska)',
  'pt-BR': 'Português (Brasil)',
  'pt-PT': 'Português (Portugal)',
  'fi-FI': 'Suomi (Suomi)',
  'sv-SE': 'Svenska (Sverige)',
  'vi-VN': 'Tiếng Việt (Việt Nam)',
  'tr-TR': 'Türkçe (Türkiye)',
  'ar-EG': 'العربية (مصر)',
  'zh-CN': '中文 (中国)',
  'ja-JP': '日本語 (日本)',
  'ko-KR': '한국어 (대한민국)',
};

/** The selectable locales. `currentLocale` is added when it is not among them. */
export function listLocaleOptions(currentLocale: string): Option<string>[] {
  const namedLocales = Object.keys(LOCALE_NAMES);
  const locales = namedLocales.includes(currentLocale)
    ? namedLocales
    : [currentLocale, ...namedLocales];
  return locales.map((locale) => ({
    value: locale,
    label: LOCALE_NAMES[locale] ?? locale,
    description: locale,
  }));
}
