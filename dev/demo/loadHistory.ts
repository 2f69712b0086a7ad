import { api } from '@watthall/core/endpoints';
import { MAX_BATCH_LENGTH } from '@watthall/core/protocol/messages';
import { queryRows } from '@watthall/server/lib/database';
import type pg from 'pg';

import { ApiClient } from '../server/apiClient';
import { generateHistory } from './history';
import { DEMO_SITES } from './sites';

interface DemoController {
  id: string;
  serial: string;
  key: string;
  locationId: string;
  timeZone: string;
  latestReadingAt: Date | null;
}

async function loadControllerHistory(
  admin: ApiClient,
  controller: DemoController,
  historyStart: number,
): Promise<void> {
  const live = await admin.call(api.live.get, { params: { id: controller.locationId } });
  const isOwnUnit = (unit: { controllerId: string }) => unit.controllerId === controller.id;
  const units = {
    devices: live.devices.filter(isOwnUnit),
    sensors: live.sensors.filter(isOwnUnit),
    inputs: live.inputs.filter(isOwnUnit),
  };
  const range = { start: controller.latestReadingAt?.getTime() ?? historyStart, end: Date.now() };
  const messages = [...generateHistory({ ...controller, units, range })];

  const client = new ApiClient(admin.serverUrl, controller.key);
  for (let index = 0; index < messages.length; index += MAX_BATCH_LENGTH) {
    await client.call(api.protocol.sendTelemetry, {
      body: messages.slice(index, index + MAX_BATCH_LENGTH),
    });
  }
}

/** Sends the demo's missing readings, up to now, through the real telemetry route. */
export async function loadDemoHistory(
  pool: pg.Pool,
  admin: ApiClient,
  historyStart: number,
): Promise<void> {
  const { organization } = await admin.call(api.account.get);
  const controllers = await queryRows<DemoController>(
    pool,
    `select controllers.id, serial, key, location_id as "locationId", time_zone as "timeZone",
       (select max(ts) from units
        join series on unit_id = units.id join latest_readings on series_id = series.id
        where controller_id = controllers.id) as "latestReadingAt"
     from controllers join dev_controller_keys using (id) join locations on locations.id = location_id
     where controllers.org_id = $1 and serial = any($2) and retired_at is null`,
    [organization?.id, DEMO_SITES.map((site) => site.hardware?.controller.serial)],
  );
  await Promise.all(
    controllers.map((controller) => loadControllerHistory(admin, controller, historyStart)),
  );
}
