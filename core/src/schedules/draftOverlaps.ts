import type { Group } from '../groups/schemas';
import { findOverlaps, type Overlap, type SavedSchedule } from './overlap';
import { joinOvernightSlots, splitOvernightSlot } from './overnight';
import type { Schedule, Slot } from './schemas';

/** An overlap between two editor slots, so an overnight slot appears with its full range. */
export interface DraftOverlap extends Pick<Overlap, 'otherSlot' | 'otherSchedule' | 'deviceIds'> {
  /** An entry of the draft's `slots`. */
  slot: Slot;
}

/** The editor slot of each stored slot, in the order of `slots.flatMap(splitOvernightSlot)`. */
function listOwnerSlots(slots: Slot[]): Slot[] {
  return slots.flatMap((slot) => splitOvernightSlot(slot).map(() => slot));
}

/** Reports each pair of editor slots once. A disabled `draft` can only overlap itself. */
export function findDraftOverlaps(
  draft: Pick<Schedule, 'targetIds' | 'slots' | 'enabled'> & { id?: string },
  schedules: SavedSchedule[],
  groups: Pick<Group, 'id' | 'deviceIds'>[],
): DraftOverlap[] {
  const otherSchedules = (draft.enabled ? schedules : []).map((schedule) => {
    const editorSlots = joinOvernightSlots(schedule.slots);
    return {
      ...schedule,
      slots: editorSlots.flatMap(splitOvernightSlot),
      ownerSlots: listOwnerSlots(editorSlots),
    };
  });
  const ownerSlots = listOwnerSlots(draft.slots);
  const candidate = { ...draft, slots: draft.slots.flatMap(splitOvernightSlot) };

  const overlaps: DraftOverlap[] = [];
  for (const { slotIndex, otherSlotIndex, otherSchedule, deviceIds } of findOverlaps(
    candidate,
    otherSchedules,
    groups,
  )) {
    const otherOwnerSlots =
      otherSchedules.find(({ id }) => id === otherSchedule?.id)?.ownerSlots ?? ownerSlots;
    const slot = ownerSlots[slotIndex];
    const otherSlot = otherOwnerSlots[otherSlotIndex];
    const isDuplicate = overlaps.some(
      (overlap) => overlap.slot === slot && overlap.otherSlot === otherSlot,
    );
    if (slot && otherSlot && !isDuplicate)
      overlaps.push({ slot, otherSlot, otherSchedule, deviceIds });
  }
  return overlaps;
}
