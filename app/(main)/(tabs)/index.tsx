export { LocationsScreen as default } from '@/features/locations/components/LocationsScreen';
