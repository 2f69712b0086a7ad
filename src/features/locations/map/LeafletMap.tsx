import 'leaflet/dist/leaflet.css';

import { control, latLngBounds, layerGroup, map as createMap, polygon, type Map } from 'leaflet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { fonts, shadows, spacing, useTheme } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';

import { createPin, positionLabels } from './leafletPins';
import type { BuildingMapProps } from './types';
import { listCountryPolygons } from './worldOutline';

const COUNTRY_POLYGONS = listCountryPolygons();
/** Shows enough coast and borders around one building to recognize the region. */
const SINGLE_BUILDING_ZOOM = 5;
/** Separates the pins of adjacent buildings. */
const MAX_ZOOM = 19;

/** The browser's map: country outlines from the bundle, with no tile service. */
export function LeafletMap({ buildings, describeBuilding, onSelect }: BuildingMapProps) {
  const { t } = useTranslation('locations');
  const { colors } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  useEffect(() => {
    if (!containerRef.current) return;
    const newMap = createMap(containerRef.current, {
      center: [30, 0],
      zoom: 1,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0.25,
      attributionControl: false,
      zoomControl: false,
      trackResize: false,
      // Leaflet throws when the map is removed during a zoom animation.
      zoomAnimation: false,
    });
    control.scale({ imperial: false }).addTo(newMap);
    setMap(newMap);
    return () => void newMap.remove();
  }, []);

  useEffect(() => {
    if (!map || width === 0) return;
    const bounds = latLngBounds(buildings.map(({ latitude, longitude }) => [latitude, longitude]));
    const maxZoom = buildings.length === 1 ? SINGLE_BUILDING_ZOOM : MAX_ZOOM;
    map.invalidateSize().fitBounds(bounds, { padding: [72, 96], maxZoom, animate: false });
  }, [map, buildings, width, height]);

  useEffect(() => {
    if (!map) return;
    const style = { color: colors.mapBorder, weight: 1, fillColor: colors.mapLand, fillOpacity: 1 };
    const land = polygon(COUNTRY_POLYGONS, { ...style, interactive: false }).addTo(map);
    return () => void land.remove();
  }, [map, colors]);

  useEffect(() => {
    if (!map) return;
    const pins = buildings.map((building) =>
      createPin(building, describeBuilding(building)).on('click', () => onSelect(building)),
    );
    const pinLayer = layerGroup(pins).addTo(map);
    const updateLabels = () => positionLabels(map, pins);
    updateLabels();
    map.on('zoomend', updateLabels);
    return () => void map.off('zoomend', updateLabels).removeLayer(pinLayer);
  }, [map, buildings, describeBuilding, onSelect]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden tab has no size. Ignoring that keeps the user's zoom for their return.
    if (layout.width > 0) setSize(layout);
  }

  const containerStyle = {
    flex: 1,
    zIndex: 0,
    background: colors.mapWater,
    visibility: width === 0 ? 'hidden' : 'inherit',
    '--card': colors.card,
    '--text': colors.text,
    '--primary': colors.primary,
    '--on-primary': colors.onPrimary,
    '--font': fonts.semiBold,
  } as const;

  return (
    <View testID="location-map" onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <div ref={containerRef} role="group" aria-label={t('views.map')} style={containerStyle} />
      <View style={styles.zoomButtons}>
        <IconButton
          variant="surface"
          icon="add"
          label={t('map.zoomIn')}
          onPress={() => map?.zoomIn()}
          style={styles.zoomButton}
        />
        <IconButton
          variant="surface"
          icon="remove"
          label={t('map.zoomOut')}
          onPress={() => map?.zoomOut()}
          style={styles.zoomButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: spacing.lg, bottom: spacing.lg, gap: spacing.sm },
  zoomButton: { boxShadow: shadows.floating },
});
