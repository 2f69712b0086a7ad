import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setServerUrl } from '@/lib/api/client';
import { ServicesContext, type AppServices } from '@/lib/services';

const routeModules = require.context('../app');

export function start(services: AppServices): void {
  void preventAutoHideAsync();
  setServerUrl(services.serverUrl);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routeModules} />
    </ServicesContext>
  ));
}
