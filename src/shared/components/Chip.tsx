import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
  role?: 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({ label, selected, icon, role = 'checkbox', ...props }: ChipProps) {
  const { colors } = useTheme();
  const color = selected ? colors.onSelected : colors.text;
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={selected}
      style={[styles.chip, { backgroundColor: selected ? colors.selected : colors.control }]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
