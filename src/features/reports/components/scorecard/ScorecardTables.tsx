import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Tone } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import type { Column } from '@/shared/components/DataTable';
import { addMonths } from '@watthall/core/reports/periods';
import type { ScorecardFigures, ScorecardReport } from '@watthall/core/reports/responses/scorecard';

import { useFigureColumns } from '../../hooks/useFigureColumns';
import { LocationTable } from '../LocationTable';

interface TableProps {
  report: ScorecardReport;
}

function getChangeTone(changePct: number): Tone {
  if (changePct === 0) return 'neutral';
  return changePct < 0 ? 'success' : 'warning';
}

function useComparisonCells({ total }: ScorecardReport) {
  const { formatDate, formatPercentChange } = useFormatters();
  return {
    thisMonthTitle: `${formatDate(total.month, 'monthShort')} kWh`,
    lastMonthTitle: `${formatDate(addMonths(total.month, -1), 'monthShort')} kWh`,
    renderChange: (changePct: number | null, tone?: Tone) =>
      changePct === null ? (
        MISSING_VALUE
      ) : (
        <Badge tone={tone ?? getChangeTone(changePct)} label={formatPercentChange(changePct)} />
      ),
  };
}

export function MonthComparisonTable({ report }: TableProps) {
  const { t } = useTranslation('reports');
  const { createFigureColumn, coverageColumn } = useFigureColumns();
  const { thisMonthTitle, lastMonthTitle, renderChange } = useComparisonCells(report);
  // A partial month against a whole one is no saving, so it gets no color.
  const changeTone = report.isRunning ? 'neutral' : undefined;
  const columns: Column<ScorecardFigures>[] = [
    createFigureColumn('thisMonthKwh', thisMonthTitle),
    createFigureColumn('lastMonthKwh', lastMonthTitle),
    createFigureColumn('changePct', t('columns.change'), (changePct) =>
      renderChange(changePct, changeTone),
    ),
    { ...createFigureColumn('kwhPerM2', 'kWh/m²'), minWidth: 76 },
    coverageColumn,
  ];
  return (
    <LocationTable
      label={t('byLocation')}
      columns={columns}
      rows={report.rows}
      total={report.total}
    />
  );
}

export function SameDaysTable({ report }: TableProps) {
  const { t } = useTranslation('reports');
  const { createFigureColumn } = useFigureColumns();
  const { thisMonthTitle, lastMonthTitle, renderChange } = useComparisonCells(report);
  const columns: Column<ScorecardFigures>[] = [
    createFigureColumn('sameDaysThisMonthKwh', thisMonthTitle),
    createFigureColumn('sameDaysLastMonthKwh', lastMonthTitle),
    createFigureColumn('sameDaysChangePct', t('columns.change'), renderChange),
  ];
  return (
    <LocationTable
      label={t('scorecard.sameDays')}
      columns={columns}
      rows={report.rows}
      total={report.total}
    />
  );
}
