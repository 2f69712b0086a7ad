import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/lib/forms/useForm';
import { SegmentsField } from '@/shared/components/SegmentsField';
import { ROLES, type Role } from '@watthall/core/accounts/roles';

export function RoleField(fieldProps: FieldProps<Role>) {
  const { t } = useTranslation(['team', 'common']);
  const options = ROLES.map((role) => ({ value: role, label: t(`common:roles.${role}`) }));
  return (
    <SegmentsField
      {...fieldProps}
      label={t('role')}
      hint={t(`permissions.${fieldProps.value}`)}
      options={options}
    />
  );
}
