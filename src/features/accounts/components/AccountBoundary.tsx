import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ErrorState, LoadingState } from '@/shared/components/QueryBoundary';
import type { Account } from '@watthall/core/accounts/schemas';

import { useAccount } from '../hooks/useAccount';
import { signOut } from '../services/session.service';
import { WelcomePage } from './WelcomePage';

export function AccountBoundary({ children }: { children: (account: Account) => ReactNode }) {
  const { t } = useTranslation();
  const { data: account, error, refetch } = useAccount();
  if (account) return children(account);
  if (!error) return <LoadingState />;
  return (
    <WelcomePage title="Watthall">
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
      <Button variant="text" label={t('actions.signOut')} onPress={signOut} />
    </WelcomePage>
  );
}
