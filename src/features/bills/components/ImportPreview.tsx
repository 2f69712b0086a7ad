import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { listNewBills } from '@watthall/core/bills/import/planImport';
import type { ImportedBill, ImportResult } from '@watthall/core/bills/schemas';

import { ImportProblemList } from './ImportProblemList';

/** `FormatQuestions` shows these as questions. */
const AMBIGUITY_CODES = ['ambiguousDate', 'ambiguousNumber'];

export function ImportPreview({ result }: { result: ImportResult }) {
  const { t } = useTranslation('bills');
  const { formatDateRange, formatNumber } = useFormatters();

  const errors = result.problems.filter((problem) => !AMBIGUITY_CODES.includes(problem.code));
  if (errors.length > 0) return <ImportProblemList problems={errors} />;
  if (result.problems.length > 0) return <Notice tone="warning">{t('import.answerFirst')}</Notice>;

  const newBills = listNewBills(result);
  const skippedCount = result.bills.length - newBills.length;
  const totalKwh = newBills.reduce((total, bill) => total + bill.kwh, 0);
  const locationCount = new Set(newBills.map((bill) => bill.locationId)).size;
  const columns: Column<ImportedBill>[] = [
    {
      key: 'location',
      title: t('fields.location'),
      minWidth: 120,
      renderCell: (bill) => bill.locationName,
    },
    {
      key: 'period',
      title: t('import.period'),
      minWidth: 140,
      renderCell: (bill) => formatDateRange(bill.from, bill.to),
    },
    {
      key: 'kwh',
      title: 'kWh',
      align: 'right',
      minWidth: 88,
      renderCell: (bill) => formatNumber(bill.kwh),
    },
    {
      key: 'reference',
      title: t('fields.reference'),
      align: 'right',
      minWidth: 120,
      renderCell: (bill) => bill.reference ?? MISSING_VALUE,
    },
    {
      key: 'status',
      title: t('import.status'),
      align: 'right',
      minWidth: 130,
      renderCell: ({ status }) => (
        <Badge
          tone={status === 'new' ? 'success' : 'neutral'}
          label={t(`import.statuses.${status}`)}
        />
      ),
    },
  ];

  return (
    <>
      <Notice tone={newBills.length > 0 ? 'success' : 'info'}>
        {t('import.summary', {
          count: newBills.length,
          locations: t('import.locationCount', { count: locationCount }),
          kwh: formatNumber(totalKwh),
        })}
      </Notice>
      {newBills.length > 0 && skippedCount > 0 && (
        <Text variant="caption">{t('import.skipped', { count: skippedCount })}</Text>
      )}
      <DataTable
        label={t('import.preview')}
        columns={columns}
        rows={result.bills}
        getRowKey={(bill) => String(bill.row)}
      />
    </>
  );
}
