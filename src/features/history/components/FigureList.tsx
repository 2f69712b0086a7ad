import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Text } from '@/shared/components/Text';

interface FigureListProps {
  figures: { label: string; valueText: string }[];
  isStale?: boolean;
}

export function FigureList({ figures, isStale }: FigureListProps) {
  return (
    <View style={styles.list}>
      {figures.map(({ label, valueText }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${valueText}`}
          style={styles.figure}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="heading" muted={isStale}>
            {valueText}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.md },
  figure: { minWidth: 88 },
});
