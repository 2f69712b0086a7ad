import type { Action, Output } from '../devices/control';

// Inside the engine an output is one number: 0 is off, and a device without levels is 0 or 100.

export const OFF_LEVEL = 0;
export const FULL_LEVEL = 100;

/** Dimmers and drives round a level to their own steps. */
const LEVEL_TOLERANCE = 2;

/** What an action asks for: a level, or the device's last level above 0. */
export type Setting = number | 'lastLevel';

interface Capabilities {
  hasLevels: boolean;
}

export function getSetting({ action, level }: { action: Action; level?: number | null }): Setting {
  if (action === 'off') return OFF_LEVEL;
  return action === 'setLevel' && typeof level === 'number' ? level : 'lastLevel';
}

export function resolveSetting(device: Capabilities, setting: Setting, lastLevel: number): number {
  if (setting === OFF_LEVEL) return OFF_LEVEL;
  if (!device.hasLevels) return FULL_LEVEL;
  return setting === 'lastLevel' ? lastLevel : setting;
}

export function convertToOutput(device: Capabilities, level: number): Output {
  return { state: level === OFF_LEVEL ? 'off' : 'on', level: device.hasLevels ? level : null };
}

export function isOn(level: number | null): boolean {
  return level !== null && level > OFF_LEVEL;
}

export function matchesLevel(reportedLevel: number | null, expectedLevel: number): boolean {
  if (reportedLevel === null || isOn(reportedLevel) !== isOn(expectedLevel)) return false;
  return Math.abs(reportedLevel - expectedLevel) <= LEVEL_TOLERANCE;
}

/** `fallbackLevel` applies when `output` is on and has no level. */
export function convertToLevel(
  device: Capabilities,
  output: Output,
  fallbackLevel: number,
): number {
  if (output.state === 'off') return OFF_LEVEL;
  return device.hasLevels ? (output.level ?? fallbackLevel) : FULL_LEVEL;
}
