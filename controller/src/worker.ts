import { parentPort } from 'node:worker_threads';

import { parseSettings } from '@watthall/core/settings/parseSettings';
import dotenv from 'dotenv';

import { controllerSettingsSchema } from './settings';
import { startController } from './startController';

/** Runs the controller until the main thread sends a message. */
export async function runWorker(): Promise<void> {
  dotenv.config();
  const controller = await startController(parseSettings(controllerSettingsSchema, process.env));
  parentPort?.once('message', controller.stop);
  await controller.stopped;
}
