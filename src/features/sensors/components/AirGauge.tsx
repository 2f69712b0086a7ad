import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Gauge } from '@/shared/charts/Gauge';
import { Badge } from '@/shared/components/Badge';
import { Text } from '@/shared/components/Text';
import { BAND_TONES, METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { rateValue, type Limit } from '@watthall/core/health/limits';
import type { AirMetric } from '@watthall/core/readings/metrics';

import { createBandGauge } from '../gaugeScale';

const GAUGE_WIDTH = 124;
const BOUNDED_BANDS = ['good', 'moderate'] as const;

interface AirGaugeProps {
  metric: AirMetric;
  value: number | null;
  /** Undefined when the standard does not rate `metric`. */
  limit: Limit | undefined;
  isLive: boolean;
}

export function AirGauge({ metric, value, limit, isLive }: AirGaugeProps) {
  const { t } = useTranslation(['sensors', 'measurements']);
  const { formatMetricNumber, formatReading, formatBandRange } = useMeasurementText();
  const name = t(`measurements:metrics.${metric}`);
  const isRated = isLive && limit !== undefined && value !== null;

  function getRatingLabel(): string {
    if (!limit) return t('measurements:notRated');
    if (value === null) return t('air.noReading');
    return isLive ? t(`measurements:bands.${rateValue(value, limit)}`) : t('status.unreachable');
  }

  return (
    <View style={styles.column}>
      <Text variant="strong" style={styles.text}>
        {name}
      </Text>
      <Gauge
        {...(isRated ? createBandGauge(limit, value) : { segments: [] })}
        width={GAUGE_WIDTH}
        valueText={formatMetricNumber(metric, value)}
        unit={METRIC_FORMATS[metric].unit}
        accessibilityLabel={`${name}: ${formatReading(metric, value)}, ${getRatingLabel()}`}
      />
      {limit ? (
        <>
          <Badge
            label={getRatingLabel()}
            tone={isRated ? BAND_TONES[rateValue(value, limit)] : 'neutral'}
          />
          <View>
            {BOUNDED_BANDS.map((band) => (
              <Text key={band} variant="caption" style={styles.text}>
                {`${t(`measurements:bands.${band}`)} ${formatBandRange(limit[band])}${limit[band].origin === 'convention' ? '*' : ''}`}
              </Text>
            ))}
          </View>
        </>
      ) : (
        <Text variant="caption" style={styles.text}>
          {getRatingLabel()}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    flexBasis: GAUGE_WIDTH + spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { textAlign: 'center' },
});
