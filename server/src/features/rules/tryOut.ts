import { TRY_OUT_DURATION_MS, tryOutRule } from '@watthall/core/engine/tryOut';
import type { RuleInput, TryOut } from '@watthall/core/rules/schemas';
import { getSourceMetric } from '@watthall/core/rules/source';

import type { ServerContext } from '../../lib/context';
import { loadAutomation } from '../automation/snapshot';
import { listRawReadings } from '../history/rawReadings';
import { getLocation } from '../locations/queries';
import { resolveSource } from './checks';

export async function runTryOut(
  { pool, clock }: ServerContext,
  locationId: string,
  rule: Pick<RuleInput, 'event' | 'action' | 'activeHours'>,
): Promise<TryOut> {
  const { event } = rule;
  const now = clock.now();
  const range = { start: now - TRY_OUT_DURATION_MS, end: now };
  const location = await getLocation(pool, locationId);
  if (event.kind === 'timer') return tryOutRule({ rule, location, readings: [], range });

  const source = resolveSource(await loadAutomation(pool, locationId), event);
  const readings = await listRawReadings(pool, source.id, getSourceMetric(event), range);
  return tryOutRule({ rule, location, readings, range });
}
