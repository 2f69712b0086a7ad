import { stringify } from 'safe-stable-stringify';

import type { UnitRow } from './queries';

/**
 * Equal for units of one controller that stand for the same hardware. A metering plug is two units
 * with one connection, and a relay may be registered as a light.
 */
export function getHardwareKey({
  kind,
  type,
  connection,
}: Pick<UnitRow, 'kind' | 'type' | 'connection'>): string {
  return stringify([kind, type === 'meter', connection]);
}
