import { openLocation } from '@/features/locations/services/locationRoutes';

/** The value of the route parameter `selected` that opens the form for a new controller. */
export const NEW_CONTROLLER_ID = 'new';

export function openAddController(locationId: string): void {
  openLocation(locationId, 'controllers', NEW_CONTROLLER_ID);
}
