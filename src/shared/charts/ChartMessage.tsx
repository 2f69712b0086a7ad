import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/lib/theme';
import { Text } from '@/shared/components/Text';

/** Text centered over a chart that has nothing to draw. */
export function ChartMessage({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.overlay}>
      <View style={[styles.box, { backgroundColor: colors.card, borderColor: colors.divider }]}>
        <Text muted style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    pointerEvents: 'none',
    overflow: 'hidden',
  },
  box: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: { textAlign: 'center' },
});
