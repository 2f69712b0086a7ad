import type { ControllerOperation } from '@watthall/core/controllers/schemas';
import type pg from 'pg';

import {
  acquireTransactionLock,
  queryRow,
  queryRows,
  runInTransaction,
  type Database,
} from '../../lib/database';
import { sendNotification } from '../../lib/notifications';
import { formatTimestamp } from '../../lib/timestamps';
import { INBOX_KEY_PREFIX } from './configuration';

const DELIVERY_TIMEOUT = '30 seconds';
/** Counted from delivery. */
export const OPERATION_COMPLETION_TIMEOUT = '90 seconds';

const OPERATION_COLUMNS = `id, kind, requested_at as "requestedAt", completed_at as "completedAt",
  case when completed_at is not null then 'completed' when expires_at <= now() then 'timedOut'
    else 'pending' end as status`;

interface OperationRow extends Pick<ControllerOperation, 'id' | 'kind' | 'status'> {
  requestedAt: Date;
  completedAt: Date | null;
}

function formatOperation(row: OperationRow, timeZone: string): ControllerOperation {
  return {
    ...row,
    requestedAt: formatTimestamp(row.requestedAt, timeZone),
    completedAt: formatTimestamp(row.completedAt, timeZone),
  };
}

export async function findLatestOperation(
  database: Database,
  controllerId: string,
  timeZone: string,
): Promise<ControllerOperation | null> {
  const [row] = await queryRows<OperationRow>(
    database,
    `select ${OPERATION_COLUMNS} from controller_operations
     where controller_id = $1 order by requested_at desc limit 1`,
    [controllerId],
  );
  return row ? formatOperation(row, timeZone) : null;
}

/** Replaces an undelivered operation of the same kind, so that a double tap restarts once. */
export function requestOperation(
  pool: pg.Pool,
  controllerId: string,
  kind: ControllerOperation['kind'],
  timeZone: string,
): Promise<ControllerOperation> {
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, `operations:${controllerId}`);
    const row = await queryRow<OperationRow>(
      client,
      `with superseded as (
         delete from controller_operations
         where controller_id = $1 and kind = $2 and delivered_at is null)
       insert into controller_operations (controller_id, kind, expires_at)
       values ($1, $2, now() + $3::interval) returning ${OPERATION_COLUMNS}`,
      [controllerId, kind, DELIVERY_TIMEOUT],
    );
    await sendNotification(client, INBOX_KEY_PREFIX + controllerId);
    return formatOperation(row, timeZone);
  });
}

export async function deleteOperations(database: Database, controllerId: string): Promise<void> {
  await database.query('delete from controller_operations where controller_id = $1', [
    controllerId,
  ]);
}
