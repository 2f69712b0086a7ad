import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/lib/api/requestError';
import { requestConfirmation } from '@/lib/confirmation';
import { translateError } from '@/lib/i18n/translateError';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Sheet, type SheetProps } from '@/shared/components/Sheet';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import type { FileExport } from '../hooks/useFileExport';
import { ExportProgress } from './ExportProgress';

interface ExportSheetProps extends Omit<SheetProps, 'footer' | 'notice'> {
  fileExport: FileExport;
  /** `undefined` for an export that does not report its progress. */
  progressPct?: number;
  submitDisabled?: boolean;
}

/** A sheet that starts `fileExport`, shows its progress or failure, and closes once it succeeds. */
export function ExportSheet({
  fileExport,
  progressPct,
  submitDisabled,
  onClose,
  ...sheetProps
}: ExportSheetProps) {
  const { t } = useTranslation(['exports', 'common']);
  const isOffline = useIsOffline();
  const { isRunning, error, startExport, cancelExport } = fileExport;

  function handleSuccess() {
    showToast(t('finished'));
    onClose();
  }

  async function confirmClose() {
    const isConfirmed = await requestConfirmation({
      title: t('cancelTitle'),
      message: t('cancelMessage'),
      confirmLabel: t('cancel'),
      cancelLabel: t('continue'),
      destructive: true,
    });
    if (isConfirmed) onClose();
  }

  function renderStatus() {
    if (isRunning) return <ExportProgress progressPct={progressPct} />;
    if (error) {
      const cause =
        getErrorKind(error) === 'unreachable' ? t('interrupted') : translateError(error);
      return <Notice tone="danger">{t('failed', { cause })}</Notice>;
    }
    return isOffline && <Notice tone="warning">{t('common:errors.unreachable')}</Notice>;
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={isRunning ? confirmClose : onClose}
      notice={renderStatus()}
      footer={
        <>
          <Button
            label={t(isRunning ? 'cancel' : 'common:actions.cancel')}
            onPress={isRunning ? cancelExport : onClose}
          />
          <Button
            variant="primary"
            label={t('start')}
            loading={isRunning}
            disabled={isOffline || submitDisabled}
            onPress={() => startExport(handleSuccess)}
          />
        </>
      }
    />
  );
}
