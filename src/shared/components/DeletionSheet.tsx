import { useTranslation } from 'react-i18next';

import { translateError } from '@/lib/i18n/translateError';

import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface DeletionSheetProps extends Omit<SheetProps, 'footer' | 'notice'> {
  /** The mutation that `onConfirm` starts. */
  deletion: { isPending: boolean; error: Error | null };
  confirmLabel?: string;
  confirmDisabled: boolean;
  onConfirm: () => void;
}

/** Confirms a deletion that needs more content than `requestConfirmation` can show. */
export function DeletionSheet({
  deletion,
  confirmLabel,
  confirmDisabled,
  onConfirm,
  ...sheetProps
}: DeletionSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Sheet
      {...sheetProps}
      notice={deletion.error && <Notice tone="danger">{translateError(deletion.error)}</Notice>}
      footer={
        <>
          <Button label={t('actions.cancel')} onPress={sheetProps.onClose} />
          <Button
            variant="danger"
            label={confirmLabel ?? t('actions.delete')}
            loading={deletion.isPending}
            disabled={isOffline || confirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    />
  );
}
