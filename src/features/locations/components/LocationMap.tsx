import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import type { Location } from '@watthall/core/locations/schemas';

import { BuildingMap } from '../map/BuildingMap';
import { groupByBuilding, isCluster, type Building } from '../map/buildings';
import { openLocation } from '../services/locationRoutes';
import { ClusterSheet } from './ClusterSheet';
import { LocationTable } from './LocationTable';

export function LocationMap({ locations }: { locations: Location[] }) {
  const { t } = useTranslation('locations');
  const [clusterKey, setClusterKey] = useState<string | null>(null);
  const buildings = useMemo(() => groupByBuilding(locations), [locations]);
  const cluster = buildings.find((building) => building.key === clusterKey);

  function describeBuilding(building: Building) {
    return isCluster(building)
      ? t('map.cluster', { count: building.locations.length })
      : building.locations[0].name;
  }

  function selectBuilding(building: Building) {
    if (isCluster(building)) setClusterKey(building.key);
    else openLocation(building.locations[0].id);
  }

  return (
    <Card style={styles.card}>
      <BuildingMap
        buildings={buildings}
        describeBuilding={describeBuilding}
        onSelect={selectBuilding}
        errorFallback={<LocationTable locations={locations} />}
      />
      {cluster && (
        <ClusterSheet locations={cluster.locations} onClose={() => setClusterKey(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0, overflow: 'hidden' },
});
