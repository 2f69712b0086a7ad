import { useTranslation } from 'react-i18next';

import { useFormatters, type Formatters } from '@/lib/format/useFormatters';

import { getSeriesColor, useChartPalette } from './chartColors';
import { ChartFrame, type ChartScene } from './ChartFrame';
import { createBandLabels, estimateLabelWidth, type CenteredLabel } from './ChartLabels';
import type { ChartSelection } from './ChartTooltip';
import { describeLineSeries } from './describeLineSeries';
import {
  addTimeScale,
  createLineShapes,
  getBandBox,
  type LineOptions,
  type TimePlot,
} from './geometry/lineShapes';
import { BLANK_VALUE_AXIS, type Plot, type ValueAxis } from './geometry/plot';
import { createTimeTicks, type TimeTick } from './geometry/timeTicks';
import type { AxisChartProps, LinePoint } from './types';

/** How far a time label may extend past the plot, into the card's padding. */
const MAX_LABEL_OVERHANG = 24;

interface LineChartProps extends AxisChartProps, LineOptions {
  /** `zero` (the default) includes 0, `fit` follows the values, and `onOff` shows 0 and 1 as Off and On. */
  scale?: 'zero' | 'fit' | 'onOff';
  /** Names a point in the tooltip; the date and time by default. */
  formatTimestamp?: (timestamp: string) => string;
}

function formatTimeTick({ wallClock, style }: TimeTick, formatters: Formatters): string {
  if (style === 'year') return wallClock.slice(0, 4);
  return style === 'time'
    ? formatters.formatTime(wallClock)
    : formatters.formatDate(wallClock, style);
}

function createTimeLabels(
  plot: TimePlot,
  options: LineOptions,
  formatters: Formatters,
): CenteredLabel[] {
  const timestamps = options.series[0]?.points.map(({ ts }) => ts) ?? [];
  return createTimeTicks(options, timestamps, (plot.right - plot.left) / plot.fontScale)
    .map((tick) => ({ text: formatTimeTick(tick, formatters), x: plot.getX(tick.time) }))
    .filter(
      ({ text, x }) => x + estimateLabelWidth(text, plot) / 2 <= plot.right + MAX_LABEL_OVERHANG,
    );
}

/** Returns the point that holds at `time` for a stepped line, and otherwise the nearest one. */
function findPoint(points: LinePoint[], time: number, isStepped = false): LinePoint | undefined {
  const nextIndex = points.findIndex(({ ts }) => Date.parse(ts) > time);
  if (nextIndex === -1) return points.at(-1);
  const [previous, next] = [points[nextIndex - 1], points[nextIndex]];
  if (!previous || !next) return next;
  return isStepped || time - Date.parse(previous.ts) <= Date.parse(next.ts) - time
    ? previous
    : next;
}

/** A time series chart. Several series must share their timestamps. */
export function LineChart(props: LineChartProps) {
  const { title, series, from, to, bands = [], markers = [], unit = '', scale = 'zero' } = props;
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  const palette = useChartPalette();
  const formatTimestamp = props.formatTimestamp ?? formatters.formatDateTime;
  const coloredSeries = series.map((item, index) => ({
    ...item,
    color: getSeriesColor(item, index),
  }));

  function formatValue(value: number | null): string {
    if (value === null) return t('noData');
    if (scale === 'onOff') return value > 0 ? t('on') : t('off');
    return formatters.formatQuantity(value, unit, props.fractionDigits).trim();
  }

  function getSelection(plot: TimePlot, x: number): ChartSelection | null {
    const points = series.map((item) => findPoint(item.points, plot.getTime(x), props.isStepped));
    const timestamp = points.find((point) => point !== undefined)?.ts;
    if (!timestamp) return null;
    const rows = coloredSeries.map(({ label, color }, index) => {
      const value = points[index]?.value ?? null;
      return {
        label,
        color,
        valueText: formatValue(value),
        y: value === null ? undefined : plot.getY(value),
      };
    });
    return { x: plot.getX(Date.parse(timestamp)), title: formatTimestamp(timestamp), rows };
  }

  function createScene(valuePlot: Plot): ChartScene {
    const plot = addTimeScale(valuePlot, props);
    const closedBoxes = bands
      .filter(({ kind }) => kind === 'closed')
      .map((band) => getBandBox(plot, band));
    return {
      shapes: createLineShapes(plot, props, palette),
      labels: [
        ...createTimeLabels(plot, props, formatters),
        ...createBandLabels(plot, closedBoxes, t('closed')),
      ],
      getSelection: (x) => getSelection(plot, x),
    };
  }

  const values = series.flatMap(({ points }) => points.flatMap(({ value }) => value ?? []));
  const requiredValues = { zero: [0], fit: [], onOff: [0, 1] }[scale];
  const valueAxis: ValueAxis = {
    values: [...values, ...requiredValues, props.threshold ?? NaN].filter(Number.isFinite),
    ticks: scale === 'onOff' ? requiredValues : undefined,
    formatTick: scale === 'onOff' ? formatValue : formatters.formatNumber,
  };
  const hasContent =
    values.length + markers.length > 0 || bands.some(({ kind }) => kind === 'highlight');
  const message = hasContent ? undefined : (props.emptyMessage ?? t('empty'));
  const heading = t('range', { title, from: formatTimestamp(from), to: formatTimestamp(to) });
  const summaries = series.map((item) =>
    describeLineSeries(item, { t, formatValue, formatTimestamp }),
  );

  return (
    <ChartFrame
      isLine
      description={`${heading} ${message ?? summaries.join(' ')}`}
      valueAxis={values.length > 0 ? valueAxis : BLANK_VALUE_AXIS}
      createScene={createScene}
      legendItems={coloredSeries}
      message={message}
      minHeight={props.minHeight}
    />
  );
}
