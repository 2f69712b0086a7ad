import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { showToast } from '@/lib/toast';
import { FormSheet } from '@/shared/components/FormSheet';
import { TextField } from '@/shared/components/TextField';
import { membershipInputSchema, type MembershipInput } from '@watthall/core/accounts/schemas';

import { useInviteMember } from '../hooks/useTeam';
import { RoleField } from './RoleField';

const INITIAL_VALUES: MembershipInput = { email: '', role: 'viewer' };

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('team');
  const invitation = useInviteMember();
  const form = useForm({
    schema: membershipInputSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: invitation.mutateAsync,
    onSuccess: ({ email }) => {
      showToast(t('invite.sent', { email }));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('invite.title')}
      submitLabel={t('invite.send')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('invite.email')}
        hint={t('invite.emailHint')}
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.getFieldProps('email')}
      />
      <RoleField {...form.getFieldProps('role')} />
    </FormSheet>
  );
}
