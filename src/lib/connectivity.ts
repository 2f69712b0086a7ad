import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';

import { refetchAccount } from './api/client';

/** Losing the network means offline at once; only a response from the server means online. */
export function watchConnectivity(): void {
  onlineManager.setEventListener((setOnline) => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected === false) setOnline(false);
      else refetchAccount();
    });
    return () => subscription.remove();
  });
}
