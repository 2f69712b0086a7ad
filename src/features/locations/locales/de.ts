import type { Translation } from '@/lib/i18n/translation';

import type { locationsEn } from './en';

export const locationsDe: Translation<typeof locationsEn> = {
  header: {
    fallbackTitle: 'Standort',
    localTime: '{{time}} Ortszeit',
    open: 'geöffnet',
    openUntil: 'geöffnet bis {{time}}',
    closed: 'geschlossen',
    closedUntil: 'geschlossen bis {{time}}',
  },
  list: {
    add: 'Standort hinzufügen',
    empty: 'Fügen Sie Ihren ersten Standort hinzu',
    emptyHint: 'Ein Standort ist ein Gebäude oder Gebäudeteil mit eigenen Geräten und Berichten.',
    emptyAskAdmin:
      'Nur Admins können Standorte hinzufügen. Wenden Sie sich an einen Admin Ihrer Organisation.',
  },
  views: { label: 'Ansicht', map: 'Karte', table: 'Tabelle' },
  map: {
    cluster: '{{count}} Standorte in diesem Gebäude',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
  },
  table: { name: 'Name', floorArea: 'Fläche' },
  fields: {
    name: 'Name des Standorts',
    address: 'Adresse',
    addressPlaceholder: 'Straße, PLZ Ort',
    latitude: 'Breitengrad',
    latitudeHint: 'Z. B. 48,137° N',
    longitude: 'Längengrad',
    longitudeHint: 'Z. B. 11,575° O',
    usePosition: 'Meine Position verwenden',
    positionFailed:
      'Ihre Position ist nicht verfügbar. Erlauben Sie den Standortzugriff in den Einstellungen oder geben Sie die Koordinaten ein.',
    timeZone: 'Zeitzone',
    timeZoneSearch: 'Stadt oder Land (auf Englisch)',
    timeZoneHint: 'Zeitpläne und Berichte richten sich nach dieser Zeitzone.',
  },
};
