import { useTranslation } from 'react-i18next';

import { BarChart } from '@/shared/charts/BarChart';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { Notice } from '@/shared/components/Notice';
import { Text } from '@/shared/components/Text';
import { BANDS } from '@watthall/core/health/limits';

import { useReportText } from '../../hooks/useReportText';
import { CardPair, cardPairStyles } from '../CardPair';
import type { ReportViewProps } from '../reportViewProps';
import { HealthGaugeCard } from './HealthGaugeCard';
import { LocationSharesCard, MetricSharesCard } from './HealthTables';
import { LimitsCard } from './LimitsCard';
import { WorstSensorsCard } from './WorstSensorsCard';

const MIN_TABLE_CARD_WIDTH = 540;

/** A power of two, so that multiples of it add up without a floating-point error. */
const SHARE_STEP_PCT = 0.125;

/** Rounded shares can add up to 100.000001, which would extend the axis beyond 100. */
function floorShare(sharePct: number | null): number | null {
  return sharePct === null ? null : Math.floor(sharePct / SHARE_STEP_PCT) * SHARE_STEP_PCT;
}

export function HealthView({ report, settings, locations }: ReportViewProps<'health'>) {
  const { t } = useTranslation(['reports', 'measurements']);
  const { describeMonthBar } = useReportText();
  return (
    <>
      {report.isProvisional && <Notice tone="warning">{t('measurements:provisionalHint')}</Notice>}
      <CardPair>
        <HealthGaugeCard report={report} range={settings.range} />
        <Card
          title={t('byMonth')}
          actions={<Text variant="caption">{t('health.shareOfOpenHours')}</Text>}
          style={cardPairStyles.wide}
        >
          <BarChart
            title={t('byMonth')}
            unit="%"
            fractionDigits={0}
            emptyMessage={t('health.noReadingsHint')}
            series={BANDS.map((band) => ({ label: t(`measurements:bands.${band}`), color: band }))}
            bars={report.months.map((month) => ({
              ...describeMonthBar(month),
              values: BANDS.map((band) => floorShare(month[`${band}Pct`])),
            }))}
          />
        </Card>
      </CardPair>
      <Columns minColumnWidth={MIN_TABLE_CARD_WIDTH}>
        {locations.length > 1 && <LocationSharesCard report={report} />}
        <MetricSharesCard report={report} />
      </Columns>
      {report.worstSensors.length > 0 && <WorstSensorsCard sensors={report.worstSensors} />}
      <LimitsCard standard={report.standard} locations={locations} />
    </>
  );
}
