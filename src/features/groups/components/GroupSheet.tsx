import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { MultiSelect } from '@/shared/components/MultiSelect';
import { TextField } from '@/shared/components/TextField';
import { useSelection } from '@/shared/hooks/useSelection';
import { groupInputSchema, type Group } from '@watthall/core/groups/schemas';

import { useSaveGroup } from '../hooks/useGroups';
import { useTargets } from '../hooks/useTargets';

/** Edits `group`, or adds a group when it is undefined. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }) {
  const { t } = useTranslation('groups');
  const { deviceOptions, describeTargets } = useTargets();
  const { replaceSelection } = useSelection();
  // Saving sends the version at opening, so that a refetch cannot hide someone else's edit.
  const [openedGroup] = useState(group);
  const { mutateAsync: saveGroup } = useSaveGroup(openedGroup);
  const form = useForm({
    schema: groupInputSchema,
    initialValues: { name: openedGroup?.name ?? '', deviceIds: openedGroup?.deviceIds ?? [] },
    onSubmit: saveGroup,
    onSuccess: ({ id }) => {
      onClose();
      replaceSelection(id);
    },
  });

  return (
    <FormSheet title={t(group ? 'edit' : 'add')} form={form} onClose={onClose}>
      <TextField label={t('name')} {...form.getFieldProps('name')} />
      <MultiSelect
        label={t('members')}
        options={deviceOptions}
        placeholder={t('chooseMembers')}
        hint={deviceOptions.length === 0 ? t('noDevices') : undefined}
        summary={describeTargets(form.values.deviceIds) || undefined}
        {...form.getFieldProps('deviceIds')}
      />
    </FormSheet>
  );
}
