import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import type { Controller, ControllerWithKey } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';

import {
  useCreateController,
  useReplaceController,
  useUpdateController,
} from '../hooks/useControllerMutations';

interface ControllerSheetProps {
  controller: Controller;
  onKeyIssued: (controller: ControllerWithKey) => void;
  onClose: () => void;
}

/** The caller unmounts it in `onKeyIssued`; `onClose` is called only on cancel. */
export function AddControllerSheet({
  onKeyIssued,
  onClose,
}: Omit<ControllerSheetProps, 'controller'>) {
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

export function RenameControllerSheet({
  controller,
  onClose,
}: Omit<ControllerSheetProps, 'onKeyIssued'>) {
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

export function ReplaceControllerSheet({ controller, onKeyIssued, onClose }: ControllerSheetProps) {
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
