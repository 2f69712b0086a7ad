import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAccountPolling } from '@/features/accounts/hooks/useAccount';
import { useSessionLifecycle } from '@/features/accounts/hooks/useSessionLifecycle';
import { fontAssets } from '@/lib/fontAssets';

import { AppProviders } from './AppProviders';

function RootNavigator() {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const { isRestored, isSignedIn } = useSessionLifecycle();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useAccountPolling();

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(main)" />
        <Stack.Screen name="(auth)/onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)/sign-in" options={{ animation: 'none' }} />
        <Stack.Screen name="(auth)/signed-in" options={{ animation: 'none' }} />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
