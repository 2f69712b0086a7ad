import type { Translation } from '@/lib/i18n/translation';

import type { automationEn } from './en';

export const automationDe: Translation<typeof automationEn> = {
  name: 'Name',
  targets: 'Geräte und Gruppen',
  weekdays: 'Tage',
  daily: 'Täglich',
  action: 'Aktion',
  level: 'Stufe',
  minutes: 'Minuten',
  disabled: 'Deaktiviert',
  noLevels: 'Diese Geräte haben keine Stufen. Sie lassen sich nur ein- und ausschalten.',
  syncStatus: { synced: 'Übertragen', pending: 'Ausstehend', error: 'Fehler' },
  syncFailed: 'Der Controller hat diese Version nicht angenommen und führt noch die vorige aus.',
  openControllers: 'Controller öffnen',
  deleteTitle: '„{{name}}“ löschen?',
  deleted: '„{{name}}“ wurde gelöscht',
};
