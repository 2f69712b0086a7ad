export const locationsEn = {
  header: {
    fallbackTitle: 'Location',
    localTime: '{{time}} local',
    open: 'open',
    openUntil: 'open until {{time}}',
    closed: 'closed',
    closedUntil: 'closed until {{time}}',
  },
  list: {
    add: 'Add location',
    empty: 'Add your first location',
    emptyHint: 'A location is a building, or a part of one, with its own devices and reports.',
    emptyAskAdmin: 'Only admins can add locations. Ask one in your organisation.',
  },
  views: { label: 'View', map: 'Map', table: 'Table' },
  map: { cluster: '{{count}} locations in this building', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  table: { name: 'Name', floorArea: 'Floor area' },
  fields: {
    name: 'Location name',
    address: 'Address',
    addressPlaceholder: 'Street, city',
    latitude: 'Latitude',
    latitudeHint: 'Such as 48.137° N',
    longitude: 'Longitude',
    longitudeHint: 'Such as 11.575° E',
    usePosition: 'Use my position',
    positionFailed:
      'Your position is not available. Allow location access in your settings, or type the coordinates.',
    timeZone: 'Time zone',
    timeZoneSearch: 'City or country',
    timeZoneHint: 'Schedules and reports follow this zone’s clock.',
  },
} as const;
