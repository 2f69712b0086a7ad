import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { openAddController } from '@/features/controllers/services/controllerRoutes';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { Badge } from '@/shared/components/Badge';
import { Button, type ButtonProps } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

/** The steps of the hardware setup, for a location that has no units. */
export function SetupSection({ addDeviceProps }: { addDeviceProps: ButtonProps }) {
  const { t } = useTranslation('overview');
  const { id } = useCurrentLocation();
  const { canAdminister, canOperate, isOffline } = usePermissions();
  const hasController = useLive().controllers.length > 0;

  return (
    <>
      <SectionHeader
        title={t('setup.title')}
        subtitle={canAdminister ? t('setup.adminHint') : t('setup.memberHint')}
      />
      <View>
        <ListRow
          icon="hardware-chip"
          tone="success"
          title={t('setup.controller.title')}
          subtitle={t('setup.controller.message')}
          trailing={
            hasController && <Badge tone="success" icon="checkmark" label={t('setup.done')} />
          }
        />
        <ListRow
          icon="bulb"
          tone={hasController ? 'success' : 'neutral'}
          title={t('setup.devices.title')}
          subtitle={t('setup.devices.message')}
        />
      </View>
      {canAdminister && hasController && (
        <Button {...addDeviceProps} label={t('setup.devices.action')} />
      )}
      {canAdminister && !hasController && (
        <Button
          variant="primary"
          icon="add"
          label={t('setup.controller.action')}
          disabled={isOffline}
          onPress={() => openAddController(id)}
        />
      )}
      {canOperate && (
        <ListRow
          icon="receipt"
          tone="info"
          title={t('setup.bills.title')}
          subtitle={t('setup.bills.message')}
          trailing={<Icon name="chevron-forward" size={16} />}
          onPress={() => openLocation(id, 'settings', 'bills')}
        />
      )}
    </>
  );
}
