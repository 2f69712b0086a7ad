import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Notice } from '@/shared/components/Notice';

import { useLive } from '../hooks/useLive';

/** Reports a failed poll, or else the location's offline controllers. */
export function LiveBanners() {
  const { t } = useTranslation('live');
  const { formatTime, formatNearbyTime } = useFormatters();
  const { controllers, localTime, hasPollFailed } = useLive();
  if (hasPollFailed)
    return (
      <Notice tone="warning" icon="time">
        {t('banner.stale', { time: formatTime(localTime) })}
      </Notice>
    );

  const offlineControllers = controllers.filter((controller) => !controller.online);
  const [controller] = offlineControllers;
  if (!controller) return null;
  if (offlineControllers.length > 1)
    return (
      <Notice tone="warning">
        {t('banner.severalOffline', { offlineCount: offlineControllers.length })}
      </Notice>
    );
  const { name, lastSeen } = controller;
  return (
    <Notice tone="warning">
      {lastSeen
        ? t('banner.offline', { name, time: formatNearbyTime(lastSeen, localTime) })
        : t('banner.neverConnected', { name })}
    </Notice>
  );
}
