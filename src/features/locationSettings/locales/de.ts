import type { Translation } from '@/lib/i18n/translation';

import type { locationSettingsEn } from './en';

export const locationSettingsDe: Translation<typeof locationSettingsEn> = {
  sections: {
    general: 'Allgemein',
    hours: 'Öffnungszeiten',
    closedDays: 'Schließtage',
    energyMix: 'Energiemix',
    bills: 'Rechnungen',
    social: 'Sozialdaten',
    controllers: 'Controller',
  },
  summaries: {
    noFloorArea: 'Fläche fehlt',
    hours: '{{hours}} Std. pro Woche',
    closedDays_zero: 'Keine geplant',
    closedDays_one: '{{count}} geplant',
    closedDays_other: '{{count}} geplant',
    noMix: 'Fehlt für die CO₂-Bilanz',
    bills: 'Bis {{date}}',
    social: 'Bis {{year}}',
    empty: 'Noch nichts erfasst',
    controllers_zero: 'Noch keine',
    controllers_one: '{{count}} Controller',
    controllers_other: '{{count}} Controller',
  },
  general: {
    floorArea: 'Fläche',
    floorAreaHint: 'Optional. Ergibt kWh/m² in der Scorecard.',
    outdoorCo2: 'CO₂ der Außenluft',
    outdoorCo2Hint: 'Basis der Grenzwerte von ASHRAE 62.1 und EN 16798-1.',
    timeZoneWarning:
      'Zeitpläne schalten dann nach der neuen Zeitzone, und vergangene Tage werden darin neu berechnet.',
  },
  hours: {
    historyNote:
      'Diese Zeiten gelten auch rückwirkend: Nach einer Änderung werden Auslastung und Raumklima für die Vergangenheit neu berechnet.',
    opens: '{{weekday}} öffnet',
    closes: '{{weekday}} schließt',
    closed: 'Geschlossen',
    allDay: '24 h',
    allDayOn: '{{weekday}} 24 h geöffnet',
    closesNextDay: 'Schließt nach Mitternacht, am Folgetag',
  },
  copyDay: '{{weekday}} auf andere Tage kopieren',
  closedDays: {
    subtitle:
      'Berichte und Regeln werten diese Tage als geschlossen; Zeitpläne können sie auslassen.',
    add: 'Schließtage hinzufügen',
    edit: 'Schließtage bearbeiten',
    empty: 'Keine Schließtage',
    emptyHint: 'Tragen Sie Feiertage und Betriebsferien ein, damit im leeren Gebäude nichts läuft.',
    emptyViewerHint: 'Bediener und Admins können Feiertage und Betriebsferien eintragen.',
    name: 'Anlass',
    namePlaceholder: 'z. B. Ostern',
    from: 'Erster Tag',
    to: 'Letzter Tag',
    past: 'Vorbei',
    removeTitle: '„{{name}}“ entfernen?',
    removeMessage: '{{period}}: Es gelten dann wieder die üblichen Öffnungszeiten.',
    removeConfirm: 'Entfernen',
  },
  deletion: {
    title: 'Standort löschen',
    consequences:
      'Seine Geräte, Zeitpläne und Regeln werden gelöscht und von den Controllern nicht mehr ausgeführt. Er verschwindet sofort aus allen Berichten; seine Messwerte werden nach 30 Tagen gelöscht. Das lässt sich nicht rückgängig machen.',
    packHint: 'Das Partnerpaket enthält seine Kennzahlen und Messwerte für eine spätere Prüfung.',
    exportPack: 'Erst Partnerpaket exportieren',
    typeName: 'Geben Sie zur Bestätigung „{{name}}“ ein',
    confirm: 'Endgültig löschen',
    done: '„{{name}}“ wurde gelöscht',
  },
  problems: { nameMismatch: 'Das ist nicht der Name dieses Standorts.' },
};
