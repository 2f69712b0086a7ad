import { z } from 'zod';

import { clockTimeSchema, weekdaySchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { actionFields, checkActionLevel } from '../devices/control';
import type { DayHours } from '../locations/schemas';
import { getOpenMinutes } from '../locations/weekHours';
import { formatClockTime } from '../time/calendar';
import { splitOvernightSlot } from './overnight';
import type { Slot } from './schemas';

// Every `slots` parameter here holds editor slots, in which an overnight slot is one entry.

export type TimeRange = Pick<Slot, 'start' | 'end'>;

const DEFAULT_TIME_RANGE: TimeRange = { start: '08:00', end: '18:00' };

/** One slot on each of `weekdays`. An `end` before `start` is on the following day. */
export const slotFormSchema = z
  .object({
    weekdays: z.array(weekdaySchema).min(1),
    start: clockTimeSchema,
    end: clockTimeSchema,
    ...actionFields,
  })
  .superRefine(checkActionLevel)
  .refine(
    ({ start, end }) => start !== end,
    describeProblem('emptySlot', 'end must differ from start', ['end']),
  );
export type SlotFormValues = z.infer<typeof slotFormSchema>;

/** The part of an editor slot that lies within one day. */
export interface SlotSegment extends TimeRange {
  weekday: number;
  slot: Slot;
}

export function createSlots({ weekdays, ...fields }: SlotFormValues): Slot[] {
  return weekdays.map((weekday) => ({ weekday, ...fields }));
}

export function createSlotsFromHours(hours: DayHours[]): Slot[] {
  return hours
    .filter(({ closed }) => !closed)
    .map(({ weekday, open, close }) => ({
      weekday,
      start: open,
      end: close === '00:00' ? '24:00' : close,
      action: 'on',
    }));
}

/** Replaces the slots that start on `targetWeekdays` with those that start on `sourceWeekday`. */
export function copyDaySlots(
  slots: Slot[],
  sourceWeekday: number,
  targetWeekdays: number[],
): Slot[] {
  const sourceSlots = slots.filter(({ weekday }) => weekday === sourceWeekday);
  return [
    ...slots.filter(({ weekday }) => !targetWeekdays.includes(weekday)),
    ...targetWeekdays.flatMap((weekday) => sourceSlots.map((slot) => ({ ...slot, weekday }))),
  ];
}

/** The segments on `weekday` by ascending start, including one carried over from the day before. */
export function listDaySegments(slots: Slot[], weekday: number): SlotSegment[] {
  return slots
    .flatMap((slot) =>
      splitOvernightSlot(slot)
        .filter((part) => part.weekday === weekday)
        .map(({ start, end }) => ({ weekday, start, end, slot })),
    )
    .sort((first, second) => first.start.localeCompare(second.start));
}

/** The ranges of `weekday` that no slot covers, split at the opening and closing times. */
export function listFreeRanges(slots: Slot[], hours: DayHours[], weekday: number): TimeRange[] {
  const segments = listDaySegments(slots, weekday);
  const openRanges = getOpenMinutes(hours, weekday).map(({ start, end }) => ({
    start: formatClockTime(start),
    end: formatClockTime(end),
  }));
  const edges = [...segments, ...openRanges].flatMap(({ start, end }) => [start, end]);
  const starts = [...new Set(['00:00', ...edges])].filter((time) => time !== '24:00').sort();
  return starts
    .map((start, index) => ({ start, end: starts[index + 1] ?? '24:00' }))
    .filter(
      ({ start }) => !segments.some((segment) => segment.start <= start && start < segment.end),
    );
}

/** The initial range of a new slot: the first free range from the opening time on. */
export function suggestTimeRange(slots: Slot[], hours: DayHours[], weekday: number): TimeRange {
  const openDay = hours.find((day) => day.weekday === weekday && !day.closed);
  const earliestStart = openDay?.open ?? DEFAULT_TIME_RANGE.start;
  return (
    listFreeRanges(slots, hours, weekday).find(({ start }) => start >= earliestStart) ??
    DEFAULT_TIME_RANGE
  );
}
