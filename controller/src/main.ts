import { parseSettings } from '@watthall/core/settings/parseSettings';
import dotenv from 'dotenv';

import { getErrorMessage } from './lib/text';
import { controllerSettingsSchema } from './settings';
import { startController } from './startController';

try {
  dotenv.config();
  const controller = await startController(parseSettings(controllerSettingsSchema, process.env));
  process.once('SIGTERM', controller.stop);
  process.once('SIGINT', controller.stop);
  await controller.stopped;
} catch (error) {
  console.error(`The Watthall controller cannot run.\n${getErrorMessage(error)}`);
  process.exit(1);
}
