import type { Reading } from '../readings/reading';
import type { Interval } from '../time/durations';
import {
  cleanRegister,
  isSkipped,
  LOOKAHEAD_COUNT,
  LOOKAHEAD_MS,
  type RegisterEvent,
} from './cleanRegister';

/** The part of a register around a range in which readings have arrived. */
export interface RegisterSection {
  dirtyRange: Interval;
  /** Starts no later than the first reading whose lookahead reaches `dirtyRange`. */
  readings: Reading[];
  /** The raw reading before `readings`. */
  precedingReading?: Reading;
  /** The last stored event before `readings`. */
  precedingEvent?: RegisterEvent;
  /** The stored events of `readings`. */
  storedEvents: RegisterEvent[];
  /** True when the series has no reading after `readings`. */
  reachesSeriesEnd: boolean;
  nextNonZeroValue?: number;
  maxKw: number;
}

export interface RecleanResult {
  /** Events that are new or differ from the stored ones. */
  changedEvents: RegisterEvent[];
  obsoleteEvents: RegisterEvent[];
  /** Where energy may have changed. */
  affectedRange?: Interval;
  /** What still has to be cleaned. */
  remainingRange?: Interval;
}

function isSameEvent(left: RegisterEvent | undefined, right: RegisterEvent | undefined): boolean {
  return (
    left?.kind === right?.kind &&
    left?.value === right?.value &&
    left?.previous.ts === right?.previous.ts &&
    left?.previous.value === right?.previous.value
  );
}

/**
 * A fall to 0 depends on the next non-zero reading, however far away that is. Returns the
 * preceding event if the section starts within a run of zeros whose stored result no longer holds.
 */
function findOutdatedFallToZero(section: RegisterSection): RegisterEvent | undefined {
  const { precedingReading, precedingEvent: event, readings } = section;
  if (precedingReading?.value !== 0 || event?.value !== 0 || event.kind === 'dip') return undefined;
  const nextValue =
    readings.find(({ value }) => value !== 0)?.value ?? section.nextNonZeroValue ?? Infinity;
  const expectedKind = nextValue < event.previous.value ? 'reset' : 'zero';
  return event.kind === expectedKind ? undefined : event;
}

function findLastKept({ precedingReading, precedingEvent }: RegisterSection): Reading | undefined {
  const wasSkipped = precedingEvent?.ts === precedingReading?.ts && isSkipped(precedingEvent);
  return wasSkipped ? precedingEvent?.previous : precedingReading;
}

/** The readings whose whole lookahead lies within the section. */
function listDecidableReadings({ readings, reachesSeriesEnd }: RegisterSection): Reading[] {
  if (reachesSeriesEnd) return readings;
  const lastTs = readings.at(-1)!.ts;
  return readings.slice(0, -LOOKAHEAD_COUNT).filter(({ ts }) => ts + LOOKAHEAD_MS <= lastTs);
}

function indexByTimestamp(events: RegisterEvent[]): Map<number, RegisterEvent> {
  return new Map(events.map((event) => [event.ts, event]));
}

/** Cleans a section again, going past the dirty range until the result matches what is stored. */
export function recleanRegister(section: RegisterSection): RecleanResult {
  const { dirtyRange, readings } = section;
  const result: RecleanResult = { changedEvents: [], obsoleteEvents: [] };

  const outdatedFall = findOutdatedFallToZero(section);
  if (outdatedFall) {
    return { ...result, remainingRange: { start: outdatedFall.previous.ts, end: dirtyRange.end } };
  }

  let lastKept = findLastKept(section);
  const events = indexByTimestamp(cleanRegister(readings, { ...section, lastKept }));
  const storedEvents = indexByTimestamp(section.storedEvents);
  const decidableReadings = listDecidableReadings(section);

  for (const reading of decidableReadings) {
    const event = events.get(reading.ts);
    const storedEvent = storedEvents.get(reading.ts);
    const hasChanged = !isSameEvent(event, storedEvent);
    if (hasChanged && event) result.changedEvents.push(event);
    if (storedEvent && !event) result.obsoleteEvents.push(storedEvent);

    const isKept = !isSkipped(event);
    const wasKept = !isSkipped(storedEvent);
    if (hasChanged || (isKept && (result.affectedRange || reading.ts >= dirtyRange.start))) {
      const start = result.affectedRange?.start ?? (lastKept ?? reading).ts;
      result.affectedRange = { start, end: reading.ts + 1 };
    }
    // Everything after a reading that both results keep is the same in both.
    if (isKept && wasKept && reading.ts >= dirtyRange.end) return result;
    if (isKept) lastKept = reading;
  }

  const nextTs = readings[decidableReadings.length]?.ts;
  if (nextTs === undefined) return result;
  return { ...result, remainingRange: { start: nextTs, end: Math.max(nextTs, dirtyRange.end) } };
}
