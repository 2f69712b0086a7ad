import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { LineChart } from '@/shared/charts/LineChart';
import { Select } from '@/shared/components/Select';
import { Text } from '@/shared/components/Text';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import type { Metric } from '@watthall/core/readings/metrics';
import type { Unit } from '@watthall/core/units/schemas';

import { useMetricHistory } from '../hooks/useHistory';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import { createClosedBands, createLinePoints } from '../lineData';
import type { MetricHistory } from '../services/history.service';
import { HistoryCard } from './HistoryCard';

/** Metrics with one unit that are drawn together. */
export interface MetricGroup {
  label: string;
  metrics: readonly [Metric, ...Metric[]];
  threshold?: { value: number; caption: string };
}

interface MetricHistoryCardProps {
  title: string;
  source: Unit;
  groups: readonly [MetricGroup, ...MetricGroup[]];
}

function MetricChart({ group, history }: { group: MetricGroup; history: MetricHistory }) {
  const { t } = useTranslation(['history', 'measurements']);
  const { formatDate, formatDateTime } = useFormatters();
  const points = history.series[0]?.points ?? [];
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const format = METRIC_FORMATS[group.metrics[0]];

  return (
    <>
      <LineChart
        {...format}
        title={group.label}
        from={firstPoint.periodStart}
        to={lastPoint.periodStart}
        series={history.series.map((series) => ({
          label: t(`measurements:metrics.${series.metric}`),
          points: createLinePoints(series.points),
        }))}
        bands={createClosedBands(history.closedIntervals)}
        threshold={group.threshold?.value}
        scale="fit"
        formatTimestamp={history.period === 'year' ? formatDate : formatDateTime}
      />
      <Text variant="caption">
        {[format.unit, t(`means.${history.period}`), group.threshold?.caption]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </>
  );
}

export function MetricHistoryCard({ title, source, groups }: MetricHistoryCardProps) {
  const { t } = useTranslation('history');
  const [selectedMetric, setSelectedMetric] = useState<Metric>();
  const findGroup = (metric?: Metric) =>
    groups.find(({ metrics }) => metrics[0] === metric) ?? groups[0];
  const group = findGroup(selectedMetric);
  const selection = usePeriodSelection(source);
  const query = useMetricHistory(selection.scope, group.metrics);
  const options = groups.map(({ label, metrics }) => ({ value: metrics[0], label }));

  return (
    <HistoryCard
      title={title}
      actions={
        <Select
          hideLabel
          label={t('quantity')}
          options={options}
          value={group.metrics[0]}
          onChange={setSelectedMetric}
        />
      }
      selection={selection}
      query={query}
    >
      {(history) => <MetricChart group={findGroup(history.series[0]?.metric)} history={history} />}
    </HistoryCard>
  );
}
