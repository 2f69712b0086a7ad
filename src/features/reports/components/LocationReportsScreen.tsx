import { useMemo } from 'react';

import { useLive } from '@/features/live/hooks/useLive';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';

import { ReportsWorkspace } from './ReportsWorkspace';

export function LocationReportsScreen() {
  const location = useCurrentLocation();
  const { localTime } = useLive();
  const locations = useMemo(() => [location], [location]);
  return (
    <ReportsWorkspace
      key={location.id}
      PageComponent={LocationPage}
      locations={locations}
      fixedLocationId={location.id}
      today={localTime.slice(0, 10)}
    />
  );
}
