import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { spacing } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import type { Location } from '@watthall/core/locations/schemas';

import { openLocation } from '../services/locationRoutes';

export function LocationTable({ locations }: { locations: Location[] }) {
  const { t } = useTranslation(['locations', 'common']);
  const { formatQuantity } = useFormatters();
  const columns: Column<Location>[] = [
    {
      key: 'name',
      title: t('table.name'),
      minWidth: 170,
      renderCell: ({ name }) => name,
      getSortValue: ({ name }) => name,
    },
    {
      key: 'address',
      title: t('fields.address'),
      minWidth: 160,
      renderCell: ({ address }) => address,
      getSortValue: ({ address }) => address || null,
    },
    {
      key: 'timeZone',
      title: t('fields.timeZone'),
      minWidth: 150,
      renderCell: ({ timeZone }) => timeZone.replaceAll('_', ' '),
      getSortValue: ({ timeZone }) => timeZone,
    },
    {
      key: 'floorArea',
      title: t('table.floorArea'),
      align: 'right',
      renderCell: ({ floorAreaM2 }) => formatQuantity(floorAreaM2, 'm²'),
      getSortValue: ({ floorAreaM2 }) => floorAreaM2,
    },
  ];
  return (
    <Card style={styles.card}>
      <DataTable
        fill
        label={t('common:tabs.locations')}
        columns={columns}
        rows={locations}
        getRowKey={({ id }) => id}
        initialSort={{ key: 'name', direction: 'ascending' }}
        onRowPress={({ id }) => openLocation(id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingTop: spacing.sm, paddingBottom: 0 },
});
