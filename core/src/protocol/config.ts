import { z } from 'zod';

import { idSchema } from '../api/fields';
import { locationSchema } from '../locations/schemas';
import { ruleSchema } from '../rules/schemas';
import { scheduleSchema } from '../schedules/schemas';
import { unitClassFields, unitSchema } from '../units/schemas';

const configUnitSchema = unitSchema
  .pick({ id: true, locationId: true, name: true, channel: true, connection: true })
  .extend(unitClassFields);
export type ConfigUnit = z.infer<typeof configUnitSchema>;

const configLocationSchema = locationSchema.pick({
  id: true,
  lat: true,
  lng: true,
  timeZone: true,
  hours: true,
  closedDays: true,
});
export type ConfigLocation = z.infer<typeof configLocationSchema>;

/** The targets on this controller, with groups expanded. */
const expandedTargetFields = { deviceIds: z.array(idSchema) };

const configScheduleSchema = scheduleSchema
  .pick({
    id: true,
    locationId: true,
    name: true,
    slots: true,
    sweepMin: true,
    runsOnClosedDays: true,
  })
  .extend(expandedTargetFields);
export type ConfigSchedule = z.infer<typeof configScheduleSchema>;

const configRuleSchema = ruleSchema
  .pick({ id: true, locationId: true, name: true, event: true, action: true, activeHours: true })
  .extend(expandedTargetFields);
export type ConfigRule = z.infer<typeof configRuleSchema>;

/** Everything that one controller needs to run without the server. */
export const controllerConfigSchema = z.object({
  version: z.int(),
  locations: z.array(configLocationSchema),
  units: z.array(configUnitSchema),
  /**
   * Every enabled schedule of the served locations, even with no `deviceIds` here: the engine
   * must tell a device removed from a schedule from a schedule that was disabled or deleted.
   */
  schedules: z.array(configScheduleSchema),
  /** The enabled rules, by descending priority. */
  rules: z.array(configRuleSchema),
});
export type ControllerConfig = z.infer<typeof controllerConfigSchema>;
