export { ControllersScreen as default } from '@/features/controllers/components/ControllersScreen';
