import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const TONE_ICONS = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  info: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} as const satisfies Record<Tone, IconName>;

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Text, optionally with nested `Text` elements. */
  children: ReactNode;
}

export function Notice({ tone = 'info', icon, action, children }: NoticeProps) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: background }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <Text tone={tone} style={styles.message}>
        {children}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" tone={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE, maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
});
