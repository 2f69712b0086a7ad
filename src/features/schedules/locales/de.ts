import type { Translation } from '@/lib/i18n/translation';

import type { schedulesEn } from './en';

export const schedulesDe: Translation<typeof schedulesEn> = {
  add: 'Neuer Zeitplan',
  save: 'Zeitplan speichern',
  delete: 'Zeitplan löschen',
  deleteMessage:
    'Die Geräte behalten ihren aktuellen Zustand. Das Löschen lässt sich nicht rückgängig machen.',
  showSettings: 'Einstellungen des Zeitplans',
  hideSettings: 'Einstellungen des Zeitplans ausblenden',
  deviceCount_one: '{{count}} Gerät',
  deviceCount_other: '{{count}} Geräte',
  moreTargets: '+{{remainingCount}}',
  copyDay: '{{weekday}} auf andere Tage kopieren',
  noSlots: 'Fügen Sie der Woche mindestens ein Zeitfenster hinzu.',
  slotsError: 'Zeitfenster: {{error}}',
  startFromHours: 'Öffnungszeiten übernehmen',
  empty: {
    title: 'Noch keine Zeitpläne',
    message:
      'Ein Zeitplan schaltet und dimmt Geräte jede Woche zu festen Zeiten, auch wenn diese App geschlossen ist.',
  },
  closedDays: { none: 'Keine geplant', noneHint: 'Feiertage in den Einstellungen eintragen' },
  grid: {
    shortSlots: 'Kurze Zeitfenster:',
    viewHint: 'Schließzeiten sind grau hinterlegt.',
    editHint:
      'Tippen Sie auf ein Zeitfenster oder eine freie Stelle. Schließzeiten sind grau hinterlegt.',
  },
  day: { open: 'Geöffnet {{time}}', closed: 'Geschlossen' },
  slot: {
    add: 'Neues Zeitfenster',
    addAt: 'Zeitfenster am {{time}} hinzufügen',
    edit: 'Zeitfenster bearbeiten',
    remove: 'Zeitfenster entfernen',
    apply: 'Übernehmen',
    start: 'Beginn',
    end: 'Ende',
    endsNextDay: 'Endet am nächsten Tag',
    until: 'bis {{time}}',
    continued: 'Fortsetzung von {{slot}}',
    actions: { on: 'Ein', off: 'Aus', setLevel: 'Stufe einstellen' },
    onHint: 'Am Ende gehen die Geräte aus, sofern dann kein anderes Zeitfenster beginnt.',
    offHint: 'Zu Beginn gehen die Geräte aus. Am Ende wird nichts eingeschaltet.',
    levelHint: 'Geräte ohne Stufen gehen bei jeder Stufe über 0 an.',
  },
  overlap: {
    withDevices: '{{slot}} überschneidet sich mit {{other}}. Betroffen: {{devices}}.',
    withoutDevices: '{{slot}} überschneidet sich mit {{other}}.',
    inSchedule: '{{time}} in „{{name}}“',
    count_one: '{{count}} Überschneidung',
    count_other: '{{count}} Überschneidungen',
    more_one: 'Es gibt {{count}} weitere Überschneidung.',
    more_other: 'Es gibt {{count}} weitere Überschneidungen.',
  },
  options: {
    enabled: 'Aktiviert',
    enabledHint: 'Beim Deaktivieren bleiben die Geräte, wie sie sind.',
    runsOnClosedDays: 'Auch an Schließtagen',
    runsOnClosedDaysHint: 'Sonst wird an Feiertagen nichts eingeschaltet.',
    sweep: 'Vergessene Geräte ausschalten',
    sweepHint: 'Für Geräte, die außerhalb der Zeitfenster von Hand eingeschaltet werden.',
    sweepMin: 'Wieder aus nach',
  },
  summary: {
    disabled: 'Dieser Zeitplan ist deaktiviert und schaltet nichts.',
    runsOnClosedDays: 'Läuft auch an Schließtagen.',
    skipsClosedDays: 'An Schließtagen wird nichts eingeschaltet.',
    sweep:
      'Ein außerhalb der Zeitfenster von Hand eingeschaltetes Gerät geht nach {{duration}} aus.',
  },
  problems: { emptySlot: 'Beginn und Ende müssen sich unterscheiden.' },
};
