import { MAX_BATCH_LENGTH, type BatchResult } from '@watthall/core/protocol/messages';

import type { ControllerCaller } from '../../../lib/authentication';
import type { ServerContext } from '../../../lib/context';
import { acquireTransactionLock, runInTransaction } from '../../../lib/database';
import { ApiError } from '../../../lib/errors';
import { acquireConfigurationReadLock } from '../../controllers/configuration';
import { storeControllerEvents } from './controllerEvents';
import { storeRuleEvents } from './ruleEvents';
import { storeUnitEvents } from './unitEvents';
import { validateEvents } from './validation';

export async function storeEvents(
  { pool, clock }: ServerContext,
  caller: ControllerCaller,
  entries: unknown[],
): Promise<BatchResult> {
  if (entries.length > MAX_BATCH_LENGTH) {
    const details = { count: entries.length, limit: MAX_BATCH_LENGTH };
    const message = `The batch holds ${details.count} events; the limit is ${details.limit}`;
    throw new ApiError(413, 'tooLarge', message, { details });
  }
  const { events, rejections } = validateEvents(entries, clock.now());
  const unitEvents = events.filter((event) => 'channel' in event);
  const ruleEvents = events.filter((event) => 'ruleId' in event);

  await runInTransaction(pool, async (client) => {
    // Statuses are read, changed and written back, so no other transaction may write them meanwhile.
    await acquireConfigurationReadLock(client, caller.orgId);
    await acquireTransactionLock(client, `events:${caller.controllerId}`);
    rejections.push(...(await storeUnitEvents(client, caller, unitEvents)));
    rejections.push(...(await storeRuleEvents(client, caller, ruleEvents)));
    await storeControllerEvents(client, caller.controllerId, events);
  });
  return {
    accepted: entries.length - rejections.length,
    rejected: rejections.sort((left, right) => left.index - right.index),
  };
}
