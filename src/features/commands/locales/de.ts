import type { Translation } from '@/lib/i18n/translation';

import type { commandsEn } from './en';

export const commandsDe: Translation<typeof commandsEn> = {
  outputs: { on: 'Ein', off: 'Aus', level: 'Stufe {{level}}', limited: 'Auf {{level}} begrenzt' },
  actions: {
    on: 'einschalten',
    off: 'ausschalten',
    level: 'auf {{level}} stellen',
    limited: 'auf {{level}} begrenzen',
  },
  buttons: {
    device: { on: 'Einschalten', off: 'Ausschalten' },
    group: { on: 'Alle ein', off: 'Alle aus' },
  },
  unknown: 'Unbekannt',
  levelLabel: 'Stufe von {{name}}',
  waiting: {
    on: 'Warten auf das Gerät · war ein',
    off: 'Warten auf das Gerät · war aus',
    level: 'Warten auf das Gerät · war {{level}}',
    unknown: 'Warten auf das Gerät',
  },
  noResponse: 'Gerät hat nicht geantwortet',
  unconfirmed: 'Befehl nicht bestätigt',
  unconfirmedHint: 'Die Verbindung brach ab. Ob {{name}} geschaltet hat, ist unbekannt.',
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
