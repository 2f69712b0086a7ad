import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Select } from '@/shared/components/Select';
import { Text } from '@/shared/components/Text';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { listLimits } from '@watthall/core/health/limits';
import { STANDARD_DEFINITIONS, type Standard } from '@watthall/core/health/standards';
import { AIR_METRICS } from '@watthall/core/readings/metrics';
import type { Sensor } from '@watthall/core/sensors/schemas';

import { getSensorValue } from '../sensorValues';
import { AirGauge } from './AirGauge';

export interface AirQualityCardProps {
  sensor: Sensor;
  isLive: boolean;
  outdoorCo2Ppm: number;
  standard: Standard;
  onStandardChange: (standard: Standard) => void;
}

export function AirQualityCard({
  sensor,
  isLive,
  outdoorCo2Ppm,
  standard,
  onStandardChange,
}: AirQualityCardProps) {
  const { t } = useTranslation(['sensors', 'measurements']);
  const { standardOptions, formatReading } = useMeasurementText();
  const limits = listLimits(standard, outdoorCo2Ppm);
  const hasOwnLimits = limits.some(
    ({ good, moderate }) => good.origin === 'standard' || moderate.origin === 'standard',
  );
  const noteKeys = [...new Set(limits.flatMap(({ note }) => note ?? []))];
  const notes: string[] = noteKeys.map((note) => t(`measurements:notes.${note}`));
  if (limits.some(({ isAboveOutdoor }) => isAboveOutdoor)) {
    notes.push(t('measurements:aboveOutdoor', { value: formatReading('co2', outdoorCo2Ppm) }));
  }

  return (
    <Card
      title={t('air.title')}
      subtitle={t('measurements:ratedAgainst', {
        standard: t(`measurements:standards.${standard}`),
      })}
      actions={
        <Select
          hideLabel
          label={t('measurements:standard')}
          options={standardOptions}
          value={standard}
          onChange={onStandardChange}
        />
      }
    >
      {STANDARD_DEFINITIONS[standard].isProvisional && (
        <Notice tone="warning">{t('measurements:provisionalHint')}</Notice>
      )}
      <View style={styles.gauges}>
        {AIR_METRICS.map((metric) => (
          <AirGauge
            key={metric}
            metric={metric}
            value={getSensorValue(sensor, metric)}
            limit={limits.find((limit) => limit.metric === metric)}
            isLive={isLive}
          />
        ))}
      </View>
      <Text variant="caption">
        {[
          hasOwnLimits ? t('air.someConventions') : t('air.allConventions'),
          ...notes,
          t('air.latestOnly'),
        ].join(' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  gauges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
