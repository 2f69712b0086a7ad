import { Redirect, Stack } from 'expo-router';

import { AccountBoundary } from '@/features/accounts/components/AccountBoundary';

export function MainLayout() {
  return (
    <AccountBoundary>
      {({ organization }) =>
        organization ? (
          <Stack screenOptions={{ headerShown: false }} />
        ) : (
          <Redirect href="/onboarding" />
        )
      }
    </AccountBoundary>
  );
}
