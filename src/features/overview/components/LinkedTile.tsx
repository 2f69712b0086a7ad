import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation, type LocationTab } from '@/features/locations/services/locationRoutes';
import { radii, spacing, useTheme } from '@/lib/theme';
import { Icon } from '@/shared/components/Icon';
import { StatTile } from '@/shared/components/StatTile';
import { Touchable } from '@/shared/components/Touchable';

interface LinkedTileProps extends ComponentProps<typeof StatTile> {
  tab: LocationTab;
  selectedId?: string;
  /** Tells screen readers where the tile leads. */
  linkLabel: string;
}

export function LinkedTile({ tab, selectedId, linkLabel, ...tileProps }: LinkedTileProps) {
  const { id } = useCurrentLocation();
  const { colors } = useTheme();
  const { label, value, unit, caption } = tileProps;
  return (
    <Touchable
      aria-label={[label, unit ? `${value} ${unit}` : value, caption, linkLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openLocation(id, tab, selectedId)}
      style={styles.link}
    >
      <StatTile {...tileProps} />
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={16} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, borderRadius: radii.card },
  chevron: { position: 'absolute', top: spacing.lg, right: spacing.md },
});
