import type { ChartColor } from './chartColors';

/** `ts` is ISO 8601 with the location's offset; a null `value` is a gap. */
export interface LinePoint {
  ts: string;
  value: number | null;
}

export interface LineSeries {
  label: string;
  /** In ascending order of time. */
  points: LinePoint[];
  color?: ChartColor;
}

/** A shaded time range: gray for `closed`, blue for `highlight`. */
export interface TimeBand {
  start: string;
  end: string;
  kind: 'closed' | 'highlight';
}

export interface BarSeries {
  label: string;
  color?: ChartColor;
}

export interface Bar {
  /** The short axis label. */
  label: string;
  /** The full name for the tooltip and screen readers; defaults to `label`. */
  title?: string;
  /** One value for each series, stacked outwards from zero; null is no data. */
  values: (number | null)[];
  /** An additional tooltip line, such as the coverage. */
  note?: string;
  isHighlighted?: boolean;
  /** Shades the bar's background, for a period in which the location is closed throughout. */
  isClosed?: boolean;
}

export interface GaugeSegment {
  value: number;
  color: ChartColor;
  isDimmed?: boolean;
}

export interface LegendItem {
  label: string;
  color: ChartColor;
}

export interface AxisChartProps {
  /** Starts the text equivalent for screen readers; it is not drawn. */
  title: string;
  unit?: string;
  fractionDigits?: number;
  /** The chart grows beyond this when its parent has space left. */
  minHeight?: number;
  emptyMessage?: string;
}
