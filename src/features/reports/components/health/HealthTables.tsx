import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import { BANDS } from '@watthall/core/health/limits';
import type {
  HealthReport,
  HealthShares,
  MetricShares,
} from '@watthall/core/reports/responses/health';

import { useFigureColumns } from '../../hooks/useFigureColumns';
import { LocationTable } from '../LocationTable';

function useShareColumns(): Column<HealthShares>[] {
  const { t } = useTranslation('measurements');
  const { formatPercent } = useFormatters();
  const { createFigureColumn, coverageColumn } = useFigureColumns();
  return [
    ...BANDS.map((band) =>
      createFigureColumn(`${band}Pct`, t(`bands.${band}`), (sharePct) =>
        formatPercent(sharePct, 1),
      ),
    ),
    coverageColumn,
  ];
}

export function LocationSharesCard({ report }: { report: HealthReport }) {
  const { t } = useTranslation('reports');
  const columns = useShareColumns();
  return (
    <Card title={t('byLocation')} subtitle={t('health.overallHint')} style={styles.card}>
      <LocationTable
        label={t('byLocation')}
        columns={columns}
        rows={report.rows.filter(({ metric }) => metric === 'overall')}
        total={report.total}
      />
    </Card>
  );
}

export function MetricSharesCard({ report }: { report: HealthReport }) {
  const { t } = useTranslation(['reports', 'measurements']);
  const shareColumns = useShareColumns();
  const { metrics } = report.total;
  const getLabel = ({ metric }: MetricShares) =>
    metric === 'overall' ? t('health.overall') : t(`measurements:metrics.${metric}`);
  const unratedLabels = metrics.filter(({ isRated }) => !isRated).map(getLabel);
  const columns: Column<MetricShares>[] = [
    { key: 'metric', title: t('columns.metric'), minWidth: 120, renderCell: getLabel },
    ...shareColumns,
  ];
  return (
    <Card title={t('health.byMetric')} subtitle={t('health.shareOfOpenHours')} style={styles.card}>
      <DataTable
        label={t('health.byMetric')}
        columns={columns}
        rows={metrics.filter(({ metric, isRated }) => isRated && metric !== 'overall')}
        getRowKey={(row) => row.metric}
      />
      {unratedLabels.length > 0 && (
        <Text muted>{`${t('measurements:notRated')}: ${unratedLabels.join(', ')}`}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
