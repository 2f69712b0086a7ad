import type { Translation } from '@/lib/i18n/translation';

import type { sensorsEn } from './en';

export const sensorsDe: Translation<typeof sensorsEn> = {
  kindLabel: 'Anzeigen',
  kinds: { sensor: 'Sensoren', input: 'Eingänge' },
  input: 'Eingang',
  history: 'Verlauf',
  channel: 'Kanal {{channel}}',
  firmware: 'Firmware {{version}}',
  firmwareUnknown: 'Firmware unbekannt',
  seen: 'Kontakt {{time}}',
  neverSeen: 'noch kein Kontakt',
  sort: {
    label: 'Sortieren nach',
    name: 'Name',
    lastSeen: 'Letzter Kontakt',
    ascending: 'Aufsteigend sortiert. Reihenfolge umkehren',
    descending: 'Absteigend sortiert. Reihenfolge umkehren',
  },
  states: { on: 'Ein', off: 'Aus', unknown: 'Unbekannt' },
  status: {
    unreachable: 'Nicht aktuell',
    neverSeen: 'Noch kein Wert',
    notConnected: 'Nicht verbunden',
  },
  hints: {
    unreachable:
      'Nicht aktuell: Der letzte Wert ist von {{time}}. Prüfen Sie die Stromversorgung und die Verbindung zum Controller.',
    controllerOffline:
      'Nicht aktuell: Der Controller ist offline. Der letzte Wert ist von {{time}}.',
    neverSeen:
      'Es ist noch kein Wert eingetroffen. Prüfen Sie die Stromversorgung und ob der Controller online ist.',
    notConnected: 'Nicht verbunden. Ein Admin kann unter „Einrichtung“ die Hardware zuordnen.',
  },
  air: {
    title: 'Raumluftqualität',
    noReading: 'Kein Wert',
    someConventions: '* Festlegung von Watthall; die übrigen Grenzwerte stammen aus der Norm.',
    allConventions: '* Festlegung von Watthall.',
    latestOnly: 'Die Anzeigen bewerten den letzten Messwert, Berichte dagegen Mittelwerte.',
    threshold: 'Gestrichelte Linie: gut bis {{value}}',
  },
  empty: {
    sensor: {
      title: 'Noch keine Sensoren',
      message:
        'Sensoren messen CO₂, Temperatur, Luftfeuchte und Feinstaub für Regeln und den Raumklimabericht.',
    },
    input: {
      title: 'Noch keine Eingänge',
      message:
        'Ein Eingang ist ein Ein/Aus-Signal, das eine Regel auslösen kann, etwa ein Bewegungsmelder oder Türkontakt.',
    },
    askAdmin: 'Ein Admin kann einen hinzufügen.',
  },
};
