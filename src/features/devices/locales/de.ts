import type { Translation } from '@/lib/i18n/translation';

import type { devicesEn } from './en';

export const devicesDe: Translation<typeof devicesEn> = {
  types: {
    light: 'Leuchte',
    dimmableLight: 'Dimmbare Leuchte',
    motor: 'Motor',
    relay: 'Relais',
    meter: 'Zähler',
  },
  usageKinds: { group: 'Gruppe', schedule: 'Zeitplan', rule: 'Regel' },
  list: {
    kindLabel: 'Anzeigen',
    kinds: { device: 'Geräte', group: 'Gruppen' },
    search: {
      device_zero: 'Geräte suchen',
      device_one: 'In {{count}} Gerät suchen',
      device_other: 'In {{count}} Geräten suchen',
      group_zero: 'Gruppen suchen',
      group_one: 'In {{count}} Gruppe suchen',
      group_other: 'In {{count}} Gruppen suchen',
    },
    firmware: 'FW {{version}}',
    noMatches: 'Nichts passt zu „{{searchText}}“',
  },
  empty: {
    title: 'Noch keine Geräte',
    message:
      'Fügen Sie Leuchten, Motoren und Relais zum Schalten sowie einen Zähler für Leistung und Verbrauch hinzu.',
    askAdmin: 'Ein Admin kann Leuchten, Motoren, Relais und Zähler hinzufügen.',
  },
  badges: {
    pending: 'Wartet',
    confirmed: 'Vom Gerät bestätigt',
    held: 'Gehalten',
    rule: 'Regel',
    noResponse: 'Keine Antwort',
    unconfirmed: 'Unbestätigt',
    unreachable: 'Unbekannt',
    neverSeen: 'Unbekannt',
    notConnected: 'Nicht verbunden',
  },
  writeFailed:
    'Das Gerät folgt seit {{time}} einem Zeitplan oder einer Regel nicht. Der Controller versucht es weiter.',
  reason: {
    states: { on: 'Ein', off: 'Aus', level: 'Auf {{level}}', limited: 'Auf {{level}} begrenzt' },
    heldStates: {
      on: 'Auf Ein gehalten',
      off: 'Auf Aus gehalten',
      level: 'Auf {{level}} gehalten',
    },
    causes: {
      command: 'durch einen Befehl von',
      hold: 'von',
      holdEnd: 'seit dem Ende des Haltens',
      rule: 'durch die Regel',
      ruleEnd: 'seit dem Ende der Regel',
      schedule: 'durch den Zeitplan',
      sweep: 'durch die automatische Abschaltung des Zeitplans',
      atDevice: 'durch Schalten am Gerät',
      initial: 'seit der ersten Meldung',
    },
    unknownPerson: 'einem Teammitglied',
    until: 'bis {{time}}',
    untilReleased: 'bis zur Freigabe',
    next: {
      on: 'Als Nächstes: {{time}} ein.',
      off: 'Als Nächstes: {{time}} aus.',
      level: 'Als Nächstes: {{time}} auf {{level}}.',
    },
    nothingPlanned: 'Keine Änderung geplant.',
  },
  usedBy: {
    title: 'Verwendet von',
    none: 'Von keinem Zeitplan und keiner Regel verwendet.',
    disabled: 'Deaktiviert',
  },
  activity: {
    title: 'Aktivität',
    empty: 'Hier erscheint jede Änderung mit ihrer Ursache.',
    showAll: 'Gesamte Aktivität',
    withDuration: '{{output}} für {{duration}}',
    causes: {
      command: 'von {{name}}',
      hold: 'gehalten von {{name}}',
      holdEnd: 'Halten beendet',
      rule: '{{name}}',
      ruleEnd: '{{name}} beendet',
      schedule: '{{name}}',
      sweep: 'automatische Abschaltung',
      atDevice: 'am Gerät',
      initial: 'erste Meldung',
    },
    releasedBy: 'freigegeben von {{name}}',
  },
  deletion: {
    title: '„{{name}}“ löschen?',
    unitMessage:
      'Bisherige Messwerte bleiben in den Berichten. Das Löschen lässt sich nicht rückgängig machen.',
    groupMessage:
      'Die Geräte bleiben, wie sie sind. Das Löschen lässt sich nicht rückgängig machen.',
    unused: 'Wird nirgends verwendet.',
    used: 'Wird verwendet von:',
    effects: { updated: 'Wird angepasst', deleted: 'Wird mitgelöscht' },
    done: '„{{name}}“ wurde gelöscht',
  },
};
