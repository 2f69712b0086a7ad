import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { getConnectionProblem } from '@watthall/core/live/attention';
import type { Unit } from '@watthall/core/units/schemas';

export function useUnitStatus(unit: Unit) {
  const { localTime, isStale } = useLive();
  const { t } = useTranslation('sensors');
  const { formatAge, formatNearbyTime } = useFormatters();
  const problem = getConnectionProblem(unit);
  // An age relative to a cached `localTime` would read as recent.
  const formatLastSeen = isStale ? formatNearbyTime : formatAge;

  return {
    problem,
    isLive: unit.reachable && !isStale,
    /** Replaces the rating or state while `isLive` is false. */
    notLiveLabel: t(`status.${problem ?? 'unreachable'}`),
    lastSeenText: unit.lastSeen
      ? t('seen', { time: formatLastSeen(unit.lastSeen, localTime) })
      : t('neverSeen'),
  };
}
