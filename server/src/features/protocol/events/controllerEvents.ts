import { controllerHealthSchema } from '@watthall/core/controllers/schemas';
import type pg from 'pg';

import type { ValidEvent } from './validation';

/** Stores those of `events` that describe the controller itself. `events` is sorted by `ts`. */
export async function storeControllerEvents(
  client: pg.PoolClient,
  controllerId: string,
  events: ValidEvent[],
): Promise<void> {
  const completions = events.filter((event) => event.kind === 'operationCompleted');
  if (completions.length > 0) {
    await client.query(
      `update controller_operations set completed_at = now()
       where controller_id = $1 and id = any($2) and delivered_at is not null and completed_at is null`,
      [controllerId, completions.map((event) => event.operationId)],
    );
  }

  const health = events.findLast((event) => event.kind === 'health');
  if (health) {
    await client.query(
      `update controllers set health = $2, health_reported_at = $3
       where id = $1 and (health_reported_at is null or health_reported_at <= $3)`,
      [controllerId, controllerHealthSchema.parse(health), health.occurredAt],
    );
  }

  const discovery = events.findLast((event) => event.kind === 'discovery');
  if (discovery) {
    await client.query(
      `update controllers set discovered_units = $2, discovery_reported_at = $3
       where id = $1 and (discovery_reported_at is null or discovery_reported_at <= $3)`,
      [controllerId, JSON.stringify(discovery.units), discovery.occurredAt],
    );
  }

  const rejection = events.findLast((event) => event.kind === 'configRejected');
  if (rejection) {
    await client.query(
      `update controllers set rejected_config_version = $2, config_error = $3
       where id = $1 and config_version = $2`,
      [controllerId, rejection.version, rejection.message],
    );
  }
}
