import type { Translation } from '@/lib/i18n/translation';

import type { settingsEn } from './en';

export const settingsDe: Translation<typeof settingsEn> = {
  subtitle: 'Gelten nur für Sie, auf all Ihren Geräten',
  version: 'Watthall {{version}}',
  account: { title: 'Konto', signedIn: 'Angemeldet', role: 'Ihre Rolle: {{role}}' },
  language: {
    title: 'Sprache und Region',
    explanation: 'Die Region bestimmt das Zahlen- und Datumsformat, auch in Exporten.',
    language: 'Sprache',
    locale: 'Region',
    followDevice: 'Systemeinstellung',
    sample: 'Beispiel: {{sample}}',
  },
  timeout: {
    title: 'Sicherheit',
    explanation: 'Bleibt die App länger im Hintergrund, werden Sie abgemeldet.',
    label: 'Zeitlimit im Hintergrund',
    unit: 'Minuten',
    range: 'Von 5 bis 240 Minuten.',
  },
  alerts: {
    explanation: 'Wählen Sie, was in Ihren Meldungen erscheint.',
    kinds: {
      ruleFired: 'Eine Regel löst aus',
      writeFailed: 'Ein Gerät antwortet nicht',
      controllerOffline: 'Ein Controller geht offline',
    },
  },
};
