import { LocationPage } from '@/features/locations/components/LocationPage';

export function OverviewScreen() {
  return <LocationPage />;
}
