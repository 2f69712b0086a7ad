import type { Translation } from '@/lib/i18n/translation';

import type { exportsEn } from './en';

export const exportsDe: Translation<typeof exportsEn> = {
  start: 'Exportieren',
  running: 'Export läuft. Lassen Sie Watthall geöffnet.',
  progress: 'Fortschritt des Exports',
  finished: 'Export abgeschlossen',
  failed: 'Es wurde keine Datei exportiert. {{cause}}',
  interrupted:
    'Der Download wurde unterbrochen. Prüfen Sie Verbindung und freien Speicher und versuchen Sie es erneut.',
  cancel: 'Export abbrechen',
  cancelTitle: 'Export abbrechen?',
  cancelMessage: 'Er läuft noch. Es wird keine Datei gespeichert.',
  continue: 'Weiter exportieren',
  csv: { title: 'CSV exportieren' },
  locale: {
    label: 'Zahlenformat',
    commaHint: '1234,5 mit Semikolons zwischen den Spalten',
    pointHint: '1234.5 mit Kommas zwischen den Spalten',
  },
  pack: {
    title: 'Partnerpaket',
    explanation:
      'Eine ZIP-Datei, mit der sich bei einer Prüfung jede Zahl nachrechnen lässt: Summen, Faktoren, Rechnungen, Grenzwerte, Einzelwerte und die Methode.',
    standard: 'Norm für Luftqualität',
    includeRaw: 'Rohmesswerte beilegen',
    includeRawHint: 'Macht die Datei größer. Viertelstundenwerte sind immer enthalten.',
  },
  readiness: {
    complete: 'Für diese Standorte und diesen Zeitraum fehlt nichts.',
    issueCount_one: '{{count}} Angabe fehlt. Sie können trotzdem exportieren.',
    issueCount_other: '{{count}} Angaben fehlen. Sie können trotzdem exportieren.',
    issues: {
      noEnergy: 'Keine Zählerwerte oder Rechnungen',
      lowEnergyCoverage: 'Messwerte und Rechnungen decken {{share}} des Zeitraums ab',
      noMix: 'Kein Energiemix, daher keine CO₂-Bilanz',
      noFloorArea: 'Keine Fläche, daher keine kWh/m²',
      lowAirCoverage: 'Luftmesswerte decken {{share}} der Öffnungszeit ab',
      noSocialData: 'Keine Sozialdaten',
    },
    links: {
      noEnergy: 'Rechnungen',
      lowEnergyCoverage: 'Rechnungen',
      noMix: 'Mix festlegen',
      noFloorArea: 'Fläche eingeben',
      lowAirCoverage: 'Sensoren prüfen',
      noSocialData: 'Daten eingeben',
    },
  },
  problems: {
    tooManyExports:
      'Es laufen bereits {{limit}} Exporte. Versuchen Sie es erneut, sobald einer fertig ist.',
    historyUpdating:
      'Ein Controller lädt noch ältere Messwerte hoch. Versuchen Sie es in einigen Minuten erneut.',
  },
};
