export { OverviewScreen as default } from '@/features/overview/components/OverviewScreen';
