import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { fonts, useTheme } from '@/lib/theme';

import type { Box } from './canvas/shapes';
import {
  AXIS_CHARACTER_WIDTH,
  AXIS_FONT_SIZE,
  AXIS_LABEL_GAP,
  AXIS_LINE_HEIGHT,
  MAX_AXIS_FONT_SCALE,
  type Plot,
} from './geometry/plot';

/** Text centered on `x`. Without `top`, it sits below the horizontal axis. */
export interface CenteredLabel {
  text: string;
  x: number;
  top?: number;
}

export function estimateLabelWidth(text: string, { fontScale }: Plot): number {
  return (text.length + 1) * AXIS_CHARACTER_WIDTH * fontScale;
}

/** Labels those of `boxes` that are wide enough for `text`. */
export function createBandLabels(plot: Plot, boxes: Box[], text: string): CenteredLabel[] {
  return boxes
    .filter(({ left, right }) => right - left > estimateLabelWidth(text, plot) + 2 * AXIS_LABEL_GAP)
    .map(({ left, right }) => ({ text, x: (left + right) / 2, top: plot.top + AXIS_LABEL_GAP }));
}

function AxisText({ text, style }: { text: string; style: TextStyle }) {
  const { colors } = useTheme();
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
      style={[styles.text, { color: colors.textMuted }, style]}
    >
      {text}
    </Text>
  );
}

export function ChartLabels({ plot, labels }: { plot: Plot; labels: CenteredLabel[] }) {
  const lineHeight = AXIS_LINE_HEIGHT * plot.fontScale;
  return (
    <View aria-hidden style={styles.overlay}>
      {plot.valueTicks.map(({ value, y, label }) => (
        <AxisText
          key={value}
          text={label}
          style={{ top: y - lineHeight / 2, width: plot.left - AXIS_LABEL_GAP, textAlign: 'right' }}
        />
      ))}
      {labels.map(({ text, x, top = plot.bottom + AXIS_LABEL_GAP }, index) => {
        const width = estimateLabelWidth(text, plot) + AXIS_LABEL_GAP;
        return (
          <AxisText
            key={index}
            text={text}
            style={{ top, left: x - width / 2, width, textAlign: 'center' }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  text: {
    position: 'absolute',
    fontFamily: fonts.regular,
    fontSize: AXIS_FONT_SIZE,
    lineHeight: AXIS_LINE_HEIGHT,
  },
});
