import { isClosedDay } from '../../locations/weekHours';
import type { ConfigLocation, ConfigSchedule } from '../../protocol/config';
import { addDaysToDate, getWeekday, listDates, WEEKDAYS } from '../../time/calendar';
import type { Interval } from '../../time/durations';
import { getLocalDate, resolveWallTime } from '../../time/zone';
import type { CompiledDevice } from '../compileConfig';
import { OFF_LEVEL, type Setting } from '../levels';

/** A slot on one date. */
export interface Occurrence extends Interval {
  schedule: ConfigSchedule;
  setting: Setting;
  /** True when a closed day keeps it from starting. */
  isSkipped: boolean;
}

export interface Edge {
  at: number;
  schedule: ConfigSchedule;
  setting: Setting;
}

/**
 * Whether a slot runs on a closed day depends on the slots before it, back to the last open day.
 * A sequence of touching slots that is longer than a week has no start, so a week is enough.
 */
function findFirstRelevantDate(location: ConfigLocation, instant: number): string {
  let date = addDaysToDate(getLocalDate(instant, location.timeZone), -1);
  for (let dayCount = 0; dayCount <= WEEKDAYS.length; dayCount++) {
    if (!isClosedDay(location.closedDays, date)) break;
    date = addDaysToDate(date, -1);
  }
  return date;
}

/** The device's slots in ascending order: all that touch `range`, and some around it. */
export function listOccurrences(device: CompiledDevice, range: Interval): Occurrence[] {
  const { timeZone, closedDays } = device.location;
  const firstDate = findFirstRelevantDate(device.location, range.start);
  const occurrences: Occurrence[] = [];
  for (const date of listDates(firstDate, getLocalDate(range.end, timeZone))) {
    const weekday = getWeekday(date);
    const isClosed = date !== firstDate && isClosedDay(closedDays, date);
    for (const slot of device.slots) {
      if (slot.weekday !== weekday) continue;
      const { schedule, setting } = slot;
      const start = resolveWallTime(date, slot.startMinute, timeZone);
      const end = resolveWallTime(date, slot.endMinute, timeZone);
      const previous = occurrences.at(-1);
      const continuesPrevious =
        previous?.end === start && previous.setting === setting && !previous.isSkipped;
      const canStart = !isClosed || schedule.runsOnClosedDays || setting === OFF_LEVEL;
      occurrences.push({
        start,
        end,
        schedule,
        setting,
        isSkipped: !canStart && !continuesPrevious,
      });
    }
  }
  return occurrences;
}

/** Touching slots with the same action act as one, whether both run or both are skipped. */
function areJoined(first: Occurrence | undefined, second: Occurrence | undefined): boolean {
  if (!first || !second) return false;
  return (
    first.end === second.start &&
    first.setting === second.setting &&
    first.isSkipped === second.isSkipped
  );
}

/** The edges of `occurrences`, in ascending order. A skipped slot keeps its edge to off. */
export function listEdges(occurrences: Occurrence[]): Edge[] {
  const edges: Edge[] = [];
  occurrences.forEach((occurrence, index) => {
    const { start, end, schedule, setting, isSkipped } = occurrence;
    if (!isSkipped && !areJoined(occurrences[index - 1], occurrence)) {
      edges.push({ at: start, schedule, setting });
    }
    const next = occurrences[index + 1];
    const nextStartsAtEnd = next?.start === end && !next.isSkipped;
    if (setting !== OFF_LEVEL && !nextStartsAtEnd && !areJoined(occurrence, next)) {
      edges.push({ at: end, schedule, setting: OFF_LEVEL });
    }
  });
  return edges;
}
