import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import type { Column } from '@/shared/components/DataTable';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import type { LocationRef } from '@watthall/core/reports/responses/common';
import type { SocialRow, SocialTotal } from '@watthall/core/reports/responses/social';
import { getIndicatorKey } from '@watthall/core/social/figures';

import { useSocialText } from '../../hooks/useSocialText';
import { LocationTable } from '../LocationTable';

interface IndicatorSheetProps {
  total: SocialTotal;
  /** The rows of all indicators. */
  rows: SocialRow[];
  onClose: () => void;
}

/** One indicator by location, with the counts behind each share. */
export function IndicatorSheet({ total, rows, onClose }: IndicatorSheetProps) {
  const { t } = useTranslation('reports');
  const { formatNumber } = useFormatters();
  const { getIndicatorLabel, formatSocialValue } = useSocialText();
  const indicatorRows = rows.filter((row) => getIndicatorKey(row) === getIndicatorKey(total));

  const columns: Column<Omit<SocialRow, keyof LocationRef>>[] = [
    {
      key: 'value',
      title: String(total.year),
      align: 'right',
      minWidth: 120,
      renderCell: ({ value, unit, numerator, denominator }) => (
        <>
          <Text variant="strong">{formatSocialValue(value, unit)}</Text>
          {numerator !== null && (
            <Text variant="caption">{`${formatNumber(numerator)} / ${formatNumber(denominator)}`}</Text>
          )}
        </>
      ),
    },
    {
      key: 'lastYearValue',
      title: String(total.year - 1),
      align: 'right',
      renderCell: ({ lastYearValue, unit }) => formatSocialValue(lastYearValue, unit),
    },
  ];

  return (
    <Sheet
      title={getIndicatorLabel(total)}
      subtitle={t(`social.methods.${total.method}`)}
      onClose={onClose}
    >
      <LocationTable label={t('byLocation')} columns={columns} rows={indicatorRows} total={total} />
      {total.reference !== null && <Text variant="caption">{total.reference}</Text>}
    </Sheet>
  );
}
