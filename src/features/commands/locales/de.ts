import type { Translation } from '@/lib/i18n/translation';

import type { commandsEn } from './en';

export const commandsDe: Translation<typeof commandsEn> = {
  outputs: {
    on: 'Ein',
    off: 'Aus',
    level: '{{level}}\u00a0%',
    limited: 'Auf {{level}}\u00a0% begrenzt',
  },
  actions: {
    on: 'einschalten',
    off: 'ausschalten',
    level: 'auf {{level}}\u00a0% stellen',
    limited: 'auf {{level}}\u00a0% begrenzen',
  },
  buttons: {
    device: { on: 'Einschalten', off: 'Ausschalten' },
    group: { on: 'Alle ein', off: 'Alle aus' },
  },
  unknown: 'Unbekannt',
  levelLabel: 'Stufe von {{name}}',
  waiting: {
    on: 'Warten auf das Gerät · war an',
    off: 'Warten auf das Gerät · war aus',
    level: 'Warten auf das Gerät · war {{level}}\u00a0%',
    unknown: 'Warten auf das Gerät',
  },
  noResponse_one: 'Gerät hat nicht geantwortet',
  noResponse_other: '{{count}} Geräte haben nicht geantwortet',
  unconfirmed: 'Befehl nicht bestätigt',
  unconfirmedHint:
    'Die Verbindung wurde unterbrochen. Ob „{{name}}“ geschaltet hat, ist unbekannt.',
  notLive: 'Nicht aktuell · Stand {{time}}',
  confirmedCount: '{{confirmedCount}} von {{total}} bestätigt',
  noResponseFrom: 'Keine Antwort: {{names}}',
  hold: {
    label: 'Halten',
    none: 'Bis zur nächsten Änderung',
    untilReleased: 'Bis zur Freigabe',
    release: 'Freigeben',
  },
  problems: {
    notSwitchable: '„{{deviceName}}“ ist ein Zähler und lässt sich nicht schalten.',
    levelNotSupported: 'Dieses Gerät lässt sich nur ein- und ausschalten.',
  },
};
