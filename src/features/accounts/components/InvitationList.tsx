import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { refetchAccount } from '@/lib/api/client';
import { queryKeys } from '@/lib/queryKeys';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { Invitation } from '@watthall/core/accounts/schemas';

import { acceptInvitation } from '../services/account.service';

export function InvitationList({ invitations }: { invitations: Invitation[] }) {
  const { t } = useTranslation(['accounts', 'common']);
  const isOffline = useIsOffline();
  const accept = useMutation({
    mutationFn: acceptInvitation,
    onError: refetchAccount,
    meta: { invalidates: [queryKeys.account.all] },
  });
  return (
    <Card>
      <View>
        {invitations.map(({ id, organizationName, role }, index) => (
          <ListRow
            key={id}
            icon="business"
            tone="success"
            divider={index > 0}
            title={organizationName}
            subtitle={t('invitations.role', { role: t(`common:roles.${role}`) })}
            control={
              <Button
                variant="primary"
                label={t('invitations.join')}
                accessibilityLabel={t('invitations.joinNamed', { organizationName })}
                loading={accept.isPending && accept.variables === id}
                disabled={isOffline}
                onPress={() => accept.mutate(id)}
              />
            }
          />
        ))}
      </View>
    </Card>
  );
}
