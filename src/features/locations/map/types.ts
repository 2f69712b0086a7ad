import type { ReactNode } from 'react';

import type { Building } from './buildings';

export interface BuildingMapProps {
  buildings: Building[];
  /** The accessible name of a building's pin. */
  describeBuilding: (building: Building) => string;
  onSelect: (building: Building) => void;
  /** Rendered in a browser that cannot download the map's code. */
  errorFallback?: ReactNode;
}
