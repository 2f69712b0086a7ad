import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import type { CommonFieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps extends Pick<CommonFieldProps, 'label' | 'error' | 'disabled'> {
  /** The current choice; `undefined` shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** The closed state of a select, date or time field. Its accessible name is "label: value". */
export function PickerButton({
  label,
  error,
  disabled,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
}: PickerButtonProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { hasLargeText } = useLayout();
  const text = valueText ?? placeholder ?? t('select.placeholder');
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[
        styles.button,
        {
          backgroundColor: colors.control,
          borderColor: error ? tones.danger.foreground : colors.control,
        },
      ]}
    >
      <Text
        variant="label"
        muted={disabled || valueText === undefined}
        numberOfLines={hasLargeText ? undefined : 1}
        style={styles.text}
      >
        {text}
      </Text>
      {!disabled && <Icon name={icon} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // A disabled field is not dimmed, since viewers must be able to read its value.
    opacity: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
