import { useMutation, type QueryFilters } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationRedirect } from '@/features/navigation/components/LocationRedirect';
import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { Account } from '@watthall/core/accounts/schemas';

import { createOrganization } from '../services/account.service';
import { signOut } from '../services/session.service';
import { AccountBoundary } from './AccountBoundary';
import { InvitationList } from './InvitationList';
import { OrganizationForm } from './OrganizationForm';
import { WelcomePage } from './WelcomePage';

const ORGANIZATION_QUERY_FILTERS: QueryFilters = {
  predicate: ({ queryKey }) => queryKey[0] !== queryKeys.account.all[0],
};

function hasCachedOrganizationData(): boolean {
  return queryClient
    .getQueriesData(ORGANIZATION_QUERY_FILTERS)
    .some(([, data]) => data !== undefined);
}

function Onboarding({ account }: { account: Account }) {
  const { t } = useTranslation(['accounts', 'common']);
  const isOffline = useIsOffline();
  const isInvited = account.invitations.length > 0;
  const [isFormOpen, setIsFormOpen] = useState(!isInvited);
  const [isFormerMember] = useState(hasCachedOrganizationData);
  const showsForm = isFormOpen || !isInvited;
  const creation = useMutation({
    mutationFn: createOrganization,
    meta: { inlineError: true, invalidates: [queryKeys.account.all] },
  });

  // A former member must not see their previous organization's data in the next one.
  useEffect(() => {
    if (!account.organization) queryClient.removeQueries(ORGANIZATION_QUERY_FILTERS);
  }, [account.organization]);

  if (account.organization && !creation.isPending) {
    if (!creation.data) return <Redirect href="/" />;
    return <LocationRedirect id={creation.data.location.id} />;
  }
  return (
    <WelcomePage
      maxWidth={520}
      title={t(isInvited ? 'invitations.title' : 'onboarding.title')}
      subtitle={t(isInvited ? 'invitations.subtitle' : 'onboarding.subtitle', {
        email: account.user.email,
      })}
    >
      {isOffline && <OfflineBanner />}
      {isFormerMember && <Notice>{t('onboarding.membershipEnded')}</Notice>}
      {isInvited && <InvitationList invitations={account.invitations} />}
      {showsForm ? (
        <OrganizationForm onSubmit={creation.mutateAsync} />
      ) : (
        <Button label={t('invitations.createInstead')} onPress={() => setIsFormOpen(true)} />
      )}
      <Button
        variant="text"
        label={t('common:actions.signOut')}
        onPress={() => guardNavigation(signOut)}
      />
    </WelcomePage>
  );
}

export function OnboardingScreen() {
  return <AccountBoundary>{(account) => <Onboarding account={account} />}</AccountBoundary>;
}
