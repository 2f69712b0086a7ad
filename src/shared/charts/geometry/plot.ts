import { scaleLinear } from 'd3-scale';

import type { Box, Shape, Size } from '../canvas/shapes';
import type { ChartPalette } from '../chartColors';

export const AXIS_FONT_SIZE = 12;
export const AXIS_LINE_HEIGHT = 16;
export const AXIS_LABEL_GAP = 7;
export const AXIS_CHARACTER_WIDTH = 7.5;
export const MAX_AXIS_FONT_SCALE = 1.5;

const RIGHT_PADDING = 8;
const BAND_OVERHANG = 4;
const MIN_TICK_COUNT = 3;
const TICK_SPACING = 120;

export interface ValueAxis {
  /** The axis covers all of these. */
  values: number[];
  /** Replaces the computed ticks. */
  ticks?: number[];
  formatTick: (value: number, fractionDigits: number) => string;
}

/** Grid lines without labels, for a chart that has no values. */
export const BLANK_VALUE_AXIS: ValueAxis = {
  values: [0, 3],
  ticks: [0, 1, 2, 3],
  formatTick: () => '',
};

export interface Plot extends Box {
  fontScale: number;
  getY: (value: number) => number;
  valueTicks: { value: number; y: number; label: string }[];
}

function getValueDomain(values: number[]): [number, number] {
  if (values.length === 0) return [0, 1];
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  // Means of a constant series differ by rounding errors, which must not set the scale.
  const isConstant = max - min < 1e-6;
  if (!isConstant) return [min, max];
  return min === 0 ? [0, 1] : [min - Math.abs(min) / 20, max + Math.abs(max) / 20];
}

/** Lays out the area inside the axes and its value scale. */
export function createPlot(size: Size, axis: ValueAxis, fontScale: number): Plot {
  const top = (AXIS_LINE_HEIGHT * fontScale) / 2;
  const bottom = size.height - AXIS_LINE_HEIGHT * fontScale - AXIS_LABEL_GAP;
  const tickCount = Math.max(MIN_TICK_COUNT, Math.round((bottom - top) / TICK_SPACING));
  const scale = scaleLinear(getValueDomain(axis.values), [bottom, top]).nice(tickCount);
  const ticks = axis.ticks ?? scale.ticks(tickCount);
  const fractionDigits = Math.max(
    0,
    ...ticks.map((tick) => String(tick).split('.')[1]?.length ?? 0),
  );
  const valueTicks = ticks.map((value) => ({
    value,
    y: scale(value),
    label: axis.formatTick(value, fractionDigits),
  }));
  const labelLength = Math.max(0, ...valueTicks.map(({ label }) => label.length));
  const left = Math.ceil(labelLength * AXIS_CHARACTER_WIDTH * fontScale) + 2 * AXIS_LABEL_GAP;
  return {
    left,
    top,
    right: size.width - RIGHT_PADDING,
    bottom,
    fontScale,
    getY: scale,
    valueTicks,
  };
}

export function createBandBox(plot: Plot, left: number, right: number): Box {
  return { left, right, top: plot.top - BAND_OVERHANG, bottom: plot.bottom };
}

export function createHorizontalLinePath(plot: Plot, value: number): string {
  // A 1 px line is sharp only when it is centered on a pixel.
  return `M${plot.left} ${Math.round(plot.getY(value)) + 0.5}H${plot.right}`;
}

export function createGridShapes(plot: Plot, palette: ChartPalette): Shape[] {
  const hasNegativeValues = plot.valueTicks.some(({ value }) => value < 0);
  return plot.valueTicks.map(({ value }) => ({
    path: createHorizontalLinePath(plot, value),
    color: value === 0 && hasNegativeValues ? palette.zeroLine : palette.grid,
    strokeWidth: 1,
  }));
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}
