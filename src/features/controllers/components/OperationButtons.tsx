import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/lib/confirmation';
import { Button } from '@/shared/components/Button';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { ControllerDetail } from '@watthall/core/controllers/schemas';

import { useRequestOperation } from '../hooks/useControllerMutations';

export function OperationButtons({ controller }: { controller: ControllerDetail }) {
  const { t } = useTranslation('controllers');
  const isOffline = useIsOffline();
  const request = useRequestOperation(controller.id);
  const isBusy = request.isPending || controller.operation?.status === 'pending';
  const disabled = isOffline || !controller.online || isBusy;

  async function confirmRestart() {
    const isConfirmed = await requestConfirmation({
      title: t('operations.restartTitle', { name: controller.name }),
      message: t('operations.restartMessage'),
      confirmLabel: t('operations.restart.action'),
    });
    if (isConfirmed) request.mutate('restart');
  }

  return (
    <>
      <Button
        icon="power"
        label={t('operations.restart.action')}
        disabled={disabled}
        onPress={confirmRestart}
      />
      <Button
        icon="sync"
        label={t('operations.sync.action')}
        disabled={disabled}
        onPress={() => request.mutate('sync')}
      />
    </>
  );
}
