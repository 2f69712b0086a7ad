import type { Translation } from '@/lib/i18n/translation';

import type { liveEn } from './en';

export const liveDe: Translation<typeof liveEn> = {
  badge: {
    none: 'Kein Controller',
    unknown: 'Controller-Status unbekannt',
    online_one: 'Controller online',
    online_other: '{{count}} Controller online',
    offline_one: 'Controller offline',
    offline_other: '{{offlineCount}} von {{count}} Controllern offline',
  },
  banner: {
    stale: 'Nicht aktuell – Werte von {{time}}',
    offline:
      '„{{name}}“ ist seit {{time}} offline. Die zugehörigen Geräte lassen sich von hier nicht schalten.',
    severalOffline:
      '{{offlineCount}} Controller sind offline. Die zugehörigen Geräte lassen sich von hier nicht schalten.',
    neverConnected:
      '„{{name}}“ hat sich noch nicht verbunden. Starten Sie den Controller mit Seriennummer und Schlüssel.',
  },
};
