import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('states.crashed')}
        message={t('states.crashedHint')}
        action={<Button variant="primary" label={t('actions.retry')} onPress={retry} />}
      />
    </View>
  );
}
