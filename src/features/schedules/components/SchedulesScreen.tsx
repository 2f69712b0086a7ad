import { LocationPage } from '@/features/locations/components/LocationPage';

export function SchedulesScreen() {
  return <LocationPage />;
}
