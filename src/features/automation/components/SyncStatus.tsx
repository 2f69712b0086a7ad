import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import type { Tone } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { Notice } from '@/shared/components/Notice';
import type { SyncStatus } from '@watthall/core/schedules/schemas';

const SYNC_TONES: Record<SyncStatus, Tone> = {
  synced: 'success',
  pending: 'warning',
  error: 'danger',
};

/** A disabled record shows its sync status until the controller has stopped running it. */
export function SyncBadge({ enabled, syncStatus }: { enabled: boolean; syncStatus: SyncStatus }) {
  const { t } = useTranslation('automation');
  if (!enabled && syncStatus === 'synced') return <Badge label={t('disabled')} />;
  return <Badge tone={SYNC_TONES[syncStatus]} label={t(`syncStatus.${syncStatus}`)} />;
}

export function SyncErrorNotice({ syncStatus }: { syncStatus: SyncStatus | undefined }) {
  const { t } = useTranslation('automation');
  const { id } = useCurrentLocation();
  if (syncStatus !== 'error') return null;
  return (
    <Notice
      tone="danger"
      action={{ label: t('openControllers'), onPress: () => openLocation(id, 'controllers') }}
    >
      {t('syncFailed')}
    </Notice>
  );
}
