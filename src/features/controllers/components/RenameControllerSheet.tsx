import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { TextField } from '@/shared/components/TextField';
import type { Controller } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';

import { useUpdateController } from '../hooks/useControllerMutations';

interface RenameControllerSheetProps {
  controller: Controller;
  onClose: () => void;
}

export function RenameControllerSheet({ controller, onClose }: RenameControllerSheetProps) {
  const { t } = useTranslation('controllers');
  const update = useUpdateController(controller.id);
  const form = useForm({
    schema: api.controllers.update.body,
    initialValues: { name: controller.name },
    onSubmit: update.mutateAsync,
    onSuccess: onClose,
  });
  return (
    <FormSheet size="small" title={t('rename')} form={form} onClose={onClose}>
      <TextField
        label={t('form.name')}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('name')}
      />
    </FormSheet>
  );
}
