import { createContext, useContext } from 'react';

import type { Live } from '@watthall/core/live/schemas';

export interface LiveState extends Live {
  /** True while offline, after a failed poll, or when the last successful poll is overdue. */
  isStale: boolean;
  hasPollFailed: boolean;
}

export const LiveContext = createContext<LiveState | null>(null);

/** The latest poll of the current location, loaded before its screens render. */
export function useLive(): LiveState {
  const live = useContext(LiveContext);
  if (!live) throw new Error('useLive requires a locations/[id] route');
  return live;
}
