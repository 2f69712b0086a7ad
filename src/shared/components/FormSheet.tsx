import { useTranslation } from 'react-i18next';

import { confirmDiscard } from '@/lib/forms/unsavedChanges';
import type { FormState } from '@/lib/forms/useForm';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'notice'> {
  form: FormState;
  submitLabel?: string;
  submitDisabled?: boolean;
  destructive?: boolean;
}

/** A sheet with Cancel and Save that shows the form's error and asks before discarding edits. */
export function FormSheet({
  form,
  submitLabel,
  submitDisabled,
  destructive,
  onClose,
  footer,
  ...sheetProps
}: FormSheetProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const errorMessage = isOffline ? t('errors.unreachable') : form.formError;

  async function closeSheet() {
    if (form.isDirty && !(await confirmDiscard())) return;
    form.reset();
    onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      notice={errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      footer={
        <>
          {footer}
          <Button label={t('actions.cancel')} onPress={closeSheet} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('actions.save')}
            loading={form.isSubmitting}
            disabled={isOffline || submitDisabled}
            onPress={form.submit}
          />
        </>
      }
    />
  );
}
