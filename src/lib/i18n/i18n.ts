// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@watthall/core/accounts/schemas';

import { namespaces } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

function collectResources(language: Language) {
  return Object.fromEntries(
    Object.entries(namespaces).map(([name, translations]) => [name, translations[language]]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: collectResources('en'), de: collectResources('de') },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
