import { isDeepStrictEqual } from 'node:util';

import type { Location } from '@watthall/core/locations/schemas';
import type pg from 'pg';

import { ApiError } from '../../lib/errors';
import { assertCurrentVersion } from '../../lib/versions';
import {
  changeConfiguration,
  publishConfiguration,
  type ChangeScope,
} from '../controllers/configuration';
import { listServingControllerIds, relocateControllers } from '../controllers/queries';
import { invalidateDayTotals, rebuildLocationHistory } from '../history/invalidation';
import { listLocationUnits, retireUnits } from '../units/queries';
import { getLocation, markLocationDeleted, updateLocation } from './queries';

/** `changes.version` is the version on which the changes are based. */
export function changeLocation(
  pool: pg.Pool,
  scope: ChangeScope,
  changes: Partial<Location>,
): Promise<Location> {
  return changeConfiguration(pool, scope, async (client) => {
    const previous = await getLocation(client, scope.location.id);
    assertCurrentVersion(previous, changes.version);
    const location = await updateLocation(client, { ...previous, ...changes });
    const hasChanged = (...fields: (keyof Location)[]) =>
      fields.some((field) => !isDeepStrictEqual(previous[field], location[field]));

    if (hasChanged('timeZone')) await rebuildLocationHistory(client, location.id);
    if (hasChanged('hours', 'closedDays', 'outdoorCo2Ppm')) {
      await invalidateDayTotals(client, location.id);
    }
    if (hasChanged('lat', 'lng', 'timeZone', 'hours', 'closedDays')) {
      await publishConfiguration(client, await listServingControllerIds(client, location.id));
    }
    return location;
  });
}

export function removeLocation(
  pool: pg.Pool,
  scope: ChangeScope,
  confirmName: string,
): Promise<void> {
  return changeConfiguration(pool, scope, async (client) => {
    const location = await getLocation(client, scope.location.id);
    if (confirmName.normalize() !== location.name.normalize()) {
      const message = `confirmName "${confirmName}" differs from the location's name`;
      throw new ApiError(400, 'nameMismatch', message, { fields: { confirmName: message } });
    }
    const controllerIds = await listServingControllerIds(client, location.id);
    const unitIds = (await listLocationUnits(client, location.id)).map((unit) => unit.id);
    await retireUnits(client, unitIds);
    await relocateControllers(client, location.id);
    await markLocationDeleted(client, location.id);
    await publishConfiguration(client, controllerIds);
  });
}
