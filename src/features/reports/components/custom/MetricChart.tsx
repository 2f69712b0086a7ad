import { useTranslation } from 'react-i18next';

import { createClosedBands } from '@/features/history/lineData';
import { useFormatters } from '@/lib/format/useFormatters';
import { BarChart } from '@/shared/charts/BarChart';
import { getSeriesColor } from '@/shared/charts/chartColors';
import { LineChart } from '@/shared/charts/LineChart';
import { groupBy } from '@watthall/core/reports/groupBy';
import type { CustomReport, CustomRow } from '@watthall/core/reports/responses/custom';
import {
  REPORT_METRIC_UNITS,
  type ReportInterval,
  type ReportMetric,
} from '@watthall/core/reports/schemas';

import { useCustomText } from '../../hooks/useCustomText';
import { useReportText } from '../../hooks/useReportText';
import { SUMMED_METRICS } from '../../services/customMetrics';

/** The number of series colors. With more locations, the chart shows their total. */
const MAX_LOCATION_SERIES_COUNT = 8;
const MAX_BAR_COUNT = 62;

interface MetricChartProps {
  metric: ReportMetric;
  interval: ReportInterval;
  rows: CustomRow[];
  totals: CustomReport['total'];
  closedIntervals: CustomReport['closedIntervals'];
}

function getLocalDate({ periodStart }: { periodStart: string }): string {
  return periodStart.slice(0, 10);
}

/**
 * One series for each location with data, aligned with `totals` by local date. While there are
 * enough colors, a location has the same one in every chart.
 */
function listLocationSeries(rows: CustomRow[], totals: CustomReport['total']) {
  const rowsByLocation = [...groupBy(rows, (row) => row.locationId).values()];
  const hasEnoughColors = rowsByLocation.length <= MAX_LOCATION_SERIES_COUNT;
  return rowsByLocation.flatMap((locationRows, index) => {
    if (locationRows.every(({ value }) => value === null)) return [];
    const valueByDate = new Map(locationRows.map((row) => [getLocalDate(row), row.value]));
    return {
      label: locationRows[0].locationName,
      color: hasEnoughColors ? getSeriesColor({}, index) : undefined,
      values: totals.map((total) => valueByDate.get(getLocalDate(total)) ?? null),
    };
  });
}

export function MetricChart({ metric, interval, rows, totals, closedIntervals }: MetricChartProps) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormatters();
  const { formatShare, getMetricLabel } = useReportText();
  const { formatPeriodStart } = useCustomText(interval);
  const title = getMetricLabel(metric);
  const chartProps = { title, unit: REPORT_METRIC_UNITS[metric], fractionDigits: 1 };
  const isSummed = SUMMED_METRICS.includes(metric);

  const totalSeries = [{ label: title, values: totals.map(({ value }) => value) }];
  const locationSeries = interval === 'hour' ? [] : listLocationSeries(rows, totals);
  const showsLocations =
    locationSeries.length > 0 && locationSeries.length <= MAX_LOCATION_SERIES_COUNT;
  const series = showsLocations ? locationSeries : totalSeries;

  const from = totals[0]?.periodStart;
  const to = totals.at(-1)?.periodStart;
  const fitsBars = isSummed && interval !== 'hour' && totals.length <= MAX_BAR_COUNT;
  if (from && to && from !== to && !fitsBars) {
    return (
      <LineChart
        {...chartProps}
        from={from}
        to={to}
        bands={createClosedBands(closedIntervals)}
        scale={isSummed || metric === 'kW' ? 'zero' : 'fit'}
        formatTimestamp={formatPeriodStart}
        series={series.map(({ values, ...appearance }) => ({
          ...appearance,
          points: totals.map(({ periodStart }, index) => ({
            ts: periodStart,
            value: values[index] ?? null,
          })),
        }))}
      />
    );
  }

  // Means cannot be stacked, so the bar of a single period shows the mean of all locations.
  const stackedSeries = isSummed ? series : totalSeries;
  return (
    <BarChart
      {...chartProps}
      series={stackedSeries}
      bars={totals.map(({ periodStart, coveragePct }, index) => ({
        label: formatDate(periodStart, interval === 'month' ? 'monthShort' : 'dayMonth'),
        title: formatPeriodStart(periodStart),
        note: t('coverage.share', { share: formatShare(coveragePct) }),
        values: stackedSeries.map(({ values }) => values[index] ?? null),
      }))}
    />
  );
}
