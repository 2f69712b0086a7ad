import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { useFormatters } from '@/lib/format/useFormatters';
import type { Rule } from '@watthall/core/rules/schemas';

export function useRuleStatus() {
  const { t } = useTranslation(['rules', 'automation']);
  const { formatNearbyTime } = useFormatters();
  const { localTime } = useLive();

  /** For example "Running until 14:32 · fired 14:17" or "Last fired 10:41". */
  function describeActivity({ enabled, runningUntil, lastFiredAt }: Rule): string {
    if (!enabled) return t('automation:disabled');
    if (!lastFiredAt) return t('status.neverFired');
    const firedTime = formatNearbyTime(lastFiredAt, localTime);
    const isRunning = runningUntil !== null && Date.parse(runningUntil) > Date.parse(localTime);
    return isRunning
      ? t('status.running', { firedTime, endTime: formatNearbyTime(runningUntil, localTime) })
      : t('status.lastFired', { firedTime });
  }

  function describeStatus(rule: Rule): string {
    const activity = describeActivity(rule);
    return rule.syncStatus === 'synced'
      ? activity
      : `${t(`status.sync.${rule.syncStatus}`)} · ${activity}`;
  }

  return { describeStatus };
}
