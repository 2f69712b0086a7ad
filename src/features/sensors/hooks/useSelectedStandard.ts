import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { cacheStorage } from '@/lib/storage/cacheStorage';
import type { Standard } from '@watthall/core/health/standards';

interface StandardSelection {
  standard: Standard;
  setStandard: (standard: Standard) => void;
}

/** The standard that the sensor pages rate against. It is stored on this device. */
export const useSelectedStandard = create<StandardSelection>()(
  persist((set) => ({ standard: 'default', setStandard: (standard) => set({ standard }) }), {
    name: 'watthall.standard',
    storage: createJSONStorage(() => cacheStorage),
  }),
);
