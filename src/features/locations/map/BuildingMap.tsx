import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';

import { useTheme } from '@/lib/theme';

import { BuildingMarker } from './BuildingMarker';
import type { Building } from './buildings';
import type { BuildingMapProps } from './types';

const EDGE_PADDING = { top: 80, right: 60, bottom: 60, left: 60 };
/** About two kilometers. Fitting a single coordinate would zoom in as far as the map allows. */
const SINGLE_BUILDING_SPAN = { latitudeDelta: 0.02, longitudeDelta: 0.02 };

function fitMapToBuildings(map: MapView, buildings: Building[]): void {
  const coordinates = buildings.map(({ latitude, longitude }) => ({ latitude, longitude }));
  if (coordinates.length > 1) {
    map.fitToCoordinates(coordinates, { edgePadding: EDGE_PADDING, animated: false });
  } else if (coordinates[0]) {
    map.animateToRegion({ ...coordinates[0], ...SINGLE_BUILDING_SPAN });
  }
}

export function BuildingMap({ buildings, describeBuilding, onSelect }: BuildingMapProps) {
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);

  // Android throws when the camera moves before the map has a size.
  useEffect(() => {
    if (isReady && hasLayout && mapRef.current) fitMapToBuildings(mapRef.current, buildings);
  }, [isReady, hasLayout, buildings]);

  return (
    <MapView
      ref={mapRef}
      testID="location-map"
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={() => setHasLayout(true)}
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}
    >
      {buildings.map((building) => (
        <BuildingMarker
          // Android draws a marker's children to a bitmap, so a new count needs a new marker.
          key={`${building.key}:${building.locations.length}`}
          building={building}
          label={describeBuilding(building)}
          onSelect={() => onSelect(building)}
        />
      ))}
    </MapView>
  );
}
