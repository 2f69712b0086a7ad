export { SensorsScreen as default } from '@/features/sensors/components/SensorsScreen';
