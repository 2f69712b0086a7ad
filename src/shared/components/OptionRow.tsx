import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import type { Option, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  option: Option<OptionValue>;
  role: 'menuitem' | 'checkbox';
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({ option, role, selected, disabled, onPress }: OptionRowProps) {
  const { colors } = useTheme();
  const isCheckbox = role === 'checkbox';
  return (
    <Touchable
      role={role}
      aria-checked={isCheckbox ? selected : undefined}
      accessibilityState={isCheckbox ? undefined : { selected }}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, selected && !isCheckbox && { backgroundColor: colors.selectedRow }]}
    >
      {isCheckbox && (
        <Icon
          name={selected ? 'checkbox' : 'square-outline'}
          size={24}
          color={selected ? colors.primary : colors.outline}
        />
      )}
      {option.icon && <Icon name={option.icon} color={colors.textMuted} />}
      <View style={styles.texts}>
        <Text variant="label">{option.label}</Text>
        {option.description ? <Text variant="caption">{option.description}</Text> : null}
      </View>
      {selected && !isCheckbox && <Icon name="checkmark" color={colors.primary} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
