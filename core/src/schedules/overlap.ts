import type { Group } from '../groups/schemas';
import { expandTargets } from '../groups/targets';
import type { Schedule, Slot } from './schemas';

/** A schedule that is being edited; it has no `id` until it is saved. */
type Candidate = Pick<Schedule, 'targetIds' | 'slots'> & { id?: string };
export type SavedSchedule = Pick<Schedule, 'id' | 'name' | 'targetIds' | 'slots' | 'enabled'>;

interface SlotPair {
  /** The index in the candidate's `slots`. */
  slotIndex: number;
  otherSlotIndex: number;
  otherSlot: Slot;
}

export interface Overlap extends SlotPair {
  /** Null when `otherSlot` is an earlier entry of the candidate's own `slots`. */
  otherSchedule: Pick<Schedule, 'id' | 'name'> | null;
  /** The devices that both slots target. */
  deviceIds: string[];
}

function areSlotsOverlapping(first: Slot, second: Slot): boolean {
  return first.weekday === second.weekday && first.start < second.end && second.start < first.end;
}

function findOverlappingPairs(slots: Slot[], otherSlots: Slot[]): SlotPair[] {
  return slots.flatMap((slot, slotIndex) =>
    otherSlots.flatMap((otherSlot, otherSlotIndex) =>
      areSlotsOverlapping(slot, otherSlot) ? [{ slotIndex, otherSlotIndex, otherSlot }] : [],
    ),
  );
}

/**
 * Returns each overlap that `candidate` would have if enabled, within itself and with `schedules`.
 * Disabled schedules and the candidate's own saved version are skipped.
 */
export function findOverlaps(
  candidate: Candidate,
  schedules: SavedSchedule[],
  groups: Pick<Group, 'id' | 'deviceIds'>[],
): Overlap[] {
  const candidateDeviceIds = expandTargets(candidate.targetIds, groups);
  const internalOverlaps = findOverlappingPairs(candidate.slots, candidate.slots)
    .filter((pair) => pair.otherSlotIndex < pair.slotIndex)
    .map((pair) => ({ ...pair, otherSchedule: null, deviceIds: candidateDeviceIds }));

  const externalOverlaps = schedules
    .filter((schedule) => schedule.enabled && schedule.id !== candidate.id)
    .flatMap(({ id, name, targetIds, slots }) => {
      const otherDeviceIds = new Set(expandTargets(targetIds, groups));
      const deviceIds = candidateDeviceIds.filter((deviceId) => otherDeviceIds.has(deviceId));
      if (deviceIds.length === 0) return [];
      return findOverlappingPairs(candidate.slots, slots).map((pair) => ({
        ...pair,
        otherSchedule: { id, name },
        deviceIds,
      }));
    });

  return [...internalOverlaps, ...externalOverlaps];
}
