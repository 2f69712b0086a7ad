import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_SIZE, opacities, radii, spacing } from '@/lib/theme';

import { useButtonColors, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICON_SIZE = 18;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's own button, it wraps a long or enlarged label instead of truncating it. */
export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  loading,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const { foreground, background } = useButtonColors(variant);
  return (
    <View
      style={[styles.button, { backgroundColor: background }, disabled && styles.disabled, style]}
    >
      <TouchableRipple
        borderless
        role="button"
        aria-label={accessibilityLabel ?? label}
        disabled={disabled || loading}
        onPress={() => onPress()}
        theme={{ colors: { onSurface: foreground } }}
        style={styles.ripple}
      >
        <View style={styles.content}>
          {loading && <ActivityIndicator size={ICON_SIZE} color={foreground} />}
          {icon && !loading && <Icon name={icon} size={ICON_SIZE} color={foreground} />}
          <Text variant="label" selectable={false} style={[styles.label, { color: foreground }]}>
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, minWidth: 64, maxWidth: '100%' },
  ripple: { borderRadius: radii.control },
  disabled: { opacity: opacities.disabled },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
