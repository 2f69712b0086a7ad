export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 1440;
export const SECONDS_PER_HOUR = 3600;

/** Epoch milliseconds; `start` is included and `end` is not. */
export interface Interval {
  start: number;
  end: number;
}
