import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { useTheme } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { Icon } from '@/shared/components/Icon';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { Membership } from '@watthall/core/accounts/schemas';

import { useMemberships } from '../hooks/useTeam';
import { ROLE_STYLES } from '../roleStyles';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';

export function TeamScreen() {
  const { t } = useTranslation(['team', 'common']);
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const account = useAccount().data;
  const membershipsQuery = useMemberships();
  const [isInviting, setIsInviting] = useState(false);
  const [editedMembership, setEditedMembership] = useState<Membership | null>(null);
  const isCurrentUser = (membership: Membership) => membership.userId === account?.user.id;

  return (
    <Page
      scroll={false}
      title={t('common:tabs.team')}
      subtitle={account?.organization?.name}
      actions={
        <HeaderAction
          icon="person-add"
          label={t('invite.action')}
          disabled={isOffline}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <QueryBoundary query={membershipsQuery}>
        {(memberships) => (
          <ListCard
            title={t('personCount', { count: memberships.length })}
            subtitle={t(memberships.length > 1 ? 'editHint' : 'inviteHint')}
            data={memberships}
            keyExtractor={(membership) => membership.id}
            renderItem={({ item }) => (
              <ListRow
                {...ROLE_STYLES[item.role]}
                title={item.email}
                subtitle={t(`common:roles.${item.role}`)}
                trailing={
                  <>
                    {isCurrentUser(item) && <Badge label={t('you')} />}
                    {item.status === 'invited' && <Badge tone="warning" label={t('invited')} />}
                    <Icon name="chevron-forward" size={16} color={colors.textMuted} />
                  </>
                }
                onPress={() => setEditedMembership(item)}
              />
            )}
          />
        )}
      </QueryBoundary>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {editedMembership && (
        <MemberSheet
          membership={editedMembership}
          isCurrentUser={isCurrentUser(editedMembership)}
          onClose={() => setEditedMembership(null)}
        />
      )}
    </Page>
  );
}
