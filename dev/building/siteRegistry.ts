import type { ControllerWithKey } from '@watthall/core/controllers/schemas';
import { api } from '@watthall/core/endpoints';
import { queryRows } from '@watthall/server/lib/database';
import express, { type Router } from 'express';
import type pg from 'pg';

import { startSimulatedSite, type SimulatedSite } from './simulatedSite';

/** Long enough for a person to see that a command is pending. */
const DEVICE_DELAY_MS = 800;

type Credentials = Pick<ControllerWithKey, 'id' | 'serial' | 'key'>;

/** Runs a simulated site for each controller in the development database. */
export class SiteRegistry {
  private readonly sitesByControllerId = new Map<string, SimulatedSite>();
  private isStarted = false;

  constructor(
    private readonly pool: pg.Pool,
    private readonly serverUrl: string,
  ) {}

  /** The server stores only a hash of each key, so the simulation keeps the keys in its own table. */
  async createKeyTable(): Promise<void> {
    await this.pool.query(
      'create table if not exists dev_controller_keys (id uuid primary key, key text not null)',
    );
  }

  /** Adopts each controller that is added or replaced through the API, before the answer is sent. */
  createAdoptionRouter(): Router {
    const paths = [api.controllers.create.path, api.controllers.replace.path];
    return express.Router().post(paths, (_request, response, next) => {
      const sendJson = response.json.bind(response);
      response.json = (body: Credentials) => {
        if (response.statusCode >= 400) return sendJson(body);
        void this.adoptController(body)
          .catch(console.error)
          .then(() => sendJson(body));
        return response;
      };
      next();
    });
  }

  async startSites(): Promise<void> {
    this.isStarted = true;
    const controllers = await queryRows<Credentials>(
      this.pool,
      'select id, serial, key from controllers join dev_controller_keys using (id) where retired_at is null order by serial',
    );
    for (const controller of controllers) await this.startSite(controller);
  }

  listSites(): SimulatedSite[] {
    return [...this.sitesByControllerId.values()];
  }

  async stopSites(): Promise<void> {
    await Promise.all(this.listSites().map((site) => site.stop()));
  }

  private async adoptController(controller: Credentials): Promise<void> {
    await this.pool.query(
      'insert into dev_controller_keys values ($1, $2) on conflict (id) do update set key = $2',
      [controller.id, controller.key],
    );
    if (this.isStarted) await this.startSite(controller);
  }

  private async startSite({ id, serial, key }: Credentials): Promise<void> {
    await this.sitesByControllerId.get(id)?.stop();
    const registers = await queryRows<{ unitId: string; value: number }>(
      this.pool,
      `select unit_id as "unitId", value from units
       join series on unit_id = units.id and metric = 'kWh'
       join latest_readings on series_id = series.id
       where controller_id = $1`,
      [id],
    );
    const initialKwhByUnitId = new Map(registers.map(({ unitId, value }) => [unitId, value]));
    const site = await startSimulatedSite({
      serverUrl: this.serverUrl,
      serial,
      key,
      deviceDelayMs: DEVICE_DELAY_MS,
      initialKwhByUnitId,
    });
    this.sitesByControllerId.set(id, site);
  }
}
