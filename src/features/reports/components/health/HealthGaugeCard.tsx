import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { spacing } from '@/lib/theme';
import { ChartLegend } from '@/shared/charts/ChartLegend';
import { Gauge } from '@/shared/charts/Gauge';
import type { LegendItem } from '@/shared/charts/types';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { BANDS } from '@watthall/core/health/limits';
import type { DateRange } from '@watthall/core/reports/periods';
import type { HealthReport } from '@watthall/core/reports/responses/health';

import { useReportText } from '../../hooks/useReportText';
import { cardPairStyles } from '../CardPair';
import { MissingLocationsNotice } from '../MissingLocationsNotice';

const GAUGE_WIDTH = 240;

export function HealthGaugeCard({ report, range }: { report: HealthReport; range: DateRange }) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { formatDate, formatPercent } = useFormatters();
  const { formatPeriod, formatShare } = useReportText();
  const { total } = report;
  const valueText = formatShare(total.goodPct);
  const legendItems: LegendItem[] = [
    ...BANDS.map((band) => ({
      label: `${t(`measurements:bands.${band}`)} ${formatPercent(total[`${band}Pct`], 1)}`,
      color: band,
    })),
    {
      label: `${t('health.notMeasured')} ${formatPercent(100 - total.coveragePct, 1)}`,
      color: 'gray',
    },
  ];

  return (
    <Card
      testID="health-total"
      title={t('health.gaugeTitle', { period: formatPeriod(range) })}
      subtitle={t('measurements:ratedAgainst', {
        standard: t(`measurements:standards.${report.standard}`),
      })}
      actions={
        report.isProvisional && <Badge tone="warning" label={t('measurements:provisional')} />
      }
      style={cardPairStyles.narrow}
    >
      <View style={styles.content}>
        <Gauge
          width={GAUGE_WIDTH}
          valueText={valueText}
          unit={t('health.gaugeCaption')}
          accessibilityLabel={`${valueText} ${t('health.gaugeCaption')}`}
          segments={BANDS.map((band) => ({ value: total[`${band}Pct`] ?? 0, color: band }))}
        />
        {total.measuredGoodPct !== null && (
          <>
            <Text variant="strong" style={styles.summary}>
              {t('health.measuredShare', {
                share: formatShare(total.measuredGoodPct),
                date: formatDate(total.measuredSince),
              })}
            </Text>
            <ChartLegend items={legendItems} />
          </>
        )}
      </View>
      <MissingLocationsNotice reason="noAirReadings" locations={total.missingLocations} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  summary: { textAlign: 'center' },
});
