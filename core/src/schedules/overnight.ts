import type { Slot } from './schemas';

// In the editor, a slot whose `end` is before its `start` ends on the following day.

const DAY_START = '00:00';
const DAY_END = '24:00';

function getNextWeekday(weekday: number): number {
  return (weekday + 1) % 7;
}

export function isOvernightSlot(slot: Pick<Slot, 'start' | 'end'>): boolean {
  return slot.end < slot.start && slot.end !== DAY_START;
}

/** Converts one editor slot to one or two stored slots. An `end` of 00:00 means 24:00. */
export function splitOvernightSlot(slot: Slot): Slot[] {
  if (slot.end === DAY_START) return [{ ...slot, end: DAY_END }];
  if (!isOvernightSlot(slot)) return [slot];
  return [
    { ...slot, end: DAY_END },
    { ...slot, weekday: getNextWeekday(slot.weekday), start: DAY_START },
  ];
}

/** A pair that lasts 24 hours or more cannot be written as one editor slot. */
function isOvernightPair(evening: Slot, morning: Slot): boolean {
  return (
    evening.end === DAY_END &&
    morning.start === DAY_START &&
    morning.weekday === getNextWeekday(evening.weekday) &&
    morning.end < evening.start &&
    morning.action === evening.action &&
    (morning.action !== 'setLevel' || morning.level === evening.level)
  );
}

/** Converts stored slots to editor slots: the inverse of `splitOvernightSlot`. */
export function joinOvernightSlots(slots: Slot[]): Slot[] {
  return slots
    .filter((slot) => !slots.some((evening) => isOvernightPair(evening, slot)))
    .map((slot) => {
      const morning = slots.find((other) => isOvernightPair(slot, other));
      return morning ? { ...slot, end: morning.end } : slot;
    });
}
