import type { Translation } from '@/lib/i18n/translation';

import type { automationEn } from './en';

export const automationDe: Translation<typeof automationEn> = {
  name: 'Name',
  targets: 'Geräte und Gruppen',
  weekdays: 'Tage',
  action: 'Aktion',
  level: 'Stufe',
  minutes: 'Minuten',
  disabled: 'Deaktiviert',
  noLevels: 'Keines dieser Geräte hat Stufen. Schalten Sie sie stattdessen ein oder aus.',
  syncStatus: { synced: 'Übertragen', pending: 'Ausstehend', error: 'Fehler' },
  syncFailed: 'Der Controller hat diese Version nicht angenommen und führt noch die vorige aus.',
  openControllers: 'Controller öffnen',
  deleteTitle: '„{{name}}“ löschen?',
  deleted: '„{{name}}“ wurde gelöscht',
};
