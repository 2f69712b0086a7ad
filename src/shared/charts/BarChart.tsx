import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';

import { getSeriesColor, useChartPalette } from './chartColors';
import { ChartFrame, type ChartScene } from './ChartFrame';
import { createBandLabels, estimateLabelWidth, type CenteredLabel } from './ChartLabels';
import {
  createBarScale,
  createBarShapes,
  listClosedBoxes,
  stackValues,
} from './geometry/barShapes';
import { BLANK_VALUE_AXIS, type Plot } from './geometry/plot';
import type { AxisChartProps, Bar, BarSeries } from './types';

/** With more bars than this, screen readers get only the lowest and the highest. */
const MAX_DESCRIBED_BAR_COUNT = 31;

interface BarChartProps extends AxisChartProps {
  series: BarSeries[];
  bars: Bar[];
  /** Set to false when the card's header already explains the colors. */
  hasLegend?: boolean;
}

function hasData(bar: Bar): boolean {
  return bar.values.some((value) => value !== null);
}

function sumValues(bar: Bar): number {
  return bar.values.reduce((sum: number, value) => sum + (value ?? 0), 0);
}

function createBarLabels(plot: Plot, bars: Bar[]): CenteredLabel[] {
  const { slotWidth, getCenterX } = createBarScale(plot, bars.length);
  const labelWidth = bars.reduce(
    (max, { label }) => Math.max(max, estimateLabelWidth(label, plot)),
    0,
  );
  const stride = Math.ceil(labelWidth / slotWidth);
  return bars.flatMap(({ label }, index) =>
    index % stride === 0 ? [{ text: label, x: getCenterX(index) }] : [],
  );
}

export function BarChart({
  title,
  series,
  bars,
  unit = '',
  fractionDigits,
  hasLegend = true,
  minHeight,
  emptyMessage,
}: BarChartProps) {
  const { t } = useTranslation('charts');
  const { formatNumber, formatQuantity } = useFormatters();
  const palette = useChartPalette();
  const legendItems = series.map((item, index) => ({
    label: item.label,
    color: getSeriesColor(item, index),
  }));

  function listRows(bar: Bar) {
    return legendItems.map((item, index) => ({
      ...item,
      valueText: formatQuantity(bar.values[index], unit, fractionDigits).trim(),
    }));
  }

  function describeBar(bar: Bar): string {
    const valueTexts = listRows(bar)
      .filter((_, index) => bar.values[index] != null)
      .map(({ label, valueText }) => (series.length > 1 ? `${label} ${valueText}` : valueText));
    return `${bar.title ?? bar.label}: ${hasData(bar) ? valueTexts.join(', ') : t('noData')}.`;
  }

  function describeBars(): string {
    const [lowest, ...others] = bars
      .filter(hasData)
      .sort((left, right) => sumValues(left) - sumValues(right));
    if (bars.length <= MAX_DESCRIBED_BAR_COUNT || !lowest) return bars.map(describeBar).join(' ');
    return t('barSummary', {
      barCount: bars.length,
      lowest: describeBar(lowest),
      highest: describeBar(others.at(-1) ?? lowest),
    });
  }

  function createScene(plot: Plot): ChartScene {
    const { getIndex, getCenterX } = createBarScale(plot, bars.length);
    return {
      shapes: createBarShapes(plot, bars, series, palette),
      labels: [
        ...createBarLabels(plot, bars),
        ...createBandLabels(plot, listClosedBoxes(plot, bars), t('closed')),
      ],
      getSelection: (x) => {
        const bar = bars[getIndex(x)];
        if (!bar) return null;
        const content = hasData(bar)
          ? { rows: listRows(bar), note: bar.note }
          : { rows: [], note: t('noData') };
        return { x: getCenterX(getIndex(x)), title: bar.title ?? bar.label, ...content };
      },
    };
  }

  const message = bars.some(hasData) ? undefined : (emptyMessage ?? t('empty'));
  const stackEnds = bars.flatMap((bar) => stackValues(bar.values).map(({ end }) => end));

  return (
    <ChartFrame
      description={`${title}. ${message ?? describeBars()}`}
      valueAxis={
        message ? BLANK_VALUE_AXIS : { values: [0, ...stackEnds], formatTick: formatNumber }
      }
      createScene={createScene}
      legendItems={hasLegend ? legendItems : []}
      message={message}
      minHeight={minHeight}
    />
  );
}
