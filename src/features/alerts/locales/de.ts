import type { Translation } from '@/lib/i18n/translation';

import type { alertsEn } from './en';

export const alertsDe: Translation<typeof alertsEn> = {
  unread: 'Neu',
  unreadCount: '{{count}} ungelesen',
  noneUnread: 'Alles gelesen',
  localTimes: 'Zeiten in der Ortszeit des Standorts.',
  markAllRead: 'Alle als gelesen markieren',
  filtered: 'Einige Meldungsarten sind ausgeblendet.',
  changeFilter: 'Ändern',
  empty: 'Keine Meldungen',
  emptyHint:
    'Wenn eine Regel auslöst, ein Gerät nicht antwortet oder ein Controller offline geht, sehen Sie es hier.',
  titles: {
    ruleFired: 'Regel „{{name}}“ hat ausgelöst',
    writeFailed: '„{{name}}“ hat nicht geantwortet',
    controllerOffline: 'Verbindung zu „{{name}}“ verloren',
  },
};
