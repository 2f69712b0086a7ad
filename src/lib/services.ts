import { createContext, useContext, type ComponentType } from 'react';

import type { Alert } from '@watthall/core/alerts/schemas';

/** Delivers alerts as they happen. The Alerts list does not depend on it. */
export interface AlertChannel {
  /** Starts delivery for the signed-in user, and returns a function that stops it. */
  register(): () => void;
  /** Returns a function that removes `handler`. */
  onAlert(handler: (alert: Alert) => void): () => void;
}

/** The dependencies that an entry point passes to `start`. */
export interface AppServices {
  serverUrl: string;
  /** Further sign-in methods, rendered below the sign-in button. */
  ExtraSignInMethods?: ComponentType;
  alertChannel?: AlertChannel;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
