import { z } from 'zod';

import { createTextSchema } from '../api/fields';
import { channelSchema } from '../units/schemas';

/** The codes that the app translates. */
export const DRIVER_FAULT_CODES = [
  'brokerUnavailable',
  'bridgeOffline',
  'unknownDevice',
  'typeMismatch',
  'levelUnsupported',
  'noResponse',
  'readRejected',
  'writeRejected',
] as const;
export type DriverFaultCode = (typeof DRIVER_FAULT_CODES)[number];

export const driverFaultSchema = z.object({
  driver: createTextSchema(40),
  /** Null for a fault of the whole driver. */
  channel: channelSchema.nullable(),
  /** Not an enum, so that an unknown code does not invalidate the whole `health` event. */
  code: createTextSchema(40).nullish(),
  /** The technical detail, which is shown untranslated. */
  message: createTextSchema(500),
});
export type ReportedDriverFault = z.infer<typeof driverFaultSchema>;
