import { getCalendars } from 'expo-localization';

import type { Location } from '@watthall/core/locations/schemas';

export interface LocationFormValues {
  name: string;
  address: string;
  lat: number | null;
  lng: number | null;
  timeZone: string;
}

/** The values of `location`, or those of a new location in the device's time zone. */
export function getLocationFormValues(location?: Location): LocationFormValues {
  return {
    name: location?.name ?? '',
    address: location?.address ?? '',
    lat: location?.lat ?? null,
    lng: location?.lng ?? null,
    timeZone: location?.timeZone ?? getCalendars()[0]?.timeZone ?? '',
  };
}
