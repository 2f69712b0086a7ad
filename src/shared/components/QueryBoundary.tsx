import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { translateError } from '@/lib/i18n/translateError';
import { useTheme } from '@/lib/theme';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('states.loading')}
      style={styles.spinner}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('states.loadFailed')}
      message={translateError(error)}
      action={<Button icon="refresh" label={t('actions.retry')} onPress={onRetry} />}
    />
  );
}

interface QueryBoundaryProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a spinner, an error with a retry button, or the data, which outlives a failed refetch. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { data, error, refetch } = query;
  if (data === undefined)
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      {error != null && !isOffline && (
        <Notice tone="warning" action={{ label: t('actions.retry'), onPress: refetch }}>
          {t('states.refreshFailed')}
        </Notice>
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, minHeight: 120 },
});
