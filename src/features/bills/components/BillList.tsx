import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateRangeFormatter } from '@/features/locationSettings/hooks/useDateRangeFormatter';
import { useFormatters } from '@/lib/format/useFormatters';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { allocateBills } from '@watthall/core/bills/periods';
import type { Bill } from '@watthall/core/bills/schemas';

const PAGE_SIZE = 24;

export function BillList({ bills, onEdit }: { bills: Bill[]; onEdit?: (bill: Bill) => void }) {
  const { t } = useTranslation(['bills', 'common']);
  const { formatNumber, formatQuantity } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleBills = allocateBills(bills).reverse().slice(0, visibleCount);

  return (
    <View>
      {visibleBills.map((bill) => (
        <ListRow
          key={bill.id}
          title={formatDateRange(bill.from, bill.to)}
          subtitle={[
            t('dayCount', { count: bill.dayCount }),
            t('kwhPerDay', { kwh: formatNumber(bill.kwhPerDay, 1) }),
            bill.reference,
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={<Text variant="strong">{formatQuantity(bill.kwh, 'kWh')}</Text>}
          onPress={onEdit && (() => onEdit(bill))}
        />
      ))}
      {visibleCount < bills.length && (
        <Button
          variant="text"
          label={t('common:actions.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
