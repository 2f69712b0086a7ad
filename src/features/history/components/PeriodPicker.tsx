import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { spacing } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Row';
import { Segments } from '@/shared/components/Segments';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { getYear } from '@watthall/core/reports/periods';

import type { PeriodSelection } from '../hooks/usePeriodSelection';
import { HISTORY_PERIODS } from '../periods';

export function PeriodPicker({ selection }: { selection: PeriodSelection }) {
  const { t } = useTranslation('history');
  const { formatDate, formatDateRange } = useFormatters();
  const { isPhone } = useLayout();
  const { period, range } = selection.scope;
  const rangeLabels = {
    day: formatDate(range.from),
    week: formatDateRange(range.from, range.to),
    month: formatDate(range.from, 'monthYear'),
    year: String(getYear(range.from)),
  };

  return (
    <Row style={styles.picker}>
      <Segments
        label={t('period')}
        options={HISTORY_PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={selection.selectPeriod}
      />
      <View style={[styles.stepper, isPhone && styles.fullWidth]}>
        <IconButton
          icon="chevron-back"
          label={t('previousPeriod')}
          onPress={selection.selectPrevious}
        />
        <Text variant="label" aria-live="polite" style={styles.rangeLabel}>
          {selection.isCurrent ? t(`currentPeriods.${period}`) : rangeLabels[period]}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('nextPeriod')}
          disabled={selection.isCurrent}
          onPress={selection.selectNext}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { justifyContent: 'space-between' },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  fullWidth: { width: '100%' },
  rangeLabel: { flexGrow: 1, flexShrink: 1, minWidth: 124, textAlign: 'center' },
});
