import type { Hold } from '@watthall/core/commands/schemas';
import type { ControlStatus } from '@watthall/core/devices/control';
import { MINUTE_MS } from '@watthall/core/time/durations';

export const SHORT_HOLD_MINUTES = 30;
export const LONG_HOLD_MINUTES = 120;

/** The shortest hold option that covers the remaining hold at `now`; null without a hold. */
export function getHoldOption(control: ControlStatus | null, now: number): Hold | null {
  if (control?.cause.kind !== 'hold') return null;
  if (control.until === null) return 'untilReleased';
  const remainingMinutes = Math.round((Date.parse(control.until) - now) / MINUTE_MS);
  return remainingMinutes <= SHORT_HOLD_MINUTES ? SHORT_HOLD_MINUTES : LONG_HOLD_MINUTES;
}
