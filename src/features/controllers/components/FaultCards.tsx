import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { PagedRows } from '@/shared/components/PagedRows';
import { Text } from '@/shared/components/Text';
import {
  DRIVER_FAULT_CODES,
  type ReportedDriverFault,
} from '@watthall/core/controllers/driverFaults';
import type { ControllerDetail } from '@watthall/core/controllers/schemas';
import { METRICS } from '@watthall/core/readings/metrics';
import { REJECTION_REASONS } from '@watthall/core/readings/validation';

const PAGE_SIZE = 5;

interface FaultCardProps {
  controller: ControllerDetail;
}

function useChannelFormatter({ units }: ControllerDetail) {
  const { t } = useTranslation('controllers');
  return function formatChannel(channel: number): string {
    const unit = units.find((candidate) => candidate.channel === channel);
    return unit
      ? t('faults.namedChannel', { name: unit.name, channel })
      : t('faults.channel', { channel });
  };
}

function DriverFaultRow({ controller, fault }: FaultCardProps & { fault: ReportedDriverFault }) {
  const { t } = useTranslation(['controllers', 'units']);
  const formatChannel = useChannelFormatter(controller);
  const code = DRIVER_FAULT_CODES.find((candidate) => candidate === fault.code) ?? 'other';
  const driver = t(`units:drivers.${fault.driver}`, { defaultValue: fault.driver });
  return (
    <ListRow
      icon="warning"
      tone="danger"
      title={fault.channel === null ? t('faults.driver', { driver }) : formatChannel(fault.channel)}
      details={
        <>
          <Text>{t(`faults.codes.${code}`)}</Text>
          <Text variant="caption" selectable>
            {t('faults.detail', { message: fault.message })}
          </Text>
        </>
      }
    />
  );
}

export function FaultsCard({ controller }: FaultCardProps) {
  const { t } = useTranslation('controllers');
  const { formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
  const formatChannel = useChannelFormatter(controller);
  const { health, configError } = controller;
  const driverFaults = health?.driverFaults ?? [];
  if (!configError && !health?.storageFault && driverFaults.length === 0) return null;

  const subtitle = health
    ? t('health.reportedAt', { time: formatNearbyTime(health.reportedAt, localTime) })
    : undefined;
  return (
    <Card title={t('faults.title')} subtitle={subtitle}>
      {configError ? (
        <Notice tone="danger">{`${t('faults.configError')}\n${t('faults.detail', { message: configError })}`}</Notice>
      ) : null}
      {health?.storageFault && <Notice tone="danger">{t(`faults.${health.storageFault}`)}</Notice>}
      {driverFaults.length > 0 && (
        <PagedRows
          items={driverFaults}
          pageSize={PAGE_SIZE}
          renderRow={(fault, index) => (
            <DriverFaultRow key={index} controller={controller} fault={fault} />
          )}
        />
      )}
    </Card>
  );
}

export function RejectionsCard({ controller }: FaultCardProps) {
  const { t } = useTranslation(['controllers', 'measurements']);
  const { formatNumber, formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
  const formatChannel = useChannelFormatter(controller);
  if (controller.rejections.length === 0) return null;

  function renderRejection(rejection: ControllerDetail['rejections'][number], index: number) {
    const reason = REJECTION_REASONS.find((candidate) => candidate === rejection.reason);
    const metric = METRICS.find((candidate) => candidate === rejection.metric);
    const subtitleParts = [
      rejection.channel !== null && formatChannel(rejection.channel),
      metric ? t(`measurements:metrics.${metric}`) : rejection.metric,
      t('rejections.lastAt', { time: formatNearbyTime(rejection.lastAt, localTime) }),
    ];
    return (
      <ListRow
        key={index}
        icon="remove-circle"
        tone="warning"
        title={reason ? t(`rejections.reasons.${reason}`) : rejection.reason}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        trailing={<Badge label={`${formatNumber(rejection.count)}×`} />}
      />
    );
  }

  return (
    <Card title={t('rejections.title')} subtitle={t('rejections.hint')}>
      <PagedRows items={controller.rejections} pageSize={PAGE_SIZE} renderRow={renderRejection} />
    </Card>
  );
}
