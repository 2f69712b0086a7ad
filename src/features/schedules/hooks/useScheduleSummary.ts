import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { isOvernightSlot, joinOvernightSlots } from '@watthall/core/schedules/overnight';
import type { Schedule, Slot } from '@watthall/core/schedules/schemas';

const MIN_RANGE_DAY_COUNT = 3;

/** The earliest start and the latest end of `slots`, which must not be empty. */
function getTimeSpan(slots: Slot[]): Pick<Slot, 'start' | 'end'> {
  const overnightSlots = slots.filter(isOvernightSlot);
  const starts = slots.map(({ start }) => start);
  const ends = (overnightSlots.length > 0 ? overnightSlots : slots).map(({ end }) => end);
  return {
    start: starts.reduce((earliest, start) => (start < earliest ? start : earliest)),
    end: ends.reduce((latest, end) => (end > latest ? end : latest)),
  };
}

export function useScheduleSummary() {
  const { t } = useTranslation('schedules');
  const { formatClockTime, formatWeekday, orderedWeekdays } = useFormatters();

  /** For example "Mon–Fri", "Sat, Sun" or "Daily". */
  function formatWeekdays(weekdays: readonly number[]): string {
    if (orderedWeekdays.every((weekday) => weekdays.includes(weekday))) return t('summary.daily');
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

  /** For example "Mon–Fri 07:00–21:00 · Sat 09:00–14:00". */
  function summarizeSchedule({ slots }: Pick<Schedule, 'slots'>): string {
    const joinedSlots = joinOvernightSlots(slots);
    const weekdaysBySpan = new Map<string, number[]>();
    for (const weekday of orderedWeekdays) {
      const daySlots = joinedSlots.filter((slot) => slot.weekday === weekday);
      if (daySlots.length === 0) continue;
      const { start, end } = getTimeSpan(daySlots);
      const span = `${formatClockTime(start)}–${formatClockTime(end)}`;
      weekdaysBySpan.set(span, [...(weekdaysBySpan.get(span) ?? []), weekday]);
    }
    return [...weekdaysBySpan]
      .map(([span, weekdays]) => `${formatWeekdays(weekdays)} ${span}`)
      .join(' · ');
  }

  return { formatWeekdays, summarizeSchedule };
}
