import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/lib/theme';

/** A wrapping line of controls or badges. */
export function Row({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
});
