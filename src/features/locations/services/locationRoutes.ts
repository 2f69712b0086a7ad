import { router } from 'expo-router';

import { guardNavigation } from '@/lib/forms/unsavedChanges';

const LOCATION_PATHNAMES = {
  overview: '/locations/[id]',
  devices: '/locations/[id]/devices',
  sensors: '/locations/[id]/sensors',
  schedules: '/locations/[id]/schedules',
  rules: '/locations/[id]/rules',
  reports: '/locations/[id]/reports',
  settings: '/locations/[id]/settings',
  controllers: '/locations/[id]/controllers',
} as const;

export type LocationTab = keyof typeof LOCATION_PATHNAMES;

/** Opens a tab of a location, with the item `selectedId` selected. */
export function openLocation(
  id: string,
  tab: LocationTab = 'overview',
  selectedId?: string,
  otherParams: Record<string, string | number> = {},
): void {
  const params = { id, ...(selectedId && { selected: selectedId }), ...otherParams };
  void guardNavigation(() => router.navigate({ pathname: LOCATION_PATHNAMES[tab], params }));
}

/** Returns to the screen from which the location was opened. */
export function closeLocation(): void {
  if (router.canDismiss()) router.dismiss();
  else router.replace('/');
}
