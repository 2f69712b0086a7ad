import { MAX_BATCH_LENGTH, type BatchResult } from '@watthall/core/protocol/messages';

import type { ServerContext } from '../../../lib/context';
import type { ControllerCaller } from '../../../lib/controllerKeys';
import { acquireTransactionLock, runInTransaction } from '../../../lib/database';
import { assertWithinLimit } from '../../../lib/limits';
import { insertAlerts } from '../../alerts/queries';
import { acquireConfigurationReadLock } from '../../controllers/configuration';
import { storeControllerEvents } from './controllerEvents';
import { storeRuleEvents } from './ruleEvents';
import { storeUnitEvents } from './unitEvents';
import { validateEvents } from './validation';

export async function storeEvents(
  { pool, clock }: ServerContext,
  { controllerId, orgId }: ControllerCaller,
  entries: unknown[],
): Promise<BatchResult> {
  assertWithinLimit('events', entries.length, MAX_BATCH_LENGTH);
  const { events, rejections } = validateEvents(entries, clock.now());
  const unitEvents = events.filter((event) => 'channel' in event);
  const ruleEvents = events.filter((event) => 'ruleId' in event);

  await runInTransaction(pool, async (client) => {
    // Statuses are read, changed and written back, so no other transaction may write them meanwhile.
    await acquireConfigurationReadLock(client, orgId);
    await acquireTransactionLock(client, `events:${controllerId}`);
    const unitResult = await storeUnitEvents(client, controllerId, unitEvents);
    const ruleResult = await storeRuleEvents(client, controllerId, ruleEvents);
    await storeControllerEvents(client, controllerId, events);
    await insertAlerts(client, orgId, [...unitResult.alerts, ...ruleResult.alerts]);
    rejections.push(...unitResult.rejections, ...ruleResult.rejections);
  });
  return {
    accepted: entries.length - rejections.length,
    rejected: rejections.sort((left, right) => left.index - right.index),
  };
}
