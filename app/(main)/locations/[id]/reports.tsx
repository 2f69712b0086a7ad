export { LocationReportsScreen as default } from '@/features/reports/components/LocationReportsScreen';
