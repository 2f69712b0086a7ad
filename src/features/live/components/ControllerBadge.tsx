import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import type { Tone } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { IconSquare } from '@/shared/components/IconSquare';
import { Touchable } from '@/shared/components/Touchable';
import { useLayout } from '@/shared/hooks/useLayout';

import { useLive } from '../hooks/useLive';

function useControllerSummary(): { label: string; tone: Tone } {
  const { t } = useTranslation('live');
  const { controllers, isStale } = useLive();
  const count = controllers.length;
  const offlineCount = controllers.filter((controller) => !controller.online).length;
  if (count === 0) return { label: t('badge.none'), tone: 'neutral' };
  if (isStale) return { label: t('badge.unknown'), tone: 'neutral' };
  if (offlineCount === 0) return { label: t('badge.online', { count }), tone: 'success' };
  return { label: t('badge.offline', { count, offlineCount }), tone: 'danger' };
}

/** Shows whether the location's controllers are online, and links to their screen. */
export function ControllerBadge() {
  const { isPhone } = useLayout();
  const location = useCurrentLocation();
  const { label, tone } = useControllerSummary();
  return (
    <Touchable aria-label={label} onPress={() => openLocation(location.id, 'controllers')}>
      {isPhone ? (
        <IconSquare icon="hardware-chip-outline" tone={tone} />
      ) : (
        <Badge icon="hardware-chip-outline" label={label} tone={tone} />
      )}
    </Touchable>
  );
}
