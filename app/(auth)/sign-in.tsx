export { SignInScreen as default } from '@/features/accounts/components/SignInScreen';
