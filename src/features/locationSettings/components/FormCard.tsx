import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VersionedFormState } from '@/lib/forms/useVersionedForm';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { SaveNotice } from '@/shared/components/SaveNotice';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useLayout } from '@/shared/hooks/useLayout';

interface FormCardProps {
  title: string;
  subtitle?: string;
  form: VersionedFormState;
  children: ReactNode;
}

/** The Save button is in the header, or below the fields on a phone. */
export function FormCard({ title, subtitle, form, children }: FormCardProps) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const isOffline = useIsOffline();
  const saveButton = (
    <Button
      variant="primary"
      label={t('actions.save')}
      loading={form.isSubmitting}
      disabled={isOffline || !form.isDirty}
      onPress={form.submit}
    />
  );

  return (
    <Card title={title} subtitle={subtitle} actions={!isPhone && saveButton}>
      {!isPhone && <SaveNotice form={form} />}
      {children}
      {isPhone && <SaveNotice form={form} />}
      {isPhone && saveButton}
    </Card>
  );
}
