import { useTranslation } from 'react-i18next';

import type { CardProps } from '@/shared/components/Card';
import type { Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import type { ScorecardFigures, ScorecardReport } from '@watthall/core/reports/responses/scorecard';

import { useFigureColumns } from '../../hooks/useFigureColumns';
import { useReportText } from '../../hooks/useReportText';
import { EnergyOriginCard } from '../EnergyOriginCard';

interface EnergyDetailCardProps extends Pick<CardProps, 'style' | 'children'> {
  report: ScorecardReport;
}

export function EnergyDetailCard({ report, style, children }: EnergyDetailCardProps) {
  const { t } = useTranslation('reports');
  const { formatShare } = useReportText();
  const { createFigureColumn, originColumns } = useFigureColumns();
  const columns: Column<ScorecardFigures>[] = [
    ...originColumns,
    createFigureColumn('exportKwh', t('columns.exportKwh')),
    createFigureColumn('closedKwh', t('columns.closedKwh')),
    createFigureColumn('closedPct', t('columns.closedPct'), formatShare),
    createFigureColumn('peakKw', t('columns.peakKw')),
  ];
  return (
    <EnergyOriginCard columns={columns} rows={report.rows} total={report.total} style={style}>
      <Text variant="caption">{t('scorecard.detailFootnote')}</Text>
      {children}
    </EnergyOriginCard>
  );
}
