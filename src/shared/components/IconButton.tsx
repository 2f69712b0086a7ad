import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { MIN_TOUCH_SIZE, opacities, radii } from '@/lib/theme';

import type { ButtonProps } from './Button';
import { useButtonColors } from './buttonColors';
import type { IconName } from './Icon';

export interface IconButtonProps extends Omit<ButtonProps, 'accessibilityLabel'> {
  icon: IconName;
}

/** `label` is the accessible name and is not displayed. */
export function IconButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  loading,
  style,
}: IconButtonProps) {
  const { foreground, background } = useButtonColors(variant);
  return (
    <PaperIconButton
      mode="contained"
      icon={icon}
      size={20}
      loading={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      accessibilityLabel={label}
      iconColor={foreground}
      containerColor={background}
      theme={{ colors: { surfaceDisabled: background, onSurfaceDisabled: foreground } }}
      style={[styles.button, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: opacities.disabled },
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0, borderRadius: radii.control },
});
