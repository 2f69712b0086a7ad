import { LocationPage } from '@/features/locations/components/LocationPage';

export function SensorsScreen() {
  return <LocationPage />;
}
