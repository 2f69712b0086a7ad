import { formatLocalIso } from '@watthall/core/time/zone';

type Instant = Date | number | string;

/** Formats `instant` as ISO 8601 with the offset of `timeZone`; null stays null. */
export function formatTimestamp(instant: Instant, timeZone: string): string;
export function formatTimestamp(instant: Instant | null, timeZone: string): string | null;
export function formatTimestamp(instant: Instant | null, timeZone: string): string | null {
  return instant === null ? null : formatLocalIso(new Date(instant).getTime(), timeZone);
}
