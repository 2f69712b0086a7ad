import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/lib/theme';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone = 'success', title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tone={tone} />
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text muted style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  text: { textAlign: 'center', maxWidth: 380 },
});
