import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { TextField } from '@/shared/components/TextField';
import type { ControllerWithKey } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';

import { useCreateController } from '../hooks/useControllerMutations';

interface AddControllerSheetProps {
  onKeyIssued: (controller: ControllerWithKey) => void;
  onClose: () => void;
}

/** The caller unmounts it in `onKeyIssued`; `onClose` is called only on cancel. */
export function AddControllerSheet({ onKeyIssued, onClose }: AddControllerSheetProps) {
  const { t } = useTranslation('controllers');
  const creation = useCreateController();
  const form = useForm({
    schema: api.controllers.create.body,
    initialValues: { serial: '', name: '' },
    toInput: ({ serial, name }) => ({ serial, name: name.trim() || undefined }),
    onSubmit: creation.mutateAsync,
    onSuccess: onKeyIssued,
  });
  return (
    <FormSheet title={t('add')} subtitle={t('form.addHint')} form={form} onClose={onClose}>
      <TextField
        label={t('form.serial')}
        hint={t('form.serialHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getFieldProps('serial')}
      />
      <TextField
        label={t('form.optionalName')}
        hint={t('form.nameHint')}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
}
