import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { ListRow } from '@/shared/components/ListRow';
import { PagedRows } from '@/shared/components/PagedRows';
import { Text } from '@/shared/components/Text';
import { allocateBills } from '@watthall/core/bills/periods';
import type { Bill } from '@watthall/core/bills/schemas';

const PAGE_SIZE = 24;

export function BillList({ bills, onEdit }: { bills: Bill[]; onEdit?: (bill: Bill) => void }) {
  const { t } = useTranslation('bills');
  const { formatDateRange, formatNumber, formatQuantity } = useFormatters();

  return (
    <PagedRows
      items={allocateBills(bills).reverse()}
      pageSize={PAGE_SIZE}
      renderRow={(bill) => (
        <ListRow
          key={bill.id}
          title={formatDateRange(bill.from, bill.to)}
          subtitle={[t('dayCount', { count: bill.dayCount }), bill.reference]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <View style={styles.amounts}>
              <Text variant="strong">{formatQuantity(bill.kwh, 'kWh')}</Text>
              <Text variant="caption">
                {t('kwhPerDay', { kwh: formatNumber(bill.kwhPerDay, 1) })}
              </Text>
            </View>
          }
          onPress={onEdit && (() => onEdit(bill))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end' },
});
