import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE, opacities } from '@/lib/theme';

import { getKeyboardProps } from './keyboardProps';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable area with the minimum touch height and a pressed and disabled appearance. */
export function Touchable({ role = 'button', onPress, style, ...props }: TouchableProps) {
  // Pressable handles the space key only for the button role.
  const keyboardProps =
    role === 'button' || props.disabled ? {} : getKeyboardProps({ ' ': onPress });
  return (
    <Pressable
      {...props}
      {...keyboardProps}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.touchable,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
