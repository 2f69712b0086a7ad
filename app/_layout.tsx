export { CrashScreen as ErrorBoundary } from '@/features/navigation/components/CrashScreen';
export { RootLayout as default } from '@/features/navigation/components/RootLayout';
