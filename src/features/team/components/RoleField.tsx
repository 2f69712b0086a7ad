import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/lib/forms/useForm';
import { Field } from '@/shared/components/Field';
import { Segments } from '@/shared/components/Segments';
import { ROLES, type Role } from '@watthall/core/accounts/roles';

export function RoleField({ value, onChange, error }: FieldProps<Role>) {
  const { t } = useTranslation(['team', 'common']);
  const options = ROLES.map((role) => ({ value: role, label: t(`common:roles.${role}`) }));
  return (
    <Field label={t('role')} hint={t(`permissions.${value}`)} error={error}>
      <Segments label={t('role')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
