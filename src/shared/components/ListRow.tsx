import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, TouchableRipple } from 'react-native-paper';

import { radii, spacing, useTheme, type Tone } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

/** How far the selection highlight extends beyond the row's content. */
const HIGHLIGHT_OUTSET = 10;

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Further content below the title and subtitle. */
  details?: ReactNode;
  /** Decorative: large text takes its place. */
  icon?: IconName;
  tone?: Tone;
  /** Badges and values, inside the pressable area. */
  trailing?: ReactNode;
  /** A switch or buttons, outside the pressable area. */
  control?: ReactNode;
  selected?: boolean;
  /** Whether a line is drawn above the row. */
  divider?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  details,
  icon,
  tone,
  trailing,
  control,
  selected,
  divider = true,
  onPress,
  testID,
}: ListRowProps) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const selectedStyle = selected && { backgroundColor: colors.selectedRow };
  const content = (
    <View style={[styles.content, hasLargeText && largeTextStyles.content]}>
      {icon && !hasLargeText && <IconSquare icon={icon} tone={tone} />}
      <View style={hasLargeText ? largeTextStyles.titles : styles.titles}>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {details}
      </View>
      {trailing ? (
        <View style={[styles.trailing, hasLargeText && largeTextStyles.trailing]}>{trailing}</View>
      ) : null}
    </View>
  );
  return (
    <View testID={testID} style={[styles.row, selectedStyle]}>
      {divider && !selected && <Divider bold style={styles.divider} />}
      {onPress ? (
        <TouchableRipple
          borderless
          role="button"
          aria-current={selected}
          accessibilityState={{ selected }}
          onPress={() => onPress()}
          style={[styles.main, selectedStyle]}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -HIGHLIGHT_OUTSET,
    borderRadius: radii.control,
  },
  divider: { position: 'absolute', top: 0, left: HIGHLIGHT_OUTSET, right: HIGHLIGHT_OUTSET },
  main: { flex: 1, borderRadius: radii.control },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 11,
    paddingHorizontal: HIGHLIGHT_OUTSET,
  },
  titles: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    maxWidth: '45%',
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: HIGHLIGHT_OUTSET,
  },
});

/** `trailing` wraps below the titles rather than making them narrower than `flexBasis`. */
const largeTextStyles = StyleSheet.create({
  content: { flexWrap: 'wrap', rowGap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '65%' },
  trailing: { justifyContent: 'flex-start', maxWidth: '100%' },
});
