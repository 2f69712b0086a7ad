import type { Output } from '@watthall/core/devices/control';

/** Selects the translation of an output: `level` for a device with levels that is on. */
export function getOutputKey({ state, level }: Output): 'on' | 'off' | 'level' {
  return state === 'on' && level !== null ? 'level' : state;
}
