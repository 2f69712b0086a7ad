import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Text } from '@/shared/components/Text';

/** Text centered over a chart that has nothing to draw. */
export function ChartMessage({ message }: { message: string }) {
  return (
    <View style={styles.overlay}>
      <Text muted style={styles.message}>
        {message}
      </Text>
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
  message: { textAlign: 'center', maxWidth: 320 },
});
