import type { Translation } from '@/lib/i18n/translation';

import type { chartsEn } from './en';

export const chartsDe: Translation<typeof chartsEn> = {
  closed: 'Geschlossen',
  on: 'Ein',
  off: 'Aus',
  noData: 'Keine Daten',
  empty: 'Für diesen Zeitraum gibt es keine Messwerte.',
  loadFailed: 'Laden Sie die Seite neu, um das Diagramm zu sehen.',
  range: '{{title}}, von {{from}} bis {{to}}.',
  seriesSummary: '{{label}}: Tiefstwert {{lowest}}, Höchstwert {{highest}}, zuletzt {{latest}}.',
  barSummary: '{{barCount}} Balken. Niedrigster: {{lowest}} Höchster: {{highest}}',
  gaps_one: '{{count}} Lücke in den Messwerten.',
  gaps_other: '{{count}} Lücken in den Messwerten.',
};
