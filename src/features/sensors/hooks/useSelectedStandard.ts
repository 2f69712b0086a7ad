import { create } from 'zustand';

import { cacheStorage } from '@/lib/storage/cacheStorage';
import { STANDARDS, type Standard } from '@watthall/core/health/standards';

const STANDARD_KEY = 'watthall.standard';

interface StandardSelection {
  standard: Standard;
  setStandard: (standard: Standard) => void;
}

/** The standard that the sensor pages rate against. It is stored on this device. */
export const useSelectedStandard = create<StandardSelection>((set) => {
  // `zustand/middleware` contains `import.meta`, which is a syntax error in the web bundle.
  void cacheStorage.getItem(STANDARD_KEY).then((storedValue) => {
    const standard = STANDARDS.find((candidate) => candidate === storedValue);
    if (standard) set({ standard });
  });

  function setStandard(standard: Standard) {
    set({ standard });
    void cacheStorage.setItem(STANDARD_KEY, standard);
  }

  return { standard: 'default', setStandard };
});
