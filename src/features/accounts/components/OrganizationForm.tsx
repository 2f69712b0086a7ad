import { useTranslation } from 'react-i18next';

import { LocationFields } from '@/features/locations/components/LocationFields';
import { getLocationFormValues } from '@/features/locations/services/locationForm';
import { useForm } from '@/lib/forms/useForm';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { TextField } from '@/shared/components/TextField';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { organizationInputSchema, type OrganizationInput } from '@watthall/core/accounts/schemas';
import { locationFormSchema } from '@watthall/core/locations/schemas';

const organizationFormSchema = organizationInputSchema.extend({ location: locationFormSchema });

export function OrganizationForm({
  onSubmit,
}: {
  onSubmit: (input: OrganizationInput) => Promise<unknown>;
}) {
  const { t } = useTranslation('accounts');
  const isOffline = useIsOffline();
  const form = useForm({
    schema: organizationFormSchema,
    initialValues: { organizationName: '', ...getLocationFormValues() },
    toInput: ({ organizationName, ...location }) => ({ name: organizationName, location }),
    onSubmit,
  });
  return (
    <>
      <Card>
        <TextField
          label={t('onboarding.organizationName')}
          autoCapitalize="words"
          autoComplete="organization"
          {...form.getFieldProps('organizationName', 'name')}
        />
      </Card>
      <Card title={t('onboarding.firstLocation')}>
        <LocationFields form={form} errorPathPrefix="location." />
      </Card>
      {form.formError && <Notice tone="danger">{form.formError}</Notice>}
      <Button
        variant="primary"
        label={t('onboarding.create')}
        loading={form.isSubmitting}
        disabled={isOffline}
        onPress={form.submit}
      />
    </>
  );
}
