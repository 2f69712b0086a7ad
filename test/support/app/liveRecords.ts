import { externalInputSchema, type ExternalInput } from '@watthall/core/inputs/schemas';

import { buildDevice, LOCAL_TIME } from './records';

/** `clockTime` is `HH:mm` on the day of `LOCAL_TIME`. */
export function buildTimestamp(clockTime: string) {
  return `${LOCAL_TIME.slice(0, 10)}T${clockTime}:00+01:00`;
}

export function buildInput(overrides: Partial<ExternalInput> = {}) {
  return externalInputSchema.parse(buildDevice({ name: 'Front door', state: 'off', ...overrides }));
}
