import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/shared/components/Badge';
import type { Column } from '@/shared/components/DataTable';
import { LOW_COVERAGE_PCT } from '@watthall/core/exports/schemas';

import { useReportText } from './useReportText';

type Figures<Key extends string> = Record<Key, number | null>;

/** The table columns that several reports share. */
export function useFigureColumns() {
  const { t } = useTranslation('reports');
  const { formatAmount, formatShare } = useReportText();

  /** A sortable, right-aligned column for the numeric field `key`. */
  function createFigureColumn<Key extends string>(
    key: Key,
    title: string,
    renderValue: (value: number | null) => ReactNode = formatAmount,
  ): Column<Figures<NoInfer<Key>>> {
    return {
      key,
      title,
      align: 'right',
      minWidth: 90,
      renderCell: (row) => renderValue(row[key]),
      getSortValue: (row) => row[key],
    };
  }

  const locationColumn: Column<{ locationName: string }> = {
    key: 'locationName',
    title: t('columns.location'),
    minWidth: 132,
    renderCell: (row) => row.locationName,
    getSortValue: (row) => row.locationName,
  };

  const coverageColumn = createFigureColumn('coveragePct', t('columns.coverage'), (coveragePct) =>
    coveragePct !== null && coveragePct < LOW_COVERAGE_PCT ? (
      <Badge tone="warning" label={formatShare(coveragePct)} />
    ) : (
      formatShare(coveragePct)
    ),
  );

  const originColumns = [
    createFigureColumn('measuredKwh', t('origins.measuredKwh')),
    createFigureColumn('estimatedKwh', t('origins.estimatedKwh')),
    createFigureColumn('billedKwh', t('origins.billedKwh')),
  ];

  return { createFigureColumn, locationColumn, coverageColumn, originColumns };
}
