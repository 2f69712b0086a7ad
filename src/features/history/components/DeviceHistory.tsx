import { useTranslation } from 'react-i18next';

import type { Device } from '@watthall/core/devices/schemas';

import { PHASE_QUANTITIES, SUPPLY_METRICS } from '../electricalQuantities';
import { ConsumptionCard } from './ConsumptionCard';
import { ElectricalCard } from './ElectricalCard';
import { MetricHistoryCard, type MetricGroup } from './MetricHistoryCard';
import { OnTimeCard } from './OnTimeCard';

interface DeviceHistoryProps {
  device: Device;
}

function MeterHistory({ device }: DeviceHistoryProps) {
  const { t } = useTranslation(['history', 'measurements']);
  const powerGroup: MetricGroup = { label: t('measurements:metrics.kW'), metrics: ['kW'] };
  const detailGroups = [
    ...PHASE_QUANTITIES.map((quantity): MetricGroup => ({
      label: t('electrical.byPhase', { quantity: t(`electrical.${quantity}`) }),
      metrics: [`${quantity}L1`, `${quantity}L2`, `${quantity}L3`],
    })),
    ...SUPPLY_METRICS.map((metric): MetricGroup => ({
      label: t(`measurements:metrics.${metric}`),
      metrics: [metric],
    })),
  ].filter(({ metrics }) => metrics.some((metric) => metric in device.readings));
  const reportsElectricalValues = 'kW' in device.readings || detailGroups.length > 0;

  return (
    <>
      <ConsumptionCard device={device} />
      {reportsElectricalValues && (
        <>
          <ElectricalCard device={device} />
          <MetricHistoryCard
            title={t('electrical.history')}
            source={device}
            groups={[powerGroup, ...detailGroups]}
          />
        </>
      )}
    </>
  );
}

/** The history cards of Device Detail: consumption for a meter, and on-time for other devices. */
export function DeviceHistory({ device }: DeviceHistoryProps) {
  if (device.type === 'meter') return <MeterHistory device={device} />;
  return <OnTimeCard source={device} />;
}
