import type { ControllerConfig } from '@watthall/core/protocol/config';
import type pg from 'pg';

import { queryRow, runInTransaction } from '../../lib/database';
import { loadAutomation, selectControllerAutomation } from '../automation/snapshot';
import { listServedLocations } from '../controllers/queries';
import { getLocation } from '../locations/queries';
import { listControllerUnits } from '../units/queries';

/** Reads from one snapshot, so that the content always matches `version`. */
export function loadControllerConfig(
  pool: pg.Pool,
  controllerId: string,
): Promise<ControllerConfig> {
  return runInTransaction(pool, async (client) => {
    await client.query('set transaction isolation level repeatable read, read only');
    const { version } = await queryRow<{ version: number }>(
      client,
      'select config_version as version from controllers where id = $1',
      [controllerId],
    );
    const config: ControllerConfig = {
      version,
      locations: [],
      units: [],
      schedules: [],
      rules: [],
    };

    for (const unit of await listControllerUnits(client, controllerId)) {
      const { id, locationId, name, channel, connection, kind, type } = unit;
      config.units.push({ id, locationId, name, channel, connection, kind, type });
    }
    for (const { id } of await listServedLocations(client, controllerId)) {
      const { lat, lng, timeZone, hours, closedDays } = await getLocation(client, id);
      const automation = await loadAutomation(client, id);
      const { schedules, rules } = selectControllerAutomation(automation, controllerId);
      config.locations.push({ id, lat, lng, timeZone, hours, closedDays });
      config.schedules.push(...schedules);
      config.rules.push(...rules);
    }
    return config;
  });
}
