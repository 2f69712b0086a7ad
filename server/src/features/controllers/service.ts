import type {
  Controller,
  ControllerDetail,
  ControllerInput,
  ControllerWithKey,
} from '@watthall/core/controllers/schemas';
import type pg from 'pg';

import type { LocationScope } from '../../lib/authentication';
import type { ServerContext } from '../../lib/context';
import { isConstraintViolation } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { generateSecret, hashSecret } from '../../lib/secrets';
import { formatTimestamp } from '../../lib/timestamps';
import { listRejections } from '../telemetry/rejections';
import { formatUnit } from '../units/format';
import { clearControlStatuses, listControllerUnits } from '../units/queries';
import { listControllerStatuses } from '../units/statusQueries';
import { changeConfiguration, publishConfiguration, type ChangeScope } from './configuration';
import { deleteOperations, findLatestOperation } from './operations';
import {
  getController,
  getControllerReports,
  insertController,
  listServedLocations,
  retireController,
  updateController,
  updateCredentials,
} from './queries';

function convertSerialConflict(error: unknown, serial: string | undefined): unknown {
  if (!isConstraintViolation(error, 'one_controller_per_serial')) return error;
  const message = `serial "${serial}" belongs to another controller of this organization`;
  return new ApiError(409, 'serialInUse', message, {
    fields: { serial: message },
    details: { serial },
  });
}

/** Generates a key. `storeKeyHash` writes its hash and `serial`, and returns the controller's id. */
async function issueKey(
  pool: pg.Pool,
  scope: ChangeScope,
  serial: string,
  storeKeyHash: (client: pg.PoolClient, keyHash: Buffer) => Promise<string>,
): Promise<ControllerWithKey> {
  const key = generateSecret();
  try {
    return await changeConfiguration(pool, scope, async (client) => {
      const controllerId = await storeKeyHash(client, hashSecret(key));
      return { ...(await getController(client, controllerId)), key };
    });
  } catch (error) {
    throw convertSerialConflict(error, serial);
  }
}

export function addController(
  pool: pg.Pool,
  scope: ChangeScope,
  { serial, name = serial }: ControllerInput,
): Promise<ControllerWithKey> {
  return issueKey(pool, scope, serial, (client, keyHash) =>
    insertController(client, scope.location.id, { name, serial, keyHash }),
  );
}

export async function changeController(
  pool: pg.Pool,
  controllerId: string,
  changes: Partial<ControllerInput>,
): Promise<Controller> {
  await updateController(pool, controllerId, changes).catch((error: unknown) => {
    throw convertSerialConflict(error, changes.serial);
  });
  return getController(pool, controllerId);
}

export function replaceController(
  pool: pg.Pool,
  scope: ChangeScope,
  controllerId: string,
  serial: string,
): Promise<ControllerWithKey> {
  return issueKey(pool, scope, serial, async (client, keyHash) => {
    await deleteOperations(client, controllerId);
    await clearControlStatuses(client, controllerId);
    // The new version ends an inbox call that is still waiting with the old key.
    await publishConfiguration(client, [controllerId]);
    await updateCredentials(client, controllerId, { serial, keyHash });
    return controllerId;
  });
}

export function removeController(
  pool: pg.Pool,
  scope: ChangeScope,
  controllerId: string,
): Promise<void> {
  return changeConfiguration(pool, scope, async (client) => {
    const unitCount = (await listControllerUnits(client, controllerId)).length;
    if (unitCount > 0) {
      const message = `The controller has ${unitCount} units; delete them first, or replace the controller`;
      throw new ApiError(409, 'controllerInUse', message, { details: { unitCount } });
    }
    await retireController(client, controllerId);
  });
}

export async function getControllerDetail(
  { pool, clock }: ServerContext,
  controllerId: string,
  { timeZone }: LocationScope,
): Promise<ControllerDetail> {
  const controller = await getController(pool, controllerId);
  const { health, healthReportedAt, configError } = await getControllerReports(pool, controllerId);
  const reportedAt = formatTimestamp(healthReportedAt, timeZone);
  const statuses = await listControllerStatuses(pool, controllerId);
  return {
    ...controller,
    locations: await listServedLocations(pool, controllerId),
    units: statuses.map((status) => ({
      ...formatUnit(status, clock.now()),
      kind: status.kind,
      type: status.type,
    })),
    health: health && reportedAt ? { ...health, reportedAt } : null,
    configError: controller.syncStatus === 'error' ? configError : null,
    operation: await findLatestOperation(pool, controllerId, timeZone),
    rejections: await listRejections(pool, controllerId, timeZone),
  };
}
