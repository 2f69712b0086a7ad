import { DEFAULT_HOURS, type DayHours } from '@watthall/core/locations/schemas';
import { getOpenMinutes } from '@watthall/core/locations/weekHours';
import { WEEKDAYS } from '@watthall/core/time/calendar';

/** All seven days in the order of `weekdays`. A weekday that `hours` leaves out is closed. */
export function listWeekHours(hours: DayHours[], weekdays: number[]): DayHours[] {
  return DEFAULT_HOURS.map(
    (defaultDay) =>
      hours.find((day) => day.weekday === defaultDay.weekday) ?? { ...defaultDay, closed: true },
  ).sort((first, second) => weekdays.indexOf(first.weekday) - weekdays.indexOf(second.weekday));
}

export function sumWeeklyOpenHours(hours: DayHours[]): number {
  const ranges = WEEKDAYS.flatMap((weekday) => getOpenMinutes(hours, weekday));
  return ranges.reduce((minutes, range) => minutes + range.end - range.start, 0) / 60;
}
