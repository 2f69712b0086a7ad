import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import type { SocialTotal } from '@watthall/core/reports/responses/social';
import type { SocialCategory } from '@watthall/core/social/catalogue';

import { useSocialText } from '../../hooks/useSocialText';

interface SocialCategoryCardProps {
  category: SocialCategory;
  year: number;
  totals: SocialTotal[];
  onSelect: (total: SocialTotal) => void;
}

function hasOnlyLocationValues({ method, value, reportingCount }: SocialTotal): boolean {
  return method === 'byLocation' && value === null && reportingCount > 0;
}

export function SocialCategoryCard({ category, year, totals, onSelect }: SocialCategoryCardProps) {
  const { t } = useTranslation(['reports', 'social']);
  const { getIndicatorLabel, formatSocialValue } = useSocialText();
  const title = t(`social:categories.${category}`);
  const references = new Set(totals.flatMap(({ reference }) => reference?.split(', ') ?? []));

  function renderIndicator(total: SocialTotal) {
    const { reportingCount, locationCount } = total;
    const isPartial = reportingCount > 0 && reportingCount < locationCount;
    return (
      <>
        <Text variant="label">{getIndicatorLabel(total)}</Text>
        {locationCount > 1 && (
          <Text variant="caption" tone={isPartial ? 'warning' : undefined}>
            {t('social.reporting', { reportingCount, locationCount })}
          </Text>
        )}
      </>
    );
  }

  const columns: Column<SocialTotal>[] = [
    { key: 'indicator', title: t('social:indicator'), minWidth: 168, renderCell: renderIndicator },
    {
      key: 'value',
      title: String(year),
      align: 'right',
      minWidth: 84,
      renderCell: (total) =>
        hasOnlyLocationValues(total) ? (
          <Text variant="badge" tone="success">
            {t('byLocation')}
          </Text>
        ) : (
          <Text variant="strong">{formatSocialValue(total.value, total.unit)}</Text>
        ),
    },
    {
      key: 'lastYearValue',
      title: String(year - 1),
      align: 'right',
      minWidth: 80,
      renderCell: (total) => (
        <Text muted>{formatSocialValue(total.lastYearValue, total.unit)}</Text>
      ),
    },
  ];

  return (
    <Card
      testID={`social-${category}`}
      title={title}
      subtitle={[...references].join(' · ')}
      style={styles.card}
    >
      <DataTable
        label={title}
        columns={columns}
        rows={totals}
        getRowKey={(total) => total.indicator}
        onRowPress={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
