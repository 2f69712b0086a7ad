import { useTranslation } from 'react-i18next';

import { BarChart } from '@/shared/charts/BarChart';
import { Card } from '@/shared/components/Card';
import { Text } from '@/shared/components/Text';
import type { Co2Report } from '@watthall/core/reports/responses/co2';

import { useReportText } from '../../hooks/useReportText';
import { chooseChartUnit } from '../../services/amountUnits';
import { cardPairStyles } from '../CardPair';

const SCOPE_SERIES = [
  { field: 'scope2Kg', color: 'green' },
  { field: 'scope1Kg', color: 'orange' },
  { field: 'unscopedKg', color: 'gray' },
] as const;

export function MonthlyCo2Card({ report: { months, total } }: { report: Co2Report }) {
  const { t } = useTranslation('reports');
  const { describeMonthBar } = useReportText();
  const { unit, fractionDigits, convertValue } = chooseChartUnit(
    'kg',
    months.map(({ co2Kg }) => co2Kg),
  );
  return (
    <Card
      title={t('byMonth')}
      actions={<Text variant="caption">{`${unit} CO₂`}</Text>}
      style={cardPairStyles.narrow}
    >
      <BarChart
        title={t('byMonth')}
        unit={unit}
        fractionDigits={fractionDigits}
        emptyMessage={t(total.kwh === null ? 'noEnergyHint' : 'co2.noMixHint')}
        series={SCOPE_SERIES.map(({ field, color }) => ({
          label: t(`co2.scopes.${field}`),
          color,
        }))}
        bars={months.map((month) => ({
          ...describeMonthBar(month),
          values: SCOPE_SERIES.map(({ field }) => convertValue(month[field])),
        }))}
      />
    </Card>
  );
}
