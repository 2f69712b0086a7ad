import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';
import { BarChart } from '@/shared/charts/BarChart';
import { Text } from '@/shared/components/Text';
import { HOUR_MS } from '@watthall/core/time/durations';
import type { Unit } from '@watthall/core/units/schemas';

import { createPeriodBars, type PeriodHistory } from '../createPeriodBars';
import { usePeriodHistory } from '../hooks/useHistory';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import type { HistoryPeriod } from '../periods';
import { FigureList } from './FigureList';
import { HistoryCard } from './HistoryCard';

const MINUTES = { name: 'minutes', countPerHour: 60, fractionDigits: 0 } as const;
const HOURS = { name: 'hours', countPerHour: 1, fractionDigits: 1 } as const;

function getTimeUnit(period: HistoryPeriod) {
  return period === 'day' ? MINUTES : HOURS;
}

function OnTime({ history }: { history: PeriodHistory }) {
  const { t } = useTranslation('history');
  const formatters = useFormatters();
  const { total } = history;
  const unit = getTimeUnit(history.period);

  function formatHours(hours: number | null | undefined): string {
    return hours == null ? MISSING_VALUE : formatters.formatDuration(hours * HOUR_MS);
  }

  const bars = createPeriodBars(history, formatters, ({ onHours, closedOnHours, coveragePct }) => {
    if (onHours == null || closedOnHours == null) return { values: [null, null] };
    return {
      values: [onHours - closedOnHours, closedOnHours].map(
        (hours) => Math.max(0, hours) * unit.countPerHour,
      ),
      note: t('coverageNote', { coverage: formatters.formatPercent(coveragePct) }),
    };
  });

  return (
    <>
      <FigureList
        figures={[
          { label: t('onTime.total'), valueText: formatHours(total?.onHours) },
          { label: t('whileClosed'), valueText: formatHours(total?.closedOnHours) },
          {
            label: t('onTime.utilization'),
            valueText: formatters.formatPercent(total?.utilizationPct),
          },
          { label: t('coverage'), valueText: formatters.formatPercent(total?.coveragePct) },
        ]}
      />
      <BarChart
        title={t('onTime.title')}
        unit={t(`onTime.${unit.name}`)}
        fractionDigits={unit.fractionDigits}
        series={[
          { label: t('whileOpen'), color: 'green' },
          { label: t('whileClosed'), color: 'slate' },
        ]}
        bars={bars}
        minHeight={160}
      />
    </>
  );
}

export function OnTimeCard({ source }: { source: Unit }) {
  const { t } = useTranslation('history');
  const selection = usePeriodSelection(source);
  const query = usePeriodHistory(selection.scope, 'state');
  const unitName = t(`onTime.${getTimeUnit(selection.scope.period).name}`);
  return (
    <HistoryCard
      title={t('onTime.title')}
      actions={<Text variant="caption">{unitName}</Text>}
      selection={selection}
      query={query}
    >
      {(history) => <OnTime history={history} />}
    </HistoryCard>
  );
}
