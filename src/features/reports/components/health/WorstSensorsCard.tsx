import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openLocation } from '@/features/locations/services/locationRoutes';
import { spacing } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import type { SensorHealth } from '@watthall/core/reports/responses/health';

import { useReportText } from '../../hooks/useReportText';

export function WorstSensorsCard({ sensors }: { sensors: SensorHealth[] }) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { formatShare } = useReportText();
  return (
    <Card title={t('health.worstSensors')} subtitle={t('health.worstSensorsHint')}>
      <View>
        {sensors.map((sensor) => (
          <ListRow
            key={sensor.sourceId}
            icon="leaf"
            tone="warning"
            title={sensor.sourceName}
            subtitle={`${sensor.locationName} · ${t('coverage.share', { share: formatShare(sensor.coveragePct) })}`}
            trailing={
              <View style={styles.rating}>
                <Badge tone="warning" label={t(`measurements:metrics.${sensor.worstMetric}`)} />
                <Text variant="strong">
                  {t('health.goodShare', { share: formatShare(sensor.measuredGoodPct) })}
                </Text>
              </View>
            }
            onPress={() => openLocation(sensor.locationId, 'sensors', sensor.sourceId)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rating: { alignItems: 'flex-end', gap: spacing.xs },
});
