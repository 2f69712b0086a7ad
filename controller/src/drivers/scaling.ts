/** Multiplies without binary noise: 2305 times 0.1 is 230.5, not 230.50000000000003. */
export function scaleValue(value: number, factor: number): number {
  return Number((value * factor).toPrecision(12));
}

/** Converts a level above 0 to the hardware's range, in which `fullScale` is level 100. */
export function encodeLevel(level: number, fullScale: number): number {
  return Math.max(1, Math.round((level * fullScale) / 100));
}

/**
 * Converts the raw level of a device that is on. On hardware with fewer than 100 steps several
 * levels share a raw value, and `writtenLevel` selects the one that was requested.
 */
export function decodeLevel(raw: number, fullScale: number, writtenLevel: number | null): number {
  if (writtenLevel && encodeLevel(writtenLevel, fullScale) === raw) return writtenLevel;
  return Math.min(100, Math.max(1, Math.round((raw * 100) / fullScale)));
}
