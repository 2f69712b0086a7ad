import type { DeviceType } from '../devices/types';
import { joinOvernightSlots, splitOvernightSlot } from './overnight';
import type { ScheduleInput } from './schemas';

const DEFAULT_SWEEP_MIN = 120;

/** The editor's values. An overnight slot is one entry of `slots`. */
export interface ScheduleDraft extends ScheduleInput {
  /** Null until the user chooses, so that the preselection follows the targets. */
  hasSweep: boolean | null;
}

export const EMPTY_SCHEDULE_DRAFT: ScheduleDraft = {
  name: '',
  targetIds: [],
  slots: [],
  enabled: true,
  hasSweep: null,
  sweepMin: DEFAULT_SWEEP_MIN,
  runsOnClosedDays: false,
};

export function createScheduleDraft(schedule: ScheduleInput): ScheduleDraft {
  return {
    name: schedule.name,
    targetIds: schedule.targetIds,
    slots: joinOvernightSlots(schedule.slots),
    enabled: schedule.enabled,
    hasSweep: schedule.sweepMin !== null,
    sweepMin: schedule.sweepMin ?? DEFAULT_SWEEP_MIN,
    runsOnClosedDays: schedule.runsOnClosedDays,
  };
}

/** The sweep is preselected when every target is a light. */
function isSweepEnabled({ hasSweep }: ScheduleDraft, targetTypes: DeviceType[]): boolean {
  if (hasSweep !== null) return hasSweep;
  return (
    targetTypes.length > 0 &&
    targetTypes.every((type) => type === 'light' || type === 'dimmableLight')
  );
}

/** Returns the unvalidated input of `scheduleInputSchema`. */
export function createScheduleInput(
  draft: ScheduleDraft,
  targetTypes: DeviceType[],
): ScheduleInput {
  return {
    name: draft.name,
    targetIds: draft.targetIds,
    slots: draft.slots.flatMap(splitOvernightSlot),
    enabled: draft.enabled,
    // NaN makes a blank `sweepMin` fail validation, where null would disable the sweep.
    sweepMin: isSweepEnabled(draft, targetTypes) ? (draft.sweepMin ?? NaN) : null,
    runsOnClosedDays: draft.runsOnClosedDays,
  };
}
