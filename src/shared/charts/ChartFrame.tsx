import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { spacing } from '@/lib/theme';

import { ShapeCanvas } from './canvas/ShapeCanvas';
import type { Shape, Size } from './canvas/shapes';
import { ChartLabels, type CenteredLabel } from './ChartLabels';
import { ChartLegend } from './ChartLegend';
import { ChartMessage } from './ChartMessage';
import { ChartTooltip, type ChartSelection } from './ChartTooltip';
import { createPlot, MAX_AXIS_FONT_SCALE, type Plot, type ValueAxis } from './geometry/plot';
import type { LegendItem } from './types';
import { useChartPointer } from './useChartPointer';

const DEFAULT_MIN_HEIGHT = 200;

export interface ChartScene {
  shapes: Shape[];
  labels: CenteredLabel[];
  getSelection: (x: number) => ChartSelection | null;
}

interface ChartFrameProps {
  /** The text equivalent for screen readers. */
  description: string;
  valueAxis: ValueAxis;
  createScene: (plot: Plot) => ChartScene;
  legendItems: LegendItem[];
  isLine?: boolean;
  message?: string;
  minHeight?: number;
}

function PointerLayer({
  plot,
  scene,
  isLine,
}: {
  plot: Plot;
  scene: ChartScene;
  isLine?: boolean;
}) {
  const { pointerX, gesture } = useChartPointer();
  const selection = pointerX === null ? null : scene.getSelection(pointerX);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {selection && <ChartTooltip plot={plot} selection={selection} isLine={isLine} />}
      </View>
    </GestureDetector>
  );
}

/** The axes, canvas, tooltip and legend that line and bar charts share. */
export function ChartFrame({
  description,
  valueAxis,
  createScene,
  legendItems,
  isLine,
  message,
  minHeight = DEFAULT_MIN_HEIGHT,
}: ChartFrameProps) {
  const { t } = useTranslation('charts');
  const { fontScale } = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const plot = createPlot(size, valueAxis, Math.min(fontScale, MAX_AXIS_FONT_SCALE));
  const scene = plot.right > plot.left && plot.bottom > plot.top ? createScene(plot) : null;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
  }

  return (
    <View style={styles.frame}>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={handleLayout}
        style={[styles.plot, { minHeight }]}
      >
        {scene && (
          <>
            <ShapeCanvas
              shapes={scene.shapes}
              {...size}
              errorFallback={!message && <ChartMessage message={t('loadFailed')} />}
            />
            <ChartLabels plot={plot} labels={scene.labels} />
            {!message && <PointerLayer plot={plot} scene={scene} isLine={isLine} />}
          </>
        )}
        {message ? <ChartMessage message={message} /> : null}
      </View>
      {legendItems.length > 1 && !message && <ChartLegend items={legendItems} isLine={isLine} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, gap: spacing.md },
  plot: { flexGrow: 1, zIndex: 1 },
});
