export { OnboardingScreen as default } from '@/features/accounts/components/OnboardingScreen';
