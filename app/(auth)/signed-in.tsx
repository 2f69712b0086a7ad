export { SignedInScreen as default } from '@/features/accounts/components/SignedInScreen';
