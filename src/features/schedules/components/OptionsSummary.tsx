import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Text } from '@/shared/components/Text';
import type { ScheduleInput } from '@watthall/core/schedules/schemas';
import { MINUTE_MS } from '@watthall/core/time/durations';

/** States the behavior that the week does not show. */
export function OptionsSummary({ schedule }: { schedule: ScheduleInput }) {
  const { t } = useTranslation('schedules');
  const { formatDuration } = useFormatters();
  const { enabled, runsOnClosedDays, sweepMin } = schedule;
  if (!enabled) return <Text variant="caption">{t('summary.disabled')}</Text>;
  return (
    <Text variant="caption">
      {t(runsOnClosedDays ? 'summary.runsOnClosedDays' : 'summary.skipsClosedDays')}
      {sweepMin ? ` ${t('summary.sweep', { duration: formatDuration(sweepMin * MINUTE_MS) })}` : ''}
    </Text>
  );
}
