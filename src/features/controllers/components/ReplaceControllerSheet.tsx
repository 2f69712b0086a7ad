import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import type { Controller, ControllerWithKey } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';

import { useReplaceController } from '../hooks/useControllerMutations';

interface ReplaceControllerSheetProps {
  controller: Controller;
  onKeyIssued: (controller: ControllerWithKey) => void;
  onClose: () => void;
}

export function ReplaceControllerSheet({
  controller,
  onKeyIssued,
  onClose,
}: ReplaceControllerSheetProps) {
  const { t } = useTranslation('controllers');
  const replacement = useReplaceController(controller.id);
  const form = useForm({
    schema: api.controllers.replace.body,
    initialValues: { serial: '' },
    onSubmit: replacement.mutateAsync,
    onSuccess: (replacedController) => {
      onClose();
      onKeyIssued(replacedController);
    },
  });
  return (
    <FormSheet
      destructive
      title={t('replace.title')}
      subtitle={controller.name}
      submitLabel={t('replace.submit')}
      form={form}
      onClose={onClose}
    >
      <Text>{t('replace.message')}</Text>
      <Notice tone="warning">{t('replace.warning')}</Notice>
      <TextField
        label={t('replace.serial')}
        hint={t('replace.serialHint', { serial: controller.serial })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getFieldProps('serial')}
      />
    </FormSheet>
  );
}
