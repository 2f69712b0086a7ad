import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { useSessionState } from '@/stores/session';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSessionState((state) => state.session !== null);
  return (
    <EmptyState
      icon="compass"
      title={t('states.pageNotFound')}
      message={t('states.pageNotFoundHint')}
      action={
        <Button
          variant="primary"
          label={t('states.goHome')}
          onPress={() => router.replace(isSignedIn ? '/' : '/sign-in')}
        />
      }
    />
  );
}
