export { LocationSettingsScreen as default } from '@/features/locationSettings/components/LocationSettingsScreen';
