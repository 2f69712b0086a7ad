import { useEffect, useState } from 'react';

import { LoadingState } from '@/shared/components/QueryBoundary';

import type { BuildingMapProps } from './types';

/** Keeps Leaflet and the world outline out of the main bundle. */
function loadMapModule() {
  return import('./LeafletMap');
}

export function BuildingMap({ errorFallback, ...mapProps }: BuildingMapProps) {
  const [mapModule, setMapModule] = useState<Awaited<ReturnType<typeof loadMapModule>>>();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  useEffect(() => {
    loadMapModule().then(setMapModule, () => setHasLoadFailed(true));
  }, []);

  if (hasLoadFailed) return errorFallback;
  return mapModule ? <mapModule.LeafletMap {...mapProps} /> : <LoadingState />;
}
