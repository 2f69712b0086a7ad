import { useWeekdaysText } from '@/features/automation/hooks/useWeekdaysText';
import { useFormatters } from '@/lib/format/useFormatters';
import type { TimeRange } from '@watthall/core/schedules/editing';
import { joinOvernightSlots } from '@watthall/core/schedules/overnight';
import type { Schedule } from '@watthall/core/schedules/schemas';

import { useSlotText } from './useSlotText';

/** `ranges` must start on the same day and must not overlap. */
function mergeAdjacentRanges(ranges: TimeRange[]): TimeRange[] {
  const sortedRanges = [...ranges].sort((first, second) => first.start.localeCompare(second.start));
  const mergedRanges: TimeRange[] = [];
  for (const { start, end } of sortedRanges) {
    const previous = mergedRanges.at(-1);
    if (previous?.end === start) previous.end = end;
    else mergedRanges.push({ start, end });
  }
  return mergedRanges;
}

export function useScheduleSummary() {
  const { orderedWeekdays } = useFormatters();
  const { formatTimeRange } = useSlotText();
  const { formatWeekdays } = useWeekdaysText();

  /** One line for the weekdays with the same times, such as "Mon–Fri 07:00–09:00, 17:00–21:00". */
  function summarizeSchedule({ slots }: Pick<Schedule, 'slots'>): string {
    const joinedSlots = joinOvernightSlots(slots);
    const weekdaysByTimes = new Map<string, number[]>();
    for (const weekday of orderedWeekdays) {
      const daySlots = joinedSlots.filter((slot) => slot.weekday === weekday);
      if (daySlots.length === 0) continue;
      const times = mergeAdjacentRanges(daySlots).map(formatTimeRange).join(', ');
      weekdaysByTimes.set(times, [...(weekdaysByTimes.get(times) ?? []), weekday]);
    }
    return [...weekdaysByTimes]
      .map(([times, weekdays]) => `${formatWeekdays(weekdays)} ${times}`)
      .join('\n');
  }

  return { summarizeSchedule };
}
