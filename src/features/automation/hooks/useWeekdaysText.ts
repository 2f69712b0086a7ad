import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';

const MIN_RANGE_DAY_COUNT = 3;

export function useWeekdaysText() {
  const { t } = useTranslation('automation');
  const { formatWeekday, orderedWeekdays } = useFormatters();

  /** For example "Mon–Fri", "Sat, Sun" or "Daily". */
  function formatWeekdays(weekdays: readonly number[]): string {
    if (orderedWeekdays.every((weekday) => weekdays.includes(weekday))) return t('daily');
    const ranges: string[][] = [[]];
    for (const weekday of orderedWeekdays) {
      if (weekdays.includes(weekday)) ranges.at(-1)?.push(formatWeekday(weekday, 'short'));
      else ranges.push([]);
    }
    return ranges
      .flatMap((names) =>
        names.length >= MIN_RANGE_DAY_COUNT ? `${names[0]}–${names.at(-1)}` : names,
      )
      .join(', ');
  }

  return { formatWeekdays };
}
