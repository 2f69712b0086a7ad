import { formatLocalIso } from '../time/zone';

export interface Clock {
  now: number;
  /** Schedules and timers are suspended while this is false. */
  isTrusted: boolean;
}

export function isDue(dueAt: number | null | undefined, now: number): boolean {
  return typeof dueAt === 'number' && dueAt <= now;
}

export function findEarliest(instants: (number | null | undefined)[]): number | null {
  let earliest: number | null = null;
  for (const instant of instants) {
    if (typeof instant === 'number') earliest = Math.min(instant, earliest ?? instant);
  }
  return earliest;
}

export function formatUntil(until: number | null, timeZone: string): string | null {
  return until === null ? null : formatLocalIso(until, timeZone);
}
