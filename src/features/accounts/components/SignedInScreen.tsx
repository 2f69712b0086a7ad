import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/lib/api/requestError';
import { translateError } from '@/lib/i18n/translateError';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { LoadingState } from '@/shared/components/QueryBoundary';

import { completeSignIn } from '../services/signIn.service';
import { WelcomePage } from './WelcomePage';

/** Where the sign-in page returns to: exchanges its one-time code for a session. */
export function SignedInScreen() {
  const { t } = useTranslation(['accounts', 'common']);
  const { code = '', state = '' } = useLocalSearchParams<{ code?: string; state?: string }>();
  const { mutate, error } = useMutation({
    mutationFn: completeSignIn,
    meta: { inlineError: true },
  });
  const isRetryable = ['unreachable', 'timeout'].includes(getErrorKind(error));

  useEffect(() => mutate({ code, state }), [mutate, code, state]);

  if (!error) {
    return (
      <WelcomePage title={t('signIn.inProgress')}>
        <LoadingState />
      </WelcomePage>
    );
  }
  return (
    <WelcomePage title={t('signIn.failed')}>
      <Notice tone="danger">{isRetryable ? translateError(error) : t('signIn.invalidLink')}</Notice>
      {isRetryable && (
        <Button
          variant="primary"
          label={t('common:actions.retry')}
          onPress={() => mutate({ code, state })}
        />
      )}
      <Button label={t('signIn.startAgain')} onPress={() => router.dismissTo('/sign-in')} />
    </WelcomePage>
  );
}
