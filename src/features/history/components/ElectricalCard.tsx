import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { Card } from '@/shared/components/Card';
import { DataTable, type Column } from '@/shared/components/DataTable';
import { Text } from '@/shared/components/Text';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Device } from '@watthall/core/devices/schemas';

import { PHASE_QUANTITIES, PHASES, SUPPLY_METRICS, type Phase } from '../electricalQuantities';
import { FigureList } from './FigureList';

const FIGURE_METRICS = ['kW', ...SUPPLY_METRICS] as const;

export function ElectricalCard({ device }: { device: Device }) {
  const { t } = useTranslation(['history', 'measurements']);
  const { formatAge, formatNearbyTime } = useFormatters();
  const { formatReading } = useMeasurementText();
  const { localTime, isStale: isPollStale } = useLive();
  const isStale = isPollStale || !device.reachable;
  const { readings, lastSeen } = device;
  const phases = PHASES.filter((phase) =>
    PHASE_QUANTITIES.some((quantity) => readings[`${quantity}${phase}`] !== undefined),
  );

  const columns: Column<Phase>[] = [
    { key: 'phase', title: t('electrical.phase'), minWidth: 52, renderCell: (phase) => phase },
    ...PHASE_QUANTITIES.map((quantity): Column<Phase> => ({
      key: quantity,
      title: t(`electrical.${quantity}`),
      align: 'right',
      minWidth: 80,
      renderCell: (phase) => (
        <Text muted={isStale}>
          {formatReading(`${quantity}${phase}`, readings[`${quantity}${phase}`])}
        </Text>
      ),
    })),
  ];

  return (
    <Card
      title={t('electrical.title')}
      subtitle={
        isStale
          ? t('measurements:notLive', { time: formatNearbyTime(lastSeen, localTime) })
          : t('measurements:updated', { age: formatAge(lastSeen, localTime) })
      }
    >
      <FigureList
        isStale={isStale}
        figures={FIGURE_METRICS.map((metric) => ({
          label: t(`measurements:metrics.${metric}`),
          valueText: formatReading(metric, readings[metric]),
        }))}
      />
      {phases.length > 0 ? (
        <DataTable
          label={t('electrical.title')}
          columns={columns}
          rows={phases}
          getRowKey={(phase) => phase}
        />
      ) : (
        <Text variant="caption">{t('electrical.noPhases')}</Text>
      )}
    </Card>
  );
}
