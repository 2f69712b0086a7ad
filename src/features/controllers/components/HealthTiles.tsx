import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { Columns } from '@/shared/components/Columns';
import { StatTile } from '@/shared/components/StatTile';
import type { ControllerDetail } from '@watthall/core/controllers/schemas';
import { SECOND_MS } from '@watthall/core/time/durations';

import { useControllerStatus } from '../hooks/useControllerStatus';

function classifyClockDrift(clockDriftMs: number) {
  if (Math.abs(clockDriftMs) < SECOND_MS) return 'accurate';
  return clockDriftMs > 0 ? 'ahead' : 'behind';
}

export function HealthTiles({ controller }: { controller: ControllerDetail }) {
  const { t } = useTranslation('controllers');
  const { formatNumber, formatDuration, formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
  const { isLive } = useControllerStatus(controller);
  const { health, units } = controller;
  if (!health) return null;

  const { backlogCount, clockDriftMs, reportedAt } = health;
  const reachableCount = units.filter(({ reachable }) => reachable).length;
  const unreachableCount = units.length - reachableCount;
  const clockStatus = classifyClockDrift(clockDriftMs);
  const staleProps = isLive
    ? {}
    : {
        stale: true,
        caption: t('health.reportedAt', { time: formatNearbyTime(reportedAt, localTime) }),
      };

  return (
    <Columns>
      <StatTile
        label={t('health.reachable')}
        value={controller.online ? formatNumber(reachableCount) : MISSING_VALUE}
        unit={t('health.ofTotal', { total: formatNumber(units.length) })}
        caption={
          unreachableCount > 0
            ? t('health.unreachable', { count: unreachableCount })
            : t('health.allReachable')
        }
        {...staleProps}
      />
      <StatTile
        label={t('health.backlog')}
        value={formatNumber(backlogCount)}
        unit={t('health.messages', { count: backlogCount })}
        caption={t(backlogCount > 0 ? 'health.backlogWaiting' : 'health.backlogEmpty')}
        {...staleProps}
      />
      <StatTile
        label={t('health.clockDrift')}
        value={
          clockStatus === 'accurate'
            ? `< ${formatDuration(SECOND_MS)}`
            : formatDuration(Math.abs(clockDriftMs))
        }
        caption={t(`health.clock.${clockStatus}`)}
        {...staleProps}
      />
    </Columns>
  );
}
