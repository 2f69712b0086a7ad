import { useTranslation } from 'react-i18next';

import { DataTable, type Column } from '@/shared/components/DataTable';
import type { LocationRef } from '@watthall/core/reports/responses/common';

import { useFigureColumns } from '../hooks/useFigureColumns';

export interface LocationTableProps<Figures> {
  label: string;
  /** The columns after the location's name. */
  columns: Column<Figures>[];
  rows: NoInfer<Figures & LocationRef>[];
  total: NoInfer<Figures>;
}

/** One row for each location, and a total row when there are several. */
export function LocationTable<Figures>({
  label,
  columns,
  rows,
  total,
}: LocationTableProps<Figures>) {
  const { t } = useTranslation('reports');
  const { locationColumn } = useFigureColumns();
  return (
    <DataTable<Figures & LocationRef>
      label={label}
      columns={[locationColumn, ...columns]}
      rows={rows}
      getRowKey={(row) => row.locationId}
      totalRow={
        rows.length > 1 ? { ...total, locationId: 'total', locationName: t('total') } : undefined
      }
    />
  );
}
