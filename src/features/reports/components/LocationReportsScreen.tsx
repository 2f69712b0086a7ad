import { LocationPage } from '@/features/locations/components/LocationPage';

export function LocationReportsScreen() {
  return <LocationPage />;
}
