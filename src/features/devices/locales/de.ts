import type { Translation } from '@/lib/i18n/translation';

import type { devicesEn } from './en';

export const devicesDe: Translation<typeof devicesEn> = {
  types: {
    light: 'Leuchte',
    dimmableLight: 'Dimmer',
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
      device_one: 'Geräte suchen',
      device_other: '{{count}} Geräte durchsuchen',
      group_zero: 'Gruppen suchen',
      group_one: 'Gruppen suchen',
      group_other: '{{count}} Gruppen durchsuchen',
    },
    firmware: 'FW {{version}}',
    noMatches: 'Keine Treffer für „{{searchText}}“',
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
    'Das Gerät reagiert seit {{time}} nicht auf Zeitpläne und Regeln. Der Controller versucht es weiter.',
  reason: {
    states: {
      on: 'Eingeschaltet',
      off: 'Ausgeschaltet',
      level: 'Auf {{level}}\u00a0% gestellt',
      limited: 'Auf {{level}}\u00a0% begrenzt',
    },
    heldStates: {
      on: 'Auf „Ein“ gehalten',
      off: 'Auf „Aus“ gehalten',
      level: 'Auf {{level}}\u00a0% gehalten',
    },
    causes: {
      command: 'von',
      hold: 'von',
      holdEnd: 'seit der Freigabe',
      rule: 'durch die Regel',
      ruleEnd: 'seit dem Ende der Regel',
      schedule: 'durch den Zeitplan',
      sweep: 'durch die automatische Abschaltung des Zeitplans',
      atDevice: 'direkt am Gerät',
      initial: 'seit der ersten Rückmeldung',
    },
    unknownPerson: 'einem Teammitglied',
    until: 'bis {{time}}',
    untilReleased: 'bis zur Freigabe',
    next: {
      on: 'Als Nächstes: {{time}} ein.',
      off: 'Als Nächstes: {{time}} aus.',
      level: 'Als Nächstes: {{time}} auf {{level}}\u00a0%.',
    },
    nothingPlanned: 'Keine Änderung geplant.',
  },
  usedBy: {
    title: 'Verwendet von',
    none: 'Kommt in keinem Zeitplan und keiner Regel vor.',
  },
  activity: {
    title: 'Aktivität',
    empty: 'Hier erscheint jede Änderung mit ihrer Ursache.',
    showAll: 'Gesamte Aktivität',
    withDuration: '{{output}} für {{duration}}',
    causes: {
      command: 'von {{name}}',
      hold: 'gehalten von {{name}}',
      holdEnd: 'freigegeben',
      rule: '{{name}}',
      ruleEnd: '{{name}} beendet',
      schedule: '{{name}}',
      sweep: 'automatische Abschaltung',
      atDevice: 'am Gerät',
      initial: 'erste Rückmeldung',
    },
    releasedBy: 'freigegeben von {{name}}',
  },
  deletion: {
    title: '„{{name}}“ löschen?',
    unitMessage:
      'Bisherige Messwerte bleiben in den Berichten. Das Löschen lässt sich nicht rückgängig machen.',
    groupMessage:
      'Die Geräte werden nicht gelöscht. Was ein Zeitplan oder eine Regel über diese Gruppe eingeschaltet hat, kann ausgehen. Das Löschen lässt sich nicht rückgängig machen.',
    unused: 'Wird nirgends verwendet.',
    used: 'Wird verwendet von:',
    effects: { updated: 'Wird angepasst', deleted: 'Wird mitgelöscht' },
    done: '„{{name}}“ wurde gelöscht',
  },
};
