import { useTranslation } from 'react-i18next';

import { BarChart } from '@/shared/charts/BarChart';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import type { ScorecardReport } from '@watthall/core/reports/responses/scorecard';

import { useReportText } from '../../hooks/useReportText';
import { chooseChartUnit } from '../../services/amountUnits';
import { cardPairStyles } from '../CardPair';

const METERED_SERIES = [
  { field: 'openKwh', color: 'green' },
  { field: 'closedKwh', color: 'gray' },
] as const;
const BILLED_SERIES = { field: 'billedKwh', color: 'slate' } as const;
const WIDE_CHART_HEIGHT = 340;

export function MonthlyEnergyCard({ report: { months, total } }: { report: ScorecardReport }) {
  const { t } = useTranslation('reports');
  const { isWide } = useLayout();
  const { describeMonthBar } = useReportText();
  const { unit, fractionDigits, convertValue } = chooseChartUnit(
    'kWh',
    months.map(({ kwh }) => kwh),
  );
  const hasBills = months.some(({ billedKwh }) => billedKwh);
  const series = hasBills ? [...METERED_SERIES, BILLED_SERIES] : METERED_SERIES;
  const title = t('scorecard.last12Months');

  return (
    <Card
      title={title}
      actions={<Text variant="caption">{hasBills ? unit : t('scorecard.chartKey', { unit })}</Text>}
      style={cardPairStyles.narrow}
    >
      <BarChart
        title={title}
        unit={unit}
        fractionDigits={fractionDigits}
        hasLegend={hasBills}
        minHeight={isWide ? WIDE_CHART_HEIGHT : undefined}
        emptyMessage={t('noEnergyHint')}
        series={series.map(({ field, color }) => ({
          label: t(`scorecard.series.${field}`),
          color,
        }))}
        bars={months.map((month) => ({
          ...describeMonthBar(month),
          values: series.map(({ field }) => convertValue(month[field])),
          isHighlighted: month.month === total.month,
        }))}
      />
    </Card>
  );
}
