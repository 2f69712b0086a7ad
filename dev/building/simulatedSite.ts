import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDrivers } from '@watthall/controller/drivers/registry';
import { createServerLink } from '@watthall/controller/link/serverLink';
import { startController, type RunningController } from '@watthall/controller/startController';
import type { DiscoveredUnit } from '@watthall/core/controllers/schemas';
import { controllerConfigSchema } from '@watthall/core/protocol/config';
import { pino } from 'pino';

import { SimulatedHardware, SUBSTITUTE_NAME_PREFIX } from './simulatedHardware';
import { SiteSimulation } from './siteSimulation';

const UPDATE_INTERVAL_MS = 5000;

export interface SiteOptions {
  serverUrl: string;
  serial: string;
  key: string;
  deviceDelayMs?: number;
  initialKwhByUnitId?: Map<string, number>;
}

export interface SimulatedSite {
  serial: string;
  simulation: SiteSimulation;
  isPowered(): boolean;
  /** Stops or starts the controller; the hardware keeps running. */
  setPowered(isPowered: boolean): Promise<void>;
  stop(): Promise<void>;
}

function isSubstitute({ connection }: DiscoveredUnit): boolean {
  return connection.driver === 'zigbee2mqtt' && connection.name.startsWith(SUBSTITUTE_NAME_PREFIX);
}

/** The real link and drivers, with each unit's connection redirected to the simulation. */
function createFactories(simulation: SiteSimulation): Parameters<typeof startController>[2] {
  return {
    createServerLink(settings) {
      const link = createServerLink(settings);
      return {
        ...link,
        async fetchInbox(query) {
          const reply = await link.fetchInbox(query);
          const config =
            reply.config && simulation.adoptConfig(controllerConfigSchema.parse(reply.config));
          return { ...reply, config };
        },
      };
    },
    createDrivers(settings) {
      const drivers = createDrivers(settings);
      return {
        ...drivers,
        zigbee2mqtt: (listener) =>
          drivers.zigbee2mqtt({
            onReport: (channel, values) => listener.onReport(channel, values),
            onUnreachable: (channel) => listener.onUnreachable(channel),
            onFirmware: (channel, firmware) => listener.onFirmware(channel, firmware),
            onDiscovery: (units) =>
              listener.onDiscovery(units.filter((unit) => !isSubstitute(unit))),
          }),
      };
    },
  };
}

/** Runs the real controller on simulated hardware that grows with its configuration. */
export async function startSimulatedSite(options: SiteOptions): Promise<SimulatedSite> {
  const hardware = await SimulatedHardware.start(options.deviceDelayMs);
  const simulation = new SiteSimulation(hardware, options.initialKwhByUnitId ?? new Map());
  const updateTimer = setInterval(() => simulation.updateUnits(), UPDATE_INTERVAL_MS);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'watthall-controller-'));
  const settings = { ...options, dataDirectory, mqttUrl: hardware.broker.url };
  let controller: RunningController | undefined;

  async function setPowered(isPowered: boolean): Promise<void> {
    await controller?.stop();
    controller = isPowered
      ? await startController(settings, pino({ level: 'error' }), createFactories(simulation))
      : undefined;
  }

  await setPowered(true);
  return {
    serial: options.serial,
    simulation,
    isPowered: () => controller !== undefined,
    setPowered,
    async stop() {
      clearInterval(updateTimer);
      await setPowered(false);
      await hardware.stop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
