import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { LoadingState } from '@/shared/components/QueryBoundary';

import type { BuildingMapProps } from './types';

/** Keeps Leaflet and the world outline out of the main bundle. */
function loadMapModule() {
  return import('./LeafletMap');
}

export function BuildingMap({ errorFallback, ...mapProps }: BuildingMapProps) {
  const isFocused = useIsFocused();
  const [mapModule, setMapModule] = useState<Awaited<ReturnType<typeof loadMapModule>>>();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  // A link to a location also mounts this screen, hidden below it.
  useEffect(() => {
    if (isFocused) loadMapModule().then(setMapModule, () => setHasLoadFailed(true));
  }, [isFocused]);

  if (hasLoadFailed) return errorFallback;
  return mapModule ? <mapModule.LeafletMap {...mapProps} /> : <LoadingState />;
}
