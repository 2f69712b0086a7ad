import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Controller } from '@watthall/core/controllers/schemas';

const STATUS_TONES = {
  online: 'success',
  offline: 'danger',
  neverConnected: 'warning',
  unknown: 'neutral',
} as const;

function getConnectionStatus({ online, lastSeen }: Controller) {
  if (online) return 'online';
  return lastSeen === null ? 'neverConnected' : 'offline';
}

export function useControllerStatus(controller: Controller) {
  const { t } = useTranslation(['controllers', 'sensors']);
  const { formatAge, formatNearbyTime } = useFormatters();
  const { localTime, isStale } = useLive();
  const status = isStale ? 'unknown' : getConnectionStatus(controller);
  const formatLastSeen = isStale ? formatNearbyTime : formatAge;
  return {
    isLive: status === 'online',
    tone: STATUS_TONES[status],
    label: t(`status.${status}`),
    lastSeenText: controller.lastSeen
      ? t('sensors:seen', { time: formatLastSeen(controller.lastSeen, localTime) })
      : t('sensors:neverSeen'),
  };
}
