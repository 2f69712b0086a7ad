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
      <View style={styles.body}>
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingVertical: spacing.md,
  },
  // The action wraps below the message rather than making it narrower than `flexBasis`.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  // The touch target extends into the padding of `body`.
  action: {
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
