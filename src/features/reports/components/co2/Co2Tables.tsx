import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import type { Co2Report, Co2Row } from '@watthall/core/reports/responses/co2';

import { useFigureColumns } from '../../hooks/useFigureColumns';
import { useReportText } from '../../hooks/useReportText';

export function SourcesCard({ sources }: Pick<Co2Report, 'sources'>) {
  const { t } = useTranslation(['reports', 'energyMix']);
  const { createFigureColumn } = useFigureColumns();
  const columns: Column<Co2Report['sources'][number]>[] = [
    {
      key: 'source',
      title: t('columns.source'),
      minWidth: 132,
      renderCell: (row) => t(`energyMix:kinds.${row.source}`),
    },
    createFigureColumn('co2Kg', t('columns.co2Kg')),
    createFigureColumn('kwh', 'kWh'),
    {
      key: 'scope',
      title: t('columns.scope'),
      align: 'right',
      renderCell: (row) => t(`energyMix:scopes.${row.scope}`),
    },
  ];
  return (
    <Card title={t('co2.bySource')}>
      <DataTable
        label={t('co2.bySource')}
        columns={columns}
        rows={sources}
        getRowKey={(row) => row.source}
      />
    </Card>
  );
}

export function CalculationCard({ rows }: Pick<Co2Report, 'rows'>) {
  const { t } = useTranslation(['reports', 'energyMix']);
  const { formatDecimalInput, formatQuantity } = useFormatters();
  const { formatPeriod } = useReportText();
  const { createFigureColumn, locationColumn } = useFigureColumns();
  const columns: Column<Co2Row>[] = [
    locationColumn,
    {
      key: 'period',
      title: t('period.label'),
      minWidth: 140,
      renderCell: formatPeriod,
      getSortValue: (row) => row.from,
    },
    {
      key: 'source',
      title: t('columns.source'),
      minWidth: 132,
      renderCell: (row) => (row.source ? t(`energyMix:kinds.${row.source}`) : MISSING_VALUE),
    },
    createFigureColumn('sharePct', t('energyMix:fields.share'), (sharePct) =>
      formatQuantity(sharePct, '%'),
    ),
    createFigureColumn('kwh', 'kWh'),
    createFigureColumn(
      'kgCO2PerKWh',
      'kg/kWh',
      (factor) => formatDecimalInput(factor) || MISSING_VALUE,
    ),
    createFigureColumn('co2Kg', t('columns.co2Kg')),
    {
      key: 'note',
      title: t('energyMix:fields.note'),
      align: 'right',
      minWidth: 240,
      renderCell: (row) => <Text variant="caption">{row.note ?? MISSING_VALUE}</Text>,
    },
  ];
  return (
    <Card title={t('co2.calculation')} subtitle={t('co2.calculationHint')}>
      <DataTable
        label={t('co2.calculation')}
        columns={columns}
        rows={rows.filter((row) => row.co2Kg !== null)}
        getRowKey={(row) => `${row.locationId}:${row.from}:${row.source}`}
      />
    </Card>
  );
}
