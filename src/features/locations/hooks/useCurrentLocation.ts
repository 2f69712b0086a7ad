import { createContext, useContext } from 'react';

import type { Location } from '@watthall/core/locations/schemas';

export const CurrentLocationContext = createContext<Location | null>(null);

/** The location of the current `locations/[id]` route, loaded before its screens render. */
export function useCurrentLocation(): Location {
  const location = useContext(CurrentLocationContext);
  if (!location) throw new Error('useCurrentLocation requires a locations/[id] route');
  return location;
}
