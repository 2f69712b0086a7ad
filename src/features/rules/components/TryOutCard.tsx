import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { LineChart } from '@/shared/charts/LineChart';
import type { TimeBand } from '@/shared/charts/types';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import type { RuleEvent, TryOut } from '@watthall/core/rules/schemas';
import { getSourceMetric } from '@watthall/core/rules/source';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { useTryOut } from '../hooks/useTryOut';

interface TryOutResult {
  event: RuleEvent;
  tryOut: TryOut;
}

function TryOutChart({ event, tryOut }: TryOutResult) {
  const { t } = useTranslation(['rules', 'measurements']);
  const chartProps = {
    title: t('tryOut.title'),
    from: tryOut.from,
    to: tryOut.to,
    bands: tryOut.runs.map((run): TimeBand => ({ ...run, kind: 'highlight' })),
    markers: tryOut.runs.length > 0 ? [] : tryOut.firings,
  };
  if (event.kind === 'timer')
    return <LineChart {...chartProps} series={[]} emptyMessage={t('tryOut.noTimes')} />;

  const metric = getSourceMetric(event);
  const series = [{ label: t(`measurements:metrics.${metric}`), points: tryOut.points }];
  const sourceProps = {
    ...chartProps,
    ...METRIC_FORMATS[metric],
    series,
    emptyMessage: t('tryOut.noReadings'),
  };
  if (event.kind === 'input')
    return <LineChart {...sourceProps} isStepped scale="onOff" markers={tryOut.firings} />;
  return (
    <LineChart
      {...sourceProps}
      scale={event.kind === 'meter' ? 'zero' : 'fit'}
      threshold={event.threshold}
    />
  );
}

function ResultBadge({ event, tryOut: { points, firings, totalRunMin } }: TryOutResult) {
  const { t } = useTranslation('rules');
  const { formatDuration } = useFormatters();
  if (event.kind !== 'timer' && points.length === 0) return null;
  if (firings.length === 0) return <Badge label={t('tryOut.notFired')} />;
  const parts: string[] = [t('tryOut.fired', { count: firings.length })];
  if (totalRunMin > 0)
    parts.push(t('tryOut.total', { duration: formatDuration(totalRunMin * MINUTE_MS) }));
  return <Badge tone="info" label={parts.join(' · ')} />;
}

interface TryOutCardProps {
  ruleInput: unknown;
  lastFiredAt: string | null;
}

/** Shows when `ruleInput`, which may be invalid, would have run in the last 7 days. */
export function TryOutCard({ ruleInput, lastFiredAt }: TryOutCardProps) {
  const { t } = useTranslation('rules');
  const isOffline = useIsOffline();
  const { query, isValid } = useTryOut(ruleInput, lastFiredAt);

  function renderBadge() {
    if (!isValid || !query.data) return null;
    return query.isPlaceholderData ? (
      <Badge label={t('tryOut.updating')} />
    ) : (
      <ResultBadge {...query.data} />
    );
  }

  function renderContent() {
    if (!isValid)
      return (
        <EmptyState
          icon="analytics"
          tone="neutral"
          title={t('tryOut.incomplete')}
          message={t('tryOut.incompleteHint')}
        />
      );
    if (isOffline && !query.data)
      return <EmptyState icon="cloud-offline" tone="neutral" title={t('tryOut.offline')} />;
    return <QueryBoundary query={query}>{(result) => <TryOutChart {...result} />}</QueryBoundary>;
  }

  return (
    <Card title={t('tryOut.title')} actions={renderBadge()} style={styles.card}>
      <View style={styles.content}>{renderContent()}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, minHeight: 200 },
});
