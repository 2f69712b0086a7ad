import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { locationFormSchema } from '@watthall/core/locations/schemas';

import { useCreateLocation } from '../hooks/useLocations';
import { getLocationFormValues } from '../services/locationForm';
import { LocationFields } from './LocationFields';

export function AddLocationSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('locations');
  const creation = useCreateLocation();
  const form = useForm({
    schema: locationFormSchema,
    initialValues: getLocationFormValues(),
    onSubmit: creation.mutateAsync,
    onSuccess: onClose,
  });
  return (
    <FormSheet title={t('list.add')} form={form} onClose={onClose}>
      <LocationFields form={form} />
    </FormSheet>
  );
}
