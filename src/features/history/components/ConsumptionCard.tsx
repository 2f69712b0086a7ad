import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { BarChart } from '@/shared/charts/BarChart';
import { Text } from '@/shared/components/Text';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Device } from '@watthall/core/devices/schemas';

import { createPeriodBars, type PeriodHistory } from '../createPeriodBars';
import { usePeriodHistory } from '../hooks/useHistory';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import { FigureList } from './FigureList';
import { HistoryCard } from './HistoryCard';

const MEASURED_SERIES = { field: 'measuredKwh', color: 'green', sign: 1 } as const;

/** Shown only for periods that have such energy. Export is drawn below the axis. */
const OPTIONAL_SERIES = [
  { field: 'estimatedKwh', color: 'lightGreen', sign: 1 },
  { field: 'exportKwh', color: 'blue', sign: -1 },
] as const;

function Consumption({ history }: { history: PeriodHistory }) {
  const { t } = useTranslation('history');
  const formatters = useFormatters();
  const { formatReading } = useMeasurementText();
  const { total } = history;
  const optionalSeries = OPTIONAL_SERIES.filter(({ field }) => (total?.[field] ?? 0) > 0);
  const series = [MEASURED_SERIES, ...optionalSeries];

  const bars = createPeriodBars(history, formatters, (point) => ({
    values: series.map(({ field, sign }) => (point[field] == null ? null : sign * point[field])),
    note: t('coverageNote', { coverage: formatters.formatPercent(point.coveragePct) }),
  }));

  return (
    <>
      <FigureList
        figures={[
          { label: t('energy.usedKwh'), valueText: formatReading('kWh', total?.value) },
          { label: t('whileClosed'), valueText: formatReading('kWh', total?.closedKwh) },
          ...optionalSeries.map(({ field }) => ({
            label: t(`energy.${field}`),
            valueText: formatReading('kWh', total?.[field]),
          })),
          { label: t('energy.peakKw'), valueText: formatReading('kW', total?.peakKw) },
          { label: t('coverage'), valueText: formatters.formatPercent(total?.coveragePct) },
        ]}
      />
      <BarChart
        title={t('energy.title')}
        unit="kWh"
        series={series.map(({ field, color }) => ({ label: t(`energy.${field}`), color }))}
        bars={bars}
      />
    </>
  );
}

export function ConsumptionCard({ device }: { device: Device }) {
  const { t } = useTranslation('history');
  const selection = usePeriodSelection(device);
  const query = usePeriodHistory(selection.scope, 'kWh');
  return (
    <HistoryCard
      title={t('energy.title')}
      actions={<Text variant="caption">kWh</Text>}
      selection={selection}
      query={query}
    >
      {(history) => <Consumption history={history} />}
    </HistoryCard>
  );
}
