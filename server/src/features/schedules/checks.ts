import { findOverlaps } from '@watthall/core/schedules/overlap';
import type { ScheduleInput } from '@watthall/core/schedules/schemas';

import { ApiError } from '../../lib/errors';
import { assertValidTargets } from '../automation/checks';
import { listTargetDevices, type Automation } from '../automation/snapshot';

export function assertValidScheduleTargets(automation: Automation, schedule: ScheduleInput): void {
  assertValidTargets(automation, schedule.targetIds, schedule.slots, 'targetIds');
}

/** A disabled schedule may overlap others, but its own slots never overlap one another. */
export function assertNoOverlap(
  automation: Automation,
  schedule: ScheduleInput & { id?: string },
): void {
  const otherSchedules = schedule.enabled ? automation.schedules : [];
  const [overlap] = findOverlaps(schedule, otherSchedules, automation.groups);
  if (!overlap) return;

  const { slotIndex } = overlap;
  const { weekday, start, end } = overlap.otherSlot;
  const otherSchedule = overlap.otherSchedule ?? schedule;
  const [device] = listTargetDevices(automation, overlap.deviceIds);
  const problem = `overlaps the slot ${start}-${end} on weekday ${weekday} of schedule "${otherSchedule.name}" for device "${device?.name}"`;
  throw new ApiError(409, 'overlap', `Slot ${slotIndex} of "${schedule.name}" ${problem}`, {
    fields: { [`slots.${slotIndex}`]: problem },
    details: {
      scheduleName: schedule.name,
      slotIndex,
      otherScheduleId: otherSchedule.id ?? null,
      otherScheduleName: otherSchedule.name,
      weekday,
      start,
      end,
      deviceId: device?.id,
      deviceName: device?.name,
    },
  });
}
