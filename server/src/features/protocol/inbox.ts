import type { ControllerOperation } from '@watthall/core/controllers/schemas';
import type { api } from '@watthall/core/endpoints';
import type { Inbox, InboxCommand } from '@watthall/core/protocol/messages';
import { SECOND_MS } from '@watthall/core/time/durations';
import type pg from 'pg';

import type { ServerContext } from '../../lib/context';
import { prepareStatement, queryRows } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import type { RouteRequest } from '../../lib/routes';
import { EXPIRES_IN_MS_SQL } from '../commands/queries';
import { INBOX_KEY_PREFIX } from '../controllers/configuration';
import { OPERATION_COMPLETION_TIMEOUT } from '../controllers/operations';
import { loadControllerConfig } from './config';

type InboxRequest = RouteRequest<typeof api.protocol.getInbox>;

/** Keeps a controller that does not apply a configuration from polling in a tight loop. */
const CONFIG_REPEAT_DELAY_MS = SECOND_MS;

/** By controller id, the version that this process has sent and that is not yet reported as running. */
const offeredVersions = new Map<string, number>();

interface Delivery {
  commands: InboxCommand[];
  operation: Pick<ControllerOperation, 'id' | 'kind'> | null;
  /** The current version; null if the controller runs it or has rejected it. */
  pendingVersion: number | null;
}

// Stores what the controller reports about itself, and marks what it receives as delivered.
// A reported version above config_version predates a database restore, so it counts as none.
const CLAIM_DELIVERY = prepareStatement(`
  with controller as (
    select id, config_version, rejected_config_version,
      case when $3::integer <= config_version then $3 else 0 end as reported_version
    from controllers where id = $1 and key_config_version <= $2 and retired_at is null
  ), reported as (
    update controllers set running_config_version = reported_version, firmware = coalesce($4, firmware)
    from controller
    where controllers.id = controller.id
      and (running_config_version, firmware) is distinct from (reported_version, coalesce($4, firmware))
  ), delivered_commands as (
    update commands set delivered_at = now()
    where controller_id = (select id from controller)
      and delivered_at is null and status = 'pending' and expires_at > now()
    returning sequence_number, json_strip_nulls(json_build_object(
      'commandId', id, 'channel', channel, 'action', action, 'level', level, 'hold', hold,
      'expiresInMs', floor(${EXPIRES_IN_MS_SQL}))) as command
  ), delivered_operation as (
    update controller_operations
    set delivered_at = now(), expires_at = now() + interval '${OPERATION_COMPLETION_TIMEOUT}'
    where delivered_at is null and id = (
      select id from controller_operations
      where controller_id = (select id from controller) and delivered_at is null and expires_at > now()
      order by expires_at limit 1)
    returning id, kind
  )
  select
    (select coalesce(json_agg(command order by sequence_number), '[]') from delivered_commands) as commands,
    (select to_json(delivered_operation) from delivered_operation) as operation,
    nullif(nullif(config_version, reported_version), rejected_config_version) as "pendingVersion"
  from controller`);

async function claimDelivery(pool: pg.Pool, { caller, query }: InboxRequest): Promise<Delivery> {
  const [delivery] = await queryRows<Delivery>(pool, CLAIM_DELIVERY, [
    caller.controllerId,
    caller.configVersion,
    query.configVersion ?? 0,
    query.firmware,
  ]);
  if (!delivery) throw new ApiError(401, 'unauthenticated', 'The controller key has been revoked');
  return delivery;
}

/**
 * Returns undefined if `query.wait` passes with nothing to deliver. A configuration ends the wait
 * at once the first time; after that only with a delay, and never without `query.configVersion`.
 */
async function waitForDelivery(
  { pool, notifications }: ServerContext,
  request: InboxRequest,
): Promise<Delivery | undefined> {
  const { caller, query, response } = request;
  const key = INBOX_KEY_PREFIX + caller.controllerId;

  function waitForClaim(timeoutMs: number, ignoredVersion?: number) {
    return notifications.waitFor({ key, timeoutMs, response }, async () => {
      const delivery = await claimDelivery(pool, request);
      const { commands, operation, pendingVersion } = delivery;
      const hasNewConfig = pendingVersion !== null && pendingVersion !== ignoredVersion;
      return commands.length > 0 || operation || hasNewConfig ? delivery : undefined;
    });
  }

  const waitMs = query.wait * SECOND_MS;
  const offeredVersion = offeredVersions.get(caller.controllerId);
  const isRepeat = query.configVersion !== undefined && offeredVersion !== undefined;
  if (!isRepeat || waitMs <= CONFIG_REPEAT_DELAY_MS) return waitForClaim(waitMs, offeredVersion);

  const delivery = await waitForClaim(CONFIG_REPEAT_DELAY_MS, offeredVersion);
  if (delivery || response.destroyed) return delivery;
  return waitForClaim(waitMs - CONFIG_REPEAT_DELAY_MS);
}

export async function waitForInbox(context: ServerContext, request: InboxRequest): Promise<Inbox> {
  const { controllerId, configVersion } = request.caller;
  const isUpToDate = request.query.configVersion === configVersion;
  if (isUpToDate) offeredVersions.delete(controllerId);

  const startedAt = performance.now();
  const delivery = await waitForDelivery(context, request);
  // Measured together with expiresInMs: the controller counts any later time as transit.
  const waitedMs = Math.floor(performance.now() - startedAt);

  const operation = delivery?.operation;
  // A rejected configuration is offered again only after an idle wait, which limits the retry rate.
  const includesConfig = delivery
    ? delivery.pendingVersion !== null || operation?.kind === 'sync'
    : !isUpToDate;
  const config = includesConfig
    ? await loadControllerConfig(context.pool, controllerId)
    : undefined;
  if (config) offeredVersions.set(controllerId, config.version);
  return {
    serverTime: new Date(context.clock.now()).toISOString(),
    waitedMs,
    commands: delivery?.commands ?? [],
    config,
    ...(operation && { [operation.kind]: true, operationId: operation.id }),
  };
}
