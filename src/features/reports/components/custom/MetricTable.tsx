import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MISSING_VALUE } from '@/lib/format/numbers';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import type { CustomRow } from '@watthall/core/reports/responses/custom';
import {
  REPORT_METRIC_UNITS,
  type ReportInterval,
  type ReportMetric,
} from '@watthall/core/reports/schemas';

import { useCustomText } from '../../hooks/useCustomText';
import { useFigureColumns } from '../../hooks/useFigureColumns';
import { useReportText } from '../../hooks/useReportText';

interface MetricTableProps {
  metric: ReportMetric;
  interval: ReportInterval;
  rows: CustomRow[];
}

export function MetricTable({ metric, interval, rows }: MetricTableProps) {
  const { t } = useTranslation('reports');
  const { getMetricLabel } = useReportText();
  const { formatPeriodStart, formatValue } = useCustomText(interval);
  const { createFigureColumn, coverageColumn, originColumns } = useFigureColumns();
  const columns: Column<CustomRow>[] = [
    {
      key: 'periodStart',
      title: t('period.label'),
      minWidth: 150,
      renderCell: (row) => (
        <>
          <Text variant="strong">{formatPeriodStart(row.periodStart)}</Text>
          <Text variant="caption">{row.locationName}</Text>
        </>
      ),
      getSortValue: (row) => Date.parse(row.periodStart),
    },
    createFigureColumn('value', REPORT_METRIC_UNITS[metric], (value) => formatValue(metric, value)),
    {
      ...coverageColumn,
      // A period without a value may lie in the future, where 0 % is no cause for a warning.
      renderCell: (row) => (row.value === null ? MISSING_VALUE : coverageColumn.renderCell(row)),
    },
    ...(metric === 'kWh' ? originColumns : []),
  ];
  return (
    <View style={styles.viewport}>
      <DataTable
        fill
        label={getMetricLabel(metric)}
        columns={columns}
        rows={rows}
        initialSort={{ key: 'periodStart', direction: 'ascending' }}
        getRowKey={(row) => `${row.locationId}:${row.periodStart}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { height: 400 },
});
