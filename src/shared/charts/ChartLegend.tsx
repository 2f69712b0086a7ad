import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Text } from '@/shared/components/Text';

import { useChartPalette, type ChartColor } from './chartColors';
import type { LegendItem } from './types';

interface SwatchProps {
  color: ChartColor;
  isLine?: boolean;
}

export function ChartSwatch({ color, isLine }: SwatchProps) {
  const palette = useChartPalette();
  const backgroundColor = isLine ? palette.getStrongColor(color) : palette.fills[color];
  return <View style={[isLine ? styles.lineSwatch : styles.fillSwatch, { backgroundColor }]} />;
}

export function ChartLegend({ items, isLine }: { items: LegendItem[]; isLine?: boolean }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color }, index) => (
        <View key={index} style={styles.item}>
          <ChartSwatch color={color} isLine={isLine} />
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  fillSwatch: { width: 10, height: 10, borderRadius: 3 },
  lineSwatch: { width: 12, height: 4, borderRadius: 2 },
});
