import { z } from 'zod';

import { createTextSchema } from '../api/fields';
import { describeProblem } from '../api/problems';
import { METRICS } from '../readings/metrics';

const zigbeeConnectionSchema = z.object({
  driver: z.literal('zigbee2mqtt'),
  /** The unit's `friendly_name`, which becomes part of MQTT topics. */
  name: createTextSchema(200)
    .min(1)
    .refine(
      (name) => !/[+#]|^\/|\/$|^bridge(\/|$)|\/(set|get|availability)(\/|$)/.test(name),
      describeProblem(
        'invalidZigbeeName',
        'must not contain + or #, start or end with /, or use a topic reserved by Zigbee2MQTT',
      ),
    ),
  /** The property suffix on a multi-gang unit: `right` selects `state_right`. */
  endpoint: z
    .string()
    .trim()
    .regex(/^\w{1,40}$/)
    .optional(),
});

export const MODBUS_TABLES = ['coil', 'discreteInput', 'holdingRegister', 'inputRegister'] as const;
export const MODBUS_DATA_TYPES = ['uint16', 'int16', 'uint32', 'int32', 'float32'] as const;

const uint16Schema = z.int().min(0).max(0xffff);

/** Maps one metric to a Modbus address. The metric's value is the raw value times `scale`. */
export const modbusRegisterSchema = z.object({
  metric: z.enum(METRICS),
  table: z.enum(MODBUS_TABLES),
  /** Zero-based. */
  address: uint16Schema,
  dataType: z.enum(MODBUS_DATA_TYPES).default('uint16'),
  lowWordFirst: z.boolean().default(false),
  scale: z.number().min(1e-9).max(1e9).default(1),
  /** For `state` in a holding register: the words that run and stop a drive. */
  onValue: uint16Schema.default(1),
  offValue: uint16Schema.default(0),
});
export type ModbusRegister = z.infer<typeof modbusRegisterSchema>;

const modbusConnectionSchema = z.object({
  driver: z.literal('modbus'),
  host: z
    .string()
    .trim()
    .refine(
      (host) => /^[\w.:-]{1,253}$/.test(host),
      describeProblem('invalidHost', 'must be a host name or an IP address'),
    ),
  port: z.int().min(1).max(0xffff).default(502),
  unitId: z.int().min(0).max(255).default(1),
  profile: z.union([z.literal('sdm630'), z.array(modbusRegisterSchema).min(1).max(METRICS.length)]),
});
export type ModbusConnection = z.infer<typeof modbusConnectionSchema>;

export const connectionSchema = z.discriminatedUnion('driver', [
  zigbeeConnectionSchema,
  modbusConnectionSchema,
]);
export type Connection = z.infer<typeof connectionSchema>;
