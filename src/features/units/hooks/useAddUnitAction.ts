import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOrganizationControllers } from '@/features/controllers/hooks/useControllers';
import { openAddController } from '@/features/controllers/services/controllerRoutes';
import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { requestConfirmation } from '@/lib/confirmation';
import { translateError } from '@/lib/i18n/translateError';
import { showToast } from '@/lib/toast';
import type { IconButtonProps } from '@/shared/components/IconButton';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { UnitKind } from '@watthall/core/units/schemas';

/** The props of an add button, and those of `AddUnitSheet` while it is open. */
export function useAddUnitAction(kind: UnitKind) {
  const { t } = useTranslation(['units', 'controllers']);
  const location = useCurrentLocation();
  const [servingController] = useLive().controllers;
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const controllersQuery = useOrganizationControllers(isOpen);

  async function offerToAddController() {
    const isConfirmed = await requestConfirmation({
      title: t('noController.title'),
      message: t('noController.message'),
      confirmLabel: t('controllers:add'),
    });
    if (isConfirmed) openAddController(location.id);
  }

  async function openSheet() {
    // A cached `nextChannel` may have been taken since.
    const { data, error } = await controllersQuery.refetch();
    if (error) showToast(translateError(error), 'danger');
    else if (data?.length) setIsOpen(true);
    else await offerToAddController();
  }

  const buttonProps: IconButtonProps = {
    icon: 'add',
    variant: 'primary',
    label: t(`add.${kind}`),
    disabled: isOffline,
    loading: !isOpen && controllersQuery.isFetching,
    onPress: openSheet,
  };
  const controllers = controllersQuery.data ?? [];
  const defaultController = servingController ?? controllers[0];
  const sheetProps =
    isOpen && defaultController
      ? { kind, controllers, defaultController, onClose: () => setIsOpen(false) }
      : null;
  return { buttonProps, sheetProps };
}
