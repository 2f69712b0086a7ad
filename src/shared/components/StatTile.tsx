import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  /** Mutes `value`; `caption` should then state its age. */
  stale?: boolean;
  testID?: string;
}

export function StatTile({ label, value, unit, caption, stale, testID }: StatTileProps) {
  const { isPhone } = useLayout();
  return (
    <Card role="group" aria-label={label} testID={testID} style={styles.tile}>
      <Text variant="caption">{label}</Text>
      <View style={styles.figure}>
        <Text
          variant="display"
          muted={stale}
          maxFontSizeMultiplier={1.5}
          style={isPhone && styles.phoneValue}
        >
          {value}
        </Text>
        {unit ? (
          <Text muted style={styles.unit}>
            {unit}
          </Text>
        ) : null}
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingVertical: spacing.lg },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  phoneValue: { fontSize: 28, lineHeight: 36 },
  unit: { fontSize: 15 },
});
