import type { Translation } from '@/lib/i18n/translation';

import type { groupsEn } from './en';

export const groupsDe: Translation<typeof groupsEn> = {
  groupOfDevices_one: 'Gruppe mit {{count}} Gerät',
  groupOfDevices_other: 'Gruppe mit {{count}} Geräten',
  namesAndMore_one: '{{names}} und {{count}} weiteres',
  namesAndMore_other: '{{names}} und {{count}} weitere',
  chooseTargets: 'Geräte oder Gruppen wählen',
  noDevices: 'Hier gibt es noch nichts zu schalten. Ein Admin kann Geräte hinzufügen.',
  onCount: '{{onCount}} von {{total}} an',
  unknownCount: '{{unknownCount}} unbekannt',
  waiting: 'Warten · {{confirmedCount}} von {{total}} bestätigt',
  holdHint: 'Gilt, sobald Sie diese Gruppe hier schalten oder dimmen.',
  held_one: '{{count}} Gerät wird gehalten. Zeitpläne und Regeln schalten es nicht.',
  held_other: '{{count}} Geräte werden gehalten. Zeitpläne und Regeln schalten sie nicht.',
  members: 'Geräte',
  add: 'Gruppe hinzufügen',
  edit: 'Gruppe bearbeiten',
  delete: 'Gruppe löschen',
  name: 'Name',
  chooseMembers: 'Geräte wählen',
  empty: {
    title: 'Noch keine Gruppen',
    message:
      'Eine Gruppe schaltet mehrere Geräte auf einmal, von Hand, per Zeitplan oder per Regel.',
  },
  problems: {
    unknownTarget: 'Ein gewähltes Gerät oder eine Gruppe existiert nicht mehr. Wählen Sie erneut.',
    overlap:
      '„{{deviceName}}“ wäre gleichzeitig in „{{scheduleName}}“ und „{{otherScheduleName}}“ ({{start}}–{{end}}). Die Zeitfenster dürfen sich nicht überschneiden.',
    multipleControllers:
      '„{{unitName}}“ und „{{otherUnitName}}“ hängen an verschiedenen Controllern, aber die Regel „{{ruleName}}“ kann nur einen Controller nutzen.',
  },
};
