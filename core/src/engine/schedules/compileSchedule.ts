import type { ConfigSchedule } from '../../protocol/config';
import { isOvernightSlot, joinOvernightSlots } from '../../schedules/overnight';
import { parseClockTime } from '../../time/calendar';
import { MINUTES_PER_DAY } from '../../time/durations';
import { getSetting, type Setting } from '../levels';

/** A weekly slot. The halves of an overnight slot are one, with `endMinute` above 1440. */
export interface CompiledSlot {
  schedule: ConfigSchedule;
  weekday: number;
  startMinute: number;
  endMinute: number;
  setting: Setting;
}

export function compileSlots(schedule: ConfigSchedule): CompiledSlot[] {
  return joinOvernightSlots(schedule.slots).map((slot) => ({
    schedule,
    weekday: slot.weekday,
    startMinute: parseClockTime(slot.start),
    endMinute: parseClockTime(slot.end) + (isOvernightSlot(slot) ? MINUTES_PER_DAY : 0),
    setting: getSetting(slot),
  }));
}
