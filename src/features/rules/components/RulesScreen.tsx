import { LocationPage } from '@/features/locations/components/LocationPage';

export function RulesScreen() {
  return <LocationPage />;
}
