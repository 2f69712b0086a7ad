import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { useFormatters } from '@/lib/format/useFormatters';
import { radii, spacing, useTheme } from '@/lib/theme';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';

export function ExportProgress({ progressPct }: { progressPct: number | undefined }) {
  const { t } = useTranslation('exports');
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  return (
    <View style={styles.container}>
      <Row style={styles.labels}>
        <Text muted aria-live="polite">
          {t('running')}
        </Text>
        {progressPct !== undefined && <Text variant="strong">{formatPercent(progressPct)}</Text>}
      </Row>
      <View style={styles.bar}>
        <ProgressBar
          aria-label={t('progress')}
          indeterminate={progressPct === undefined}
          progress={(progressPct ?? 0) / 100}
          color={colors.primary}
          style={[styles.bar, { backgroundColor: colors.track }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.sm },
  labels: { justifyContent: 'space-between' },
  bar: { height: 8, borderRadius: radii.pill },
});
