export { LocationTabs as default } from '@/features/navigation/components/LocationTabs';
