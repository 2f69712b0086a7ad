import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '@/features/accounts/hooks/useAccount';
import { signOut } from '@/features/accounts/services/session.service';
import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Row } from '@/shared/components/Row';

import { SettingsCard } from './SettingsCard';

export function AccountCard() {
  const { t } = useTranslation(['settings', 'common']);
  const account = useAccount().data;
  if (!account?.organization || !account.role) return null;
  return (
    <SettingsCard title={t('account.title')}>
      <View>
        <ListRow
          icon="person"
          tone="success"
          divider={false}
          title={account.user.email}
          subtitle={t('account.signedIn')}
        />
        <ListRow
          icon="business"
          title={account.organization.name}
          subtitle={t('account.role', { role: t(`common:roles.${account.role}`) })}
        />
      </View>
      <Row>
        <Button
          icon="log-out-outline"
          label={t('common:actions.signOut')}
          onPress={() => guardNavigation(signOut)}
        />
      </Row>
    </SettingsCard>
  );
}
