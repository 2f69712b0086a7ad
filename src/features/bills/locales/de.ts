import type { Translation } from '@/lib/i18n/translation';

import type { billsEn } from './en';

export const billsDe: Translation<typeof billsEn> = {
  title: 'Stromrechnungen',
  subtitle: 'Berichte verwenden Rechnungen für alle Tage ohne Zählerwerte.',
  add: 'Neue Rechnung',
  edit: 'Rechnung bearbeiten',
  empty: 'Noch keine Rechnungen',
  emptyHint:
    'Mit Rechnungen berichten Sie über die Zeit vor dem Einbau der Zähler oder über einen Standort ohne Zähler.',
  emptyViewerHint: 'Bediener und Admins können Rechnungen hinzufügen.',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  kwhPerDay: '{{kwh}} kWh pro Tag',
  fields: {
    location: 'Standort',
    from: 'Erster Tag',
    to: 'Letzter Tag',
    kwh: 'Stromverbrauch',
    reference: 'Referenz',
  },
  periodHint:
    'Beginnt eine Rechnung an dem Tag, an dem eine andere endet, zählt dieser Tag zur späteren.',
  referenceHint: 'Optional. Mit der Rechnungsnummer lässt sich der Beleg bei einer Prüfung finden.',
  deleteTitle: 'Diese Rechnung löschen?',
  deleteMessage: 'Der Verbrauch ({{period}}) zählt dann in keinem Bericht mehr.',
  deleteConfirm: 'Rechnung löschen',
  import: {
    open: 'Import',
    title: 'Rechnungen importieren',
    introduction:
      'Eine CSV-Datei kann die Rechnungen aller Standorte enthalten. Sie sehen zuerst eine Vorschau; bereits gespeicherte Rechnungen werden übersprungen.',
    template: 'Vorlage herunterladen',
    headers: {
      location: '„Standort“ oder „location“',
      from: '„Von“ oder „from“',
      to: '„Bis“ oder „to“',
      kwh: '„Verbrauch (kWh)“ oder „kwh“',
      reference: '„Referenz“ oder „reference“',
    },
    columns: {
      location: 'Der Name des Standorts in Watthall',
      from: 'Der erste Tag, etwa 01.01.2025',
      to: 'Der letzte Tag',
      kwh: 'Der Stromverbrauch in kWh',
      reference: 'Optional, etwa die Rechnungsnummer',
    },
    limits: 'Bis zu {{rows}} Rechnungen und {{megabytes}} MB pro Datei.',
    choose: 'Datei wählen',
    chooseAnother: 'Andere Datei',
    tooLarge: 'Diese Datei ist größer als {{megabytes}} MB. Teilen Sie sie auf.',
    dateQuestion: 'Welches Datum ist „{{value}}“ in Zeile {{row}}?',
    dateOrders: {
      dmy: '{{date}} (Tag zuerst)',
      mdy: '{{date}} (Monat zuerst)',
      ymd: '{{date}} (Jahr zuerst)',
    },
    numberQuestion: 'Wie viel ist „{{value}}“ in Zeile {{row}}?',
    approximateKwh: 'Etwa {{kwh}} kWh',
    answerFirst: 'Diese Datei lässt sich unterschiedlich lesen. Ihre Antwort gilt für alle Zeilen.',
    problemCount_one:
      'Der Import ist noch nicht möglich. Beheben Sie dieses Problem in der Datei und wählen Sie sie erneut.',
    problemCount_other:
      'Der Import ist noch nicht möglich. Beheben Sie diese {{count}} Probleme in der Datei und wählen Sie sie erneut.',
    moreProblems: 'Und {{count}} weitere.',
    rowPosition: 'Zeile {{row}}',
    preview: 'Rechnungen in der Datei',
    period: 'Zeitraum',
    status: 'Status',
    statuses: { new: 'Neu', duplicate: 'Vorhanden' },
    locationCount_one: '{{count}} Standort',
    locationCount_other: '{{count}} Standorte',
    summary_zero: 'Alle Rechnungen dieser Datei sind bereits gespeichert.',
    summary_one: '{{count}} neue Rechnung mit {{kwh}} kWh.',
    summary_other: '{{count}} neue Rechnungen für {{locations}}, insgesamt {{kwh}} kWh.',
    skipped_one: '{{count}} bereits vorhandene Rechnung wird übersprungen.',
    skipped_other: '{{count}} bereits vorhandene Rechnungen werden übersprungen.',
    submit_zero: 'Importieren',
    submit_one: '{{count}} importieren',
    submit_other: '{{count}} importieren',
    done_one: '{{count}} Rechnung importiert',
    done_other: '{{count}} Rechnungen importiert',
  },
  problems: {
    ambiguousLocation:
      'Mehrere Standorte heißen „{{value}}“. Benennen Sie einen um oder nutzen Sie die ID aus der Vorlage.',
    billOverlap:
      'Der Zeitraum überschneidet sich mit der gespeicherten Rechnung vom {{from}} bis {{to}}.',
    brokenQuotes: 'Ein Anführungszeichen ist nicht richtig geschlossen.',
    emptyCell: 'Die Zelle ist leer.',
    extraCells:
      'Die Zeile hat mehr Zellen als die Kopfzeile. Setzen Sie Zellen, die das Trennzeichen enthalten, in Anführungszeichen.',
    formatMismatch: '„{{value}}“ passt nicht zum gewählten Format.',
    importRejected:
      'Es wurde nichts importiert, weil sich die gespeicherten Daten geändert haben. Prüfen Sie die Vorschau.',
    invalidDate: '„{{value}}“ ist kein gültiges Datum. Erwartet wird zum Beispiel 31.01.2025.',
    invalidNumber: '„{{value}}“ ist keine Zahl in kWh.',
    kwhOutOfRange: 'Der Verbrauch muss zwischen 0 und 1 Milliarde kWh liegen.',
    missingColumn: 'In der Kopfzeile fehlt die Überschrift {{header}}.',
    missingHeader:
      'Es gibt keine Kopfzeile mit „Standort“, „Von“, „Bis“ und „kWh“. Speichern Sie die Tabelle als CSV oder nutzen Sie die Vorlage.',
    noBills: 'Unter der Kopfzeile stehen keine Rechnungen.',
    overlapsRow:
      'Der Zeitraum überschneidet sich mit der Rechnung in Zeile {{otherRow}} vom {{from}} bis {{to}}.',
    referenceTooLong: 'Verwenden Sie höchstens 100 Zeichen.',
    repeatedColumn: 'Die Kopfzeile enthält diese Spalte mehrfach.',
    tooManyBills: 'Diese Datei hat mehr als {{limit, number}} Zeilen. Teilen Sie sie auf.',
    tooManyColumns: 'Diese Datei hat mehr als {{limit}} Spalten. Entfernen Sie die überflüssigen.',
    unsupportedEncoding:
      'Der Text dieser Datei ist nicht lesbar. Speichern Sie sie als „CSV UTF-8“.',
    unknownLocation: 'Kein Standort heißt „{{value}}“. Die Vorlage enthält alle Namen.',
    workbookFile:
      'Das ist eine Arbeitsmappe. Speichern Sie das Tabellenblatt als „CSV UTF-8“ und wählen Sie diese Datei.',
  },
};
