import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, shadows, spacing, useTheme } from '@/lib/theme';
import { Text } from '@/shared/components/Text';

import { useChartPalette } from './chartColors';
import { ChartSwatch } from './ChartLegend';
import { clampValue, type Plot } from './geometry/plot';
import type { LegendItem } from './types';

const DOT_SIZE = 12;

export interface ChartSelection {
  x: number;
  title: string;
  /** A row with `y` gets a dot on its line. */
  rows: (LegendItem & { valueText: string; y?: number })[];
  note?: string;
}

interface ChartTooltipProps {
  plot: Plot;
  selection: ChartSelection;
  isLine?: boolean;
}

/** Uses views and not the canvas, so that moving the pointer redraws nothing. */
export function ChartTooltip({
  plot,
  selection: { x, title, rows, note },
  isLine,
}: ChartTooltipProps) {
  const { colors } = useTheme();
  const palette = useChartPalette();
  const [width, setWidth] = useState(0);
  const fitsOnRight = x + spacing.md + width <= plot.right;
  const left = clampValue(fitsOnRight ? x + spacing.md : x - spacing.md - width, 0, plot.right);

  return (
    <View style={styles.overlay}>
      <View
        style={[
          styles.cursor,
          {
            left: x,
            top: plot.top,
            height: plot.bottom - plot.top,
            backgroundColor: colors.outline,
          },
        ]}
      />
      {rows.map(({ y, color }, index) =>
        y === undefined ? null : (
          <View
            key={index}
            style={[
              styles.dot,
              {
                left: x,
                top: y,
                backgroundColor: palette.getStrongColor(color),
                borderColor: colors.card,
              },
            ]}
          />
        ),
      )}
      <View
        testID="chart-tooltip"
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[
          styles.tooltip,
          { backgroundColor: colors.card, borderColor: colors.track },
          { maxWidth: plot.right, opacity: width > 0 ? 1 : 0, transform: [{ translateX: left }] },
        ]}
      >
        <Text variant="caption">{title}</Text>
        {rows.map(({ label, color, valueText }, index) => (
          <View key={index} style={styles.row}>
            {rows.length > 1 && (
              <>
                <ChartSwatch color={color} isLine={isLine} />
                <Text variant="caption" numberOfLines={1} style={styles.label}>
                  {label}
                </Text>
              </>
            )}
            <Text variant="strong">{valueText}</Text>
          </View>
        ))}
        {note ? <Text variant="caption">{note}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  cursor: { position: 'absolute', width: 1 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  tooltip: {
    position: 'absolute',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
