import { StyleSheet, Text, View } from 'react-native';

import { fonts, useTheme } from '@/lib/theme';

import { ShapeCanvas } from './canvas/ShapeCanvas';
import { useChartPalette } from './chartColors';
import { createGaugeShapes, getGaugeLayout, type GaugeOptions } from './geometry/gaugeShapes';

/** Larger text would run into the arc. */
const MAX_FONT_SCALE = 1.15;

interface GaugeProps extends GaugeOptions {
  /** The text equivalent for screen readers, including the value. */
  accessibilityLabel: string;
  /** Shown inside the arc. */
  valueText: string;
  unit?: string;
  width?: number;
}

export function Gauge({
  accessibilityLabel,
  valueText,
  unit,
  width = 112,
  ...options
}: GaugeProps) {
  const { colors } = useTheme();
  const palette = useChartPalette();
  const { height } = getGaugeLayout(width);
  const fontSize = Math.round(width * 0.175);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.gauge, { width, height }]}
    >
      <ShapeCanvas
        shapes={createGaugeShapes(width, options, palette, colors.text)}
        width={width}
        height={height}
      />
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.value, { color: colors.text, fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {valueText}
      </Text>
      {unit ? (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.unit, { color: colors.textMuted }]}
        >
          {unit}
        </Text>
      ) : (
        <View style={{ height: fontSize / 3 }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', justifyContent: 'flex-end' },
  value: { fontFamily: fonts.bold },
  unit: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 15 },
});
