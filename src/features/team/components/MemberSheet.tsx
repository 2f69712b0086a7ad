import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/lib/confirmation';
import { useForm } from '@/lib/forms/useForm';
import { translateError } from '@/lib/i18n/translateError';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { Membership } from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

import { useMembershipMutations } from '../hooks/useTeam';
import { RoleField } from './RoleField';

interface MemberSheetProps {
  membership: Membership;
  isCurrentUser: boolean;
  onClose: () => void;
}

export function MemberSheet({ membership, isCurrentUser, onClose }: MemberSheetProps) {
  const { t } = useTranslation(['team', 'common']);
  const isOffline = useIsOffline();
  const { id, email, status } = membership;
  const { roleChange, removal, resend } = useMembershipMutations(id, isCurrentUser);
  const removalKind = isCurrentUser ? 'currentUser' : status;

  function closeWithToast(message: string) {
    showToast(message);
    onClose();
  }

  const form = useForm({
    schema: api.memberships.update.body,
    initialValues: { role: membership.role },
    onSubmit: ({ role }) => {
      removal.reset();
      return roleChange.mutateAsync(role);
    },
    onSuccess: () => closeWithToast(t('common:states.saved')),
  });

  async function removeMember() {
    const isConfirmed = await requestConfirmation({
      title: t(`removal.${removalKind}.question`),
      message: t(`removal.${removalKind}.consequence`, { email }),
      confirmLabel: t(`removal.${removalKind}.confirm`),
      destructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    removal.mutate(undefined, {
      onSuccess: () => closeWithToast(t(`removal.${removalKind}.done`, { email })),
    });
  }

  function resendMail() {
    resend.mutate(undefined, { onSuccess: () => showToast(t('invite.sent', { email })) });
  }

  return (
    <FormSheet
      title={email}
      subtitle={t(`status.${status}`)}
      form={form}
      submitDisabled={!form.isDirty || removal.isPending}
      onClose={onClose}
    >
      <RoleField {...form.getFieldProps('role')} />
      {isCurrentUser && form.isDirty && !form.formError && (
        <Notice tone="warning">{t('ownRoleWarning')}</Notice>
      )}
      <Row>
        {status === 'invited' && (
          <Button
            icon="mail"
            label={t('invite.resend')}
            loading={resend.isPending}
            disabled={isOffline}
            onPress={resendMail}
          />
        )}
        <Button
          variant="danger"
          label={t(`removal.${removalKind}.action`)}
          loading={removal.isPending}
          disabled={isOffline}
          onPress={removeMember}
        />
      </Row>
      {removal.isError && <Notice tone="danger">{translateError(removal.error)}</Notice>}
    </FormSheet>
  );
}
