export { MainLayout as default } from '@/features/navigation/components/MainLayout';

export const unstable_settings = { anchor: '(tabs)' };
