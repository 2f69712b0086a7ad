import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import { isSocialField, SOCIAL_FIELDS } from '@watthall/core/social/catalogue';
import type { SocialEntry } from '@watthall/core/social/schemas';

import { useSocialValueText } from '../hooks/useSocialValueText';
import { listCategoryFields, listCustomEntries } from '../services/categoryForm';
import { CategorySheet, type CategoryData } from './CategorySheet';

export function CategoryCard(props: CategoryData) {
  const { category, year, entries, previousEntries } = props;
  const { t } = useTranslation(['social', 'common']);
  const { formatEntryValue } = useSocialValueText();
  const { canOperate, isOffline } = usePermissions();
  const [isEditing, setIsEditing] = useState(false);
  const title = t(`categories.${category}`);
  const customEntries = listCustomEntries([...entries, ...previousEntries], category);
  const indicators = [
    ...listCategoryFields(category),
    ...customEntries.map((entry) => entry.indicator),
  ];

  function formatValue(yearEntries: SocialEntry[], indicator: string): string {
    const value = yearEntries.find((entry) => entry.indicator === indicator)?.value;
    return formatEntryValue(value, isSocialField(indicator) ? SOCIAL_FIELDS[indicator].unit : null);
  }

  const columns: Column<string>[] = [
    {
      key: 'indicator',
      title: t('indicator'),
      minWidth: 160,
      renderCell: (indicator) => (
        <Text>{isSocialField(indicator) ? t(`fields.${indicator}`) : indicator}</Text>
      ),
    },
    {
      key: 'year',
      title: String(year),
      align: 'right',
      minWidth: 76,
      renderCell: (indicator) => (
        <Text variant="strong" style={styles.value}>
          {formatValue(entries, indicator)}
        </Text>
      ),
    },
    {
      key: 'previousYear',
      title: String(year - 1),
      align: 'right',
      minWidth: 76,
      renderCell: (indicator) => (
        <Text muted style={styles.value}>
          {formatValue(previousEntries, indicator)}
        </Text>
      ),
    },
  ];

  return (
    <Card
      title={title}
      actions={
        canOperate && (
          <Button
            label={t('common:actions.edit')}
            accessibilityLabel={t('editCategory', { category: title })}
            disabled={isOffline}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <DataTable
        label={title}
        columns={columns}
        rows={indicators}
        getRowKey={(indicator) => indicator}
      />
      {isEditing && <CategorySheet {...props} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { textAlign: 'right' },
});
