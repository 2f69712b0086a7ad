import type { Translation } from '@/lib/i18n/translation';

import type { energyMixEn } from './en';

export const energyMixDe: Translation<typeof energyMixEn> = {
  title: 'Energiemix',
  subtitle: 'Die CO₂-Bilanz nutzt den Mix, der am jeweiligen Tag galt. Sie umfasst nur Strom.',
  add: 'Energiemix festlegen',
  change: 'Mix ändern',
  empty: 'Noch kein Energiemix',
  emptyHint:
    'Geben Sie an, woher der Strom kommt, um eine CO₂-Bilanz für diesen Standort zu erhalten.',
  emptyViewerHint: 'Eine CO₂-Bilanz gibt es, sobald ein Bediener oder Admin den Mix festlegt.',
  kinds: {
    grid: 'Netz',
    solar: 'Solar',
    gas: 'Gasgenerator',
    diesel: 'Dieselgenerator',
    other: 'Sonstige',
  },
  scopes: {
    scope1: 'Scope 1',
    scope2: 'Scope 2',
    none: 'Kein Scope',
    unassigned: 'Scope nicht zugeordnet',
  },
  current: 'Aktuell',
  validFrom: 'Ab {{date}}',
  validUntil: 'Bis {{date}}',
  coversEarlierDates: 'Gilt auch für die Zeit davor',
  noNote: 'Ohne Quellenangabe',
  blendedFactor: 'Gesamter Mix',
  factor: '{{factor}} kg CO₂/kWh',
  editMix: 'Mix ab {{date}} bearbeiten',
  deleteMix: 'Mix ab {{date}} löschen',
  deleteTitle: 'Den Mix ab {{date}} löschen?',
  deleteMessage: 'Für seinen Zeitraum gilt dann der benachbarte Mix. Das ändert die CO₂-Werte.',
  deleteOnlyMessage: 'Ohne Mix hat dieser Standort keine CO₂-Bilanz.',
  deleteConfirm: 'Mix löschen',
  modeQuestion: 'Ist das eine Korrektur oder ein neuer Mix?',
  modeRequired: 'Wählen Sie, ob Sie den Mix korrigieren oder einen neuen beginnen.',
  modes: { correct: 'Mix korrigieren', startNew: 'Neuen Mix beginnen' },
  modeHints: {
    correct: 'Die CO₂-Werte ändern sich für den ganzen Zeitraum dieses Mixes, auch rückwirkend.',
    startNew: 'Der neue Mix gilt von seinem ersten Tag an, bis der nächste beginnt.',
  },
  firstMixHint: 'Der erste Mix gilt auch für die gesamte Zeit davor.',
  sharesExplanation:
    'Die Anteile beschreiben, was die Zähler messen, die in die Summe eingehen. Ein Zähler am Netzanschluss misst 100 % Netzstrom, auch mit Solaranlage auf dem Dach.',
  fields: {
    validFrom: 'Gültig ab',
    kind: 'Energiequelle',
    share: 'Anteil',
    factor: 'CO₂-Faktor',
    note: 'Quelle des Faktors',
  },
  factorHints: {
    grid: 'Verwenden Sie den veröffentlichten standortbasierten Faktor für das Netz Ihres Landes.',
    solar: 'Solarstrom verursacht bei der Erzeugung keine Emissionen.',
    gas: 'Pro erzeugter kWh. Der Faktor des Gases selbst beträgt nur etwa ein Drittel davon.',
    diesel: 'Pro erzeugter kWh. Der Faktor des Diesels selbst beträgt nur etwa ein Drittel davon.',
    other: 'Zählt zur Summe, wird aber keinem Scope zugeordnet.',
  },
  notePlaceholder: 'Herausgeber und Jahr',
  estimate: 'Schätzwert',
  estimateNote: 'Schätzwert für einen typischen Generator',
  addSource: 'Energiequelle hinzufügen',
  shareTotal: '{{total}} %',
  problems: {
    factorInGrams: 'Geben Sie höchstens 2 kg ein. Beispiel: 380 g sind 0,38 kg.',
    mixDateInUse:
      'An diesem Tag beginnt bereits ein Mix. Wählen Sie einen anderen Tag oder korrigieren Sie den vorhandenen Mix.',
    shareTotal:
      'Die Anteile müssen zusammen 100 % ergeben, derzeit sind es {{totalPct, number}} %.',
  },
};
