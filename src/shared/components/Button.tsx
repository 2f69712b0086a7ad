import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { MIN_TOUCH_SIZE, opacities, radii, spacing, typography } from '@/lib/theme';

import { useButtonColors, type ButtonVariant } from './buttonColors';
import { Icon, type IconName } from './Icon';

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
    <PaperButton
      mode="contained"
      icon={icon && (() => <Icon name={icon} size={18} color={foreground} />)}
      loading={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel ?? label}
      buttonColor={background}
      textColor={foreground}
      theme={{ colors: { surfaceDisabled: background, onSurfaceDisabled: foreground } }}
      style={[styles.button, disabled && styles.disabled, style]}
      contentStyle={styles.content}
      labelStyle={[styles.label, (icon || loading) && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, maxWidth: '100%' },
  disabled: { opacity: opacities.disabled },
  content: { minHeight: MIN_TOUCH_SIZE },
  label: { ...typography.label, marginHorizontal: spacing.lg, flexShrink: 1 },
  labelAfterIcon: { marginLeft: spacing.xxl },
});
