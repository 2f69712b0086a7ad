import type { Location } from '../locations/schemas';
import type { LocationRef } from './responses/common';

export function getLocationRef(location: Pick<Location, 'id' | 'name'>): LocationRef {
  return { locationId: location.id, locationName: location.name };
}
