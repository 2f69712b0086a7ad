export { SchedulesScreen as default } from '@/features/schedules/components/SchedulesScreen';
