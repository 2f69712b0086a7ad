import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { BAND_TONES } from '@/shared/measurements/metricFormats';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { rateValue, type Limit } from '@watthall/core/health/limits';
import type { AirMetric } from '@watthall/core/readings/metrics';
import type { Sensor } from '@watthall/core/sensors/schemas';

import { useUnitStatus } from '../hooks/useUnitStatus';
import { getSensorValue } from '../sensorValues';

/** Their units tell them apart, so they need no label. */
const SUMMARY_METRICS: AirMetric[] = ['co2', 'temp', 'rh'];

interface SensorRowProps {
  sensor: Sensor;
  /** Shown prominently, with its rating. */
  metric: AirMetric;
  limits: Limit[];
  selected: boolean;
  onPress: () => void;
}

export function SensorRow({ sensor, metric, limits, selected, onPress }: SensorRowProps) {
  const { t } = useTranslation('measurements');
  const { isPhone } = useLayout();
  const { formatReading } = useMeasurementText();
  const { isLive, notLiveLabel, lastSeenText } = useUnitStatus(sensor);
  const value = getSensorValue(sensor, metric);
  const limit = limits.find((candidate) => candidate.metric === metric);
  const band = isLive && limit && value !== null ? rateValue(value, limit) : null;
  const tone = band ? BAND_TONES[band] : 'neutral';
  const otherReadings = SUMMARY_METRICS.filter(
    (other) => other !== metric && getSensorValue(sensor, other) !== null,
  ).map((other) => formatReading(other, getSensorValue(sensor, other)));

  const reading = (
    <View style={styles.reading}>
      <Text variant="strong" muted={!isLive}>
        {formatReading(metric, value)}
      </Text>
      {band && (
        <Text variant="badge" tone={tone}>
          {t(`bands.${band}`)}
        </Text>
      )}
      {!isLive && (
        <Text variant="badge" tone="neutral">
          {notLiveLabel}
        </Text>
      )}
    </View>
  );

  return (
    <ListRow
      testID="sensor-row"
      icon="leaf"
      tone={tone}
      title={sensor.name}
      subtitle={[otherReadings.join(' · '), lastSeenText]
        .filter(Boolean)
        .join(isPhone ? '\n' : ' · ')}
      trailing={sensor.lastSeen ? reading : <Badge label={notLiveLabel} />}
      selected={selected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  reading: { alignItems: 'flex-end' },
});
