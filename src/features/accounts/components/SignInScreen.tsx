import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { useServices } from '@/lib/services';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { useSessionState } from '@/stores/session';

import { beginSignIn } from '../services/signIn.service';
import { WelcomePage } from './WelcomePage';

export function SignInScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { language } = useFormatters();
  const { ExtraSignInMethods } = useServices();
  const signOutReason = useSessionState((state) => state.signOutReason);
  const signIn = useMutation({ mutationFn: beginSignIn });

  return (
    <WelcomePage title="Watthall" subtitle={t('signIn.tagline')}>
      {signOutReason === 'backgroundTimeout' && (
        <Notice icon="lock-closed">{t('signIn.timedOut')}</Notice>
      )}
      {signOutReason === 'expired' && <Notice>{t('common:errors.unauthorized')}</Notice>}
      <Card>
        <Text muted>{t('signIn.explanation')}</Text>
        <Button
          variant="primary"
          label={t('signIn.action')}
          loading={signIn.isPending}
          onPress={() => signIn.mutate(language)}
        />
      </Card>
      {ExtraSignInMethods && <ExtraSignInMethods />}
    </WelcomePage>
  );
}
