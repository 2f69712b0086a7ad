import { LocationPage } from '@/features/locations/components/LocationPage';

export function LocationSettingsScreen() {
  return <LocationPage />;
}
