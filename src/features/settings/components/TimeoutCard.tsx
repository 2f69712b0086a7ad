import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { NumberField } from '@/shared/components/NumberField';
import { Row } from '@/shared/components/Row';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { preferencesSchema } from '@watthall/core/accounts/schemas';

import { usePreferences } from '../hooks/usePreferences';
import { SettingsCard } from './SettingsCard';

const timeoutSchema = preferencesSchema.pick({ backgroundTimeoutMin: true });

export function TimeoutCard() {
  const { t } = useTranslation(['settings', 'common']);
  const isOffline = useIsOffline();
  const { preferences, update } = usePreferences({ inlineError: true });
  const form = useForm({
    schema: timeoutSchema,
    initialValues: { backgroundTimeoutMin: preferences.backgroundTimeoutMin as number | null },
    onSubmit: update.mutateAsync,
    onSuccess: () => showToast(t('common:states.saved')),
  });

  return (
    <SettingsCard title={t('timeout.title')} subtitle={t('timeout.explanation')}>
      <NumberField
        integer
        label={t('timeout.label')}
        unit={t('timeout.unit')}
        hint={t('timeout.range')}
        disabled={isOffline}
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.getFieldProps('backgroundTimeoutMin')}
      />
      {form.isValid && form.formError && <Notice tone="danger">{form.formError}</Notice>}
      <Row>
        <Button
          variant="primary"
          label={t('common:actions.save')}
          loading={form.isSubmitting}
          disabled={isOffline || !form.isDirty}
          onPress={form.submit}
        />
      </Row>
    </SettingsCard>
  );
}
