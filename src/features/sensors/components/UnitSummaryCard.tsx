import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { useLayout } from '@/shared/hooks/useLayout';
import type { Unit } from '@watthall/core/units/schemas';

import { useUnitStatus } from '../hooks/useUnitStatus';

interface UnitSummaryCardProps {
  unit: Unit;
  actions?: ReactNode;
  children?: ReactNode;
}

export function UnitSummaryCard({ unit, actions, children }: UnitSummaryCardProps) {
  const { t } = useTranslation('sensors');
  const { formatNearbyTime } = useFormatters();
  const { isPhone } = useLayout();
  const { problem, lastSeenText } = useUnitStatus(unit);
  const { controllers, localTime } = useLive();
  const controller = controllers.find(({ id }) => id === unit.controllerId);
  const isControllerOffline = problem === 'unreachable' && controller?.online === false;
  const channelText = [controller?.name, t('channel', { channel: unit.channel })]
    .filter(Boolean)
    .join(' · ');
  const firmwareText = unit.firmware
    ? t('firmware', { version: unit.firmware })
    : t('firmwareUnknown');
  const subtitle = [channelText, `${firmwareText} · ${lastSeenText}`].join(isPhone ? '\n' : ' · ');

  return (
    <Card title={unit.name} subtitle={subtitle} actions={actions}>
      {problem && (
        <Notice tone={problem === 'unreachable' ? 'warning' : 'neutral'}>
          {t(`hints.${isControllerOffline ? 'controllerOffline' : problem}`, {
            time: formatNearbyTime(unit.lastSeen, localTime),
          })}
        </Notice>
      )}
      {children}
    </Card>
  );
}
