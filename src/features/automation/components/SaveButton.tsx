import { useTranslation } from 'react-i18next';

import type { VersionedFormState } from '@/lib/forms/useVersionedForm';
import { Button } from '@/shared/components/Button';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

export interface SaveButtonProps {
  form: VersionedFormState;
  label?: string;
  disabled?: boolean;
}

export function SaveButton({ form, label, disabled }: SaveButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasChanges = form.isNew || form.isDirty;
  return (
    <Button
      variant="primary"
      label={label ?? t('actions.save')}
      loading={form.isSubmitting}
      disabled={disabled || isOffline || !hasChanges}
      onPress={form.submit}
    />
  );
}
