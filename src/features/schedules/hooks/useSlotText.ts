import { useFormatters } from '@/lib/format/useFormatters';
import type { TimeRange } from '@watthall/core/schedules/editing';

export function useSlotText() {
  const { formatClockTime, formatWeekday } = useFormatters();

  /** For example "08:00–12:00". */
  function formatTimeRange({ start, end }: TimeRange): string {
    return `${formatClockTime(start)}–${formatClockTime(end)}`;
  }

  /** For example "Monday 08:00–12:00". */
  function formatSlotTime(slot: TimeRange & { weekday: number }): string {
    return `${formatWeekday(slot.weekday)} ${formatTimeRange(slot)}`;
  }

  return { formatTimeRange, formatSlotTime };
}
