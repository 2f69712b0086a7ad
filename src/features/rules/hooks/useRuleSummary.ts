import { useTranslation } from 'react-i18next';

import { useActionText } from '@/features/commands/hooks/useActionText';
import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import type { Rule, RuleEvent } from '@watthall/core/rules/schemas';
import { getSourceMetric, type TimerEvent } from '@watthall/core/rules/source';
import { formatClockTime as convertToClockTime } from '@watthall/core/time/calendar';
import { MINUTE_MS } from '@watthall/core/time/durations';

export function useRuleSummary() {
  const { t } = useTranslation(['rules', 'measurements']);
  const { formatClockTime, formatDuration, formatQuantity } = useFormatters();
  const { describeAction } = useActionText();
  const { inputs } = useLive();

  function describeTimer({ mode, threshold }: TimerEvent): string {
    if (mode === 'timeOfDay')
      return t('summary.timeOfDay', { time: formatClockTime(convertToClockTime(threshold)) });
    const duration = formatDuration(Math.abs(threshold) * MINUTE_MS);
    if (mode === 'interval') return t('summary.interval', { duration });
    if (threshold === 0) return t(`summary.at.${mode}`);
    const moment = t(`summary.moments.${mode}`);
    return t(threshold < 0 ? 'summary.before' : 'summary.after', { duration, moment });
  }

  /** For example "Above 55 kW" or "15 min after sunset". */
  function describeEvent(event: RuleEvent): string {
    if (event.kind === 'timer') return describeTimer(event);
    if (event.kind === 'input') {
      const name = inputs.find(({ id }) => id === event.sourceId)?.name ?? t('summary.input');
      return t(event.threshold === 1 ? 'summary.inputOn' : 'summary.inputOff', { name });
    }
    const metric = getSourceMetric(event);
    return t(`summary.${event.kind}.${event.comparator}`, {
      metric: t(`measurements:metrics.${metric}`),
      value: formatQuantity(event.threshold, METRIC_FORMATS[metric].unit),
    });
  }

  /** For example "Above 55 kW: limit to 30". */
  function summarizeRule({ event, action }: Pick<Rule, 'event' | 'action'>): string {
    return `${describeEvent(event)}: ${describeAction(action)}`;
  }

  return { describeEvent, summarizeRule };
}
