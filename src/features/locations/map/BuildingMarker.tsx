import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { MIN_TOUCH_SIZE, radii, useTheme } from '@/lib/theme';
import { Text } from '@/shared/components/Text';

import { isCluster, type Building } from './buildings';

/** On the New Architecture, react-native-maps 1.20 clips an Android marker to 100 physical pixels. */
const CLUSTER_SIZE =
  Platform.OS === 'android' ? Math.min(MIN_TOUCH_SIZE, 100 / PixelRatio.get()) : MIN_TOUCH_SIZE;

interface BuildingMarkerProps {
  building: Building;
  label: string;
  onSelect: () => void;
}

/** The platform's pin and callout for one location, or the count of a cluster. */
export function BuildingMarker({ building, label, onSelect }: BuildingMarkerProps) {
  const { colors } = useTheme();
  const { latitude, longitude, locations } = building;
  const markerProps = { coordinate: { latitude, longitude }, accessibilityLabel: label };

  if (!isCluster(building)) {
    return (
      <Marker
        {...markerProps}
        pinColor={colors.primary}
        title={locations[0].name}
        titleVisibility="visible"
        description={locations[0].address}
        onCalloutPress={onSelect}
      />
    );
  }
  return (
    <Marker {...markerProps} anchor={{ x: 0.5, y: 0.5 }} onPress={onSelect}>
      <View style={[styles.cluster, { backgroundColor: colors.primary, borderColor: colors.card }]}>
        <Text variant="strong" allowFontScaling={false} style={{ color: colors.onPrimary }}>
          {locations.length}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  cluster: {
    width: CLUSTER_SIZE,
    height: CLUSTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radii.pill,
  },
});
