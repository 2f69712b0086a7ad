import { LocationPage } from '@/features/locations/components/LocationPage';

export function ControllersScreen() {
  return <LocationPage />;
}
