import type { TFunction } from 'i18next';

import type { LineSeries } from './types';

interface TextFormat {
  t: TFunction<'charts'>;
  formatValue: (value: number) => string;
  formatTimestamp: (timestamp: string) => string;
}

/** Summarizes a series for screen readers: its extremes, its latest value and its gaps. */
export function describeLineSeries(
  { label, points }: LineSeries,
  { t, formatValue, formatTimestamp }: TextFormat,
): string {
  const readings = points.flatMap(({ ts, value }) => (value === null ? [] : [{ ts, value }]));
  const latest = readings.at(-1);
  if (!latest) return `${label}: ${t('noData')}.`;

  const describeReading = ({ ts, value }: typeof latest) =>
    `${formatValue(value)} (${formatTimestamp(ts)})`;
  const summary = t('seriesSummary', {
    label,
    lowest: describeReading(readings.reduce((min, item) => (item.value < min.value ? item : min))),
    highest: describeReading(readings.reduce((max, item) => (item.value > max.value ? item : max))),
    latest: describeReading(latest),
  });
  const gapCount = points.filter(
    ({ value }, index) => value === null && points[index - 1]?.value !== null,
  ).length;
  return gapCount > 0 ? `${summary} ${t('gaps', { count: gapCount })}` : summary;
}
