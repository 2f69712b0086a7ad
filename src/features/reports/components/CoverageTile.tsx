import { StyleSheet } from 'react-native';

import { spacing } from '@/lib/theme';
import { Gauge } from '@/shared/charts/Gauge';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';

import { useReportText } from '../hooks/useReportText';

export function CoverageTile({ coveragePct, caption }: { coveragePct: number; caption: string }) {
  const valueText = useReportText().formatShare(coveragePct);
  return (
    <Card style={styles.tile}>
      <Gauge
        accessibilityLabel={`${valueText} ${caption}`}
        valueText={valueText}
        segments={[{ value: coveragePct, color: 'green' }]}
      />
      <Text aria-hidden variant="caption" style={styles.caption}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    rowGap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  caption: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
