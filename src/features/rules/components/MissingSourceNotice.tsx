import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { Notice } from '@/shared/components/Notice';
import type { SourceEvent } from '@watthall/core/rules/source';

export function MissingSourceNotice({ kind }: { kind: SourceEvent['kind'] }) {
  const { t } = useTranslation('rules');
  const { id } = useCurrentLocation();
  const { canAdminister } = usePermissions();
  const message = t(`kinds.${kind}.missing`);
  if (!canAdminister) return <Notice tone="warning">{`${message} ${t('askAdmin')}`}</Notice>;
  return (
    <Notice
      tone="warning"
      action={{
        label: t(`kinds.${kind}.add`),
        onPress: () => openLocation(id, kind === 'meter' ? 'devices' : 'sensors'),
      }}
    >
      {message}
    </Notice>
  );
}
