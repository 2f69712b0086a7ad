import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';
import type { TFunction } from 'i18next';

export function createDurationFormatters(t: TFunction) {
  /** For example "45 s", "30 min" or "9 h 15 min". */
  function formatDuration(durationMs: number): string {
    if (durationMs > 0 && durationMs < MINUTE_MS) return formatLargestUnit(durationMs);
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = t('time.hours', { count: Math.floor(totalMinutes / 60) });
    const minutes = t('time.minutes', { count: totalMinutes % 60 });
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0 ? hours : `${hours} ${minutes}`;
  }

  function formatLargestUnit(durationMs: number): string {
    const countUnits = (unitMs: number) => ({ count: Math.floor(durationMs / unitMs) });
    if (durationMs < MINUTE_MS) return t('time.seconds', countUnits(SECOND_MS));
    if (durationMs < HOUR_MS) return t('time.minutes', countUnits(MINUTE_MS));
    return t('time.hours', countUnits(HOUR_MS));
  }

  /** For example "2 s ago". Pass the server's time as `now`, since the device's may be wrong. */
  function formatAge(timestamp: string | null | undefined, now: string | number): string {
    if (!timestamp) return t('time.never');
    const ageMs = Math.max(0, new Date(now).getTime() - Date.parse(timestamp));
    if (ageMs >= DAY_MS) return t('time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    return t('time.ago', { duration: formatLargestUnit(ageMs) });
  }

  return { formatDuration, formatAge };
}
