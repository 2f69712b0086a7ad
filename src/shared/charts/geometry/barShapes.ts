import { createBoxPath, type Box, type Shape } from '../canvas/shapes';
import { getSeriesColor, type ChartPalette } from '../chartColors';
import type { Bar, BarSeries } from '../types';
import { clampValue, createBandBox, createGridShapes, type Plot } from './plot';

const BAR_WIDTH_RATIO = 0.65;
const MAX_BAR_WIDTH = 48;
const MAX_CORNER_RADIUS = 6;

interface StackSegment {
  seriesIndex: number;
  /** The cumulative value at the segment's outer edge. */
  end: number;
}

/** Stacks positive values upwards and negative values downwards. */
export function stackValues(values: Bar['values']): StackSegment[] {
  const totals = { positive: 0, negative: 0 };
  return values.flatMap((value, seriesIndex) => {
    if (!value) return [];
    const sign = value > 0 ? 'positive' : 'negative';
    totals[sign] += value;
    return [{ seriesIndex, end: totals[sign] }];
  });
}

export function createBarScale({ left, right }: Box, barCount: number) {
  const slotWidth = (right - left) / barCount;
  return {
    slotWidth,
    getCenterX: (index: number) => left + (index + 0.5) * slotWidth,
    getIndex: (x: number) => clampValue(Math.floor((x - left) / slotWidth), 0, barCount - 1),
  };
}

/** Returns one box for each run of closed bars. */
export function listClosedBoxes(plot: Plot, bars: Bar[]): Box[] {
  const { slotWidth } = createBarScale(plot, bars.length);
  const boxes: Box[] = [];
  bars.forEach((bar, index) => {
    if (!bar.isClosed) return;
    const left = plot.left + index * slotWidth;
    const previousBox = boxes.at(-1);
    if (previousBox && bars[index - 1]?.isClosed) previousBox.right = left + slotWidth;
    else boxes.push(createBandBox(plot, left, left + slotWidth));
  });
  return boxes;
}

export function createBarShapes(
  plot: Plot,
  bars: Bar[],
  series: BarSeries[],
  palette: ChartPalette,
): Shape[] {
  const { slotWidth, getCenterX } = createBarScale(plot, bars.length);
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const cornerRadius = Math.min(MAX_CORNER_RADIUS, barWidth / 4);

  // Every segment starts at zero and the outermost is drawn first, which rounds each joint.
  const barShapes = bars.flatMap((bar, barIndex) =>
    stackValues(bar.values)
      .reverse()
      .map(({ seriesIndex, end }) => {
        const left = getCenterX(barIndex) - barWidth / 2;
        const box = {
          left,
          right: left + barWidth,
          top: plot.getY(Math.max(end, 0)),
          bottom: plot.getY(Math.min(end, 0)),
        };
        const color = getSeriesColor(series[seriesIndex] ?? {}, seriesIndex);
        const isStrong = bar.isHighlighted && seriesIndex === 0;
        return {
          path: createBoxPath(box, cornerRadius),
          color: isStrong ? palette.getStrongColor(color) : palette.fills[color],
        };
      }),
  );
  const closedShapes = listClosedBoxes(plot, bars).map((box) => ({
    path: createBoxPath(box),
    color: palette.bands.closed,
  }));
  return [...closedShapes, ...createGridShapes(plot, palette), ...barShapes];
}
