import { LocationPage } from '@/features/locations/components/LocationPage';

export function DevicesScreen() {
  return <LocationPage />;
}
