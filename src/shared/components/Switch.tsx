import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/lib/theme';

import type { CommonFieldProps } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps extends CommonFieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Unlike the native switch, it moves only when `value` does, and its label is part of the target. */
export function Switch({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  style,
  value,
  onChange,
}: SwitchProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              backgroundColor: colors.thumb,
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: '150ms',
            },
          ]}
        />
      </View>
      {!hideLabel && (
        <View style={styles.texts}>
          <Text>{label}</Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
          {error ? (
            <Text variant="caption" tone="danger">
              {error}
            </Text>
          ) : null}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.md,
    maxWidth: '100%',
  },
  track: { width: 50, height: 30, padding: 3, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
  texts: { flexShrink: 1 },
});
