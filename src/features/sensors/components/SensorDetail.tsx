import { useTranslation } from 'react-i18next';

import {
  MetricHistoryCard,
  type MetricGroup,
} from '@/features/history/components/MetricHistoryCard';
import { UnitSetupCard } from '@/features/units/components/UnitSetupCard';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import { getLimit } from '@watthall/core/health/limits';
import { AIR_METRICS, type AirMetric } from '@watthall/core/readings/metrics';

import { useUnitStatus } from '../hooks/useUnitStatus';
import { getSensorValue } from '../sensorValues';
import { AirQualityCard, type AirQualityCardProps } from './AirQualityCard';
import { UnitSummaryCard } from './UnitSummaryCard';

export function SensorDetail(props: Omit<AirQualityCardProps, 'isLive'>) {
  const { sensor, standard, outdoorCo2Ppm } = props;
  const { t } = useTranslation(['sensors', 'measurements']);
  const { formatReading } = useMeasurementText();
  const { isLive } = useUnitStatus(sensor);

  function createMetricGroup(metric: AirMetric): MetricGroup {
    const group: MetricGroup = { label: t(`measurements:metrics.${metric}`), metrics: [metric] };
    const value = getLimit(standard, metric, outdoorCo2Ppm)?.good.max;
    if (value === undefined) return group;
    return {
      ...group,
      threshold: { value, caption: t('air.threshold', { value: formatReading(metric, value) }) },
    };
  }

  const [firstGroup, ...otherGroups] = AIR_METRICS.filter(
    (metric) => getSensorValue(sensor, metric) !== null,
  ).map(createMetricGroup);

  return (
    <>
      <UnitSummaryCard unit={sensor} />
      <AirQualityCard {...props} isLive={isLive} />
      {firstGroup && (
        <MetricHistoryCard
          title={t('history')}
          source={sensor}
          groups={[firstGroup, ...otherGroups]}
        />
      )}
      <UnitSetupCard key={sensor.id} unit={sensor} type="sensor" />
    </>
  );
}
