import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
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

import { useChannelFormatter } from '../hooks/useChannelFormatter';

const PAGE_SIZE = 5;

interface FaultsCardProps {
  controller: ControllerDetail;
}

function DriverFaultRow({ controller, fault }: FaultsCardProps & { fault: ReportedDriverFault }) {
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

export function FaultsCard({ controller }: FaultsCardProps) {
  const { t } = useTranslation('controllers');
  const { formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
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
