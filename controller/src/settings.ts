import { serialSchema } from '@watthall/core/controllers/schemas';
import { z } from 'zod';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function isEncryptedOrLoopback(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || LOOPBACK_HOSTNAME.test(hostname);
}

export const controllerSettingsSchema = z
  .object({
    SERVER_URL: z
      .url({ protocol: /^https?$/, abort: true })
      .refine(isEncryptedOrLoopback, 'must use https unless its host is loopback'),
    CONTROLLER_SERIAL: serialSchema,
    CONTROLLER_KEY: z
      .string()
      .trim()
      .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    DATA_DIR: z.string(),
    MQTT_URL: z.url({ protocol: /^(mqtts?|wss?|tcp)$/ }),
  })
  .transform((settings) => ({
    serverUrl: settings.SERVER_URL,
    serial: settings.CONTROLLER_SERIAL,
    key: settings.CONTROLLER_KEY,
    dataDirectory: settings.DATA_DIR,
    mqttUrl: settings.MQTT_URL,
  }));
export type ControllerSettings = z.infer<typeof controllerSettingsSchema>;
