import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { requestConfirmation } from '@/lib/confirmation';
import { useFormatters } from '@/lib/format/useFormatters';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { ControllerDetail, ControllerOperation } from '@watthall/core/controllers/schemas';

import { useRequestOperation } from '../hooks/useControllerMutations';

const STATUS_APPEARANCES = {
  pending: { tone: 'warning', icon: 'time' },
  completed: { tone: 'success' },
  timedOut: { tone: 'danger' },
} as const;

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

/** The progress or outcome of the latest restart or full sync. */
export function OperationNotice({ operation }: { operation: ControllerOperation }) {
  const { t } = useTranslation('controllers');
  const { formatNearbyTime } = useFormatters();
  const { localTime } = useLive();
  const { kind, status, requestedAt, completedAt } = operation;
  const time = formatNearbyTime(completedAt ?? requestedAt, localTime);
  return (
    <Notice {...STATUS_APPEARANCES[status]}>{t(`operations.${kind}.${status}`, { time })}</Notice>
  );
}
