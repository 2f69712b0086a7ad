import { z } from 'zod';

import {
  clockTimeSchema,
  createTextSchema,
  dateRangeSchema,
  idSchema,
  nameSchema,
  versionSchema,
  weekdaySchema,
} from '../api/fields';
import { describeProblem } from '../api/problems';
import { WEEKDAYS } from '../time/calendar';

function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

/** A `close` before `open` means that the location closes after midnight. */
const dayHoursSchema = z
  .object({
    weekday: weekdaySchema,
    open: clockTimeSchema,
    close: clockTimeSchema,
    closed: z.boolean(),
  })
  .refine(
    (day) => day.closed || (day.open !== day.close && day.open !== '24:00'),
    describeProblem('emptyHours', 'open must be before 24:00 and differ from close', ['close']),
  );
export type DayHours = z.infer<typeof dayHoursSchema>;

/** A weekday that is left out is closed. */
export const weekHoursSchema = z
  .array(dayHoursSchema)
  .max(7)
  .refine(
    (days) => new Set(days.map((day) => day.weekday)).size === days.length,
    describeProblem('duplicateWeekday', 'each weekday may appear only once'),
  );

export const DEFAULT_HOURS: DayHours[] = WEEKDAYS.map((weekday) => ({
  weekday,
  open: '08:00',
  close: '18:00',
  closed: weekday === 0 || weekday === 6,
}));

/** A holiday; `from` and `to` are both included. */
export const closedPeriodSchema = dateRangeSchema.safeExtend({ name: nameSchema });
export type ClosedPeriod = z.infer<typeof closedPeriodSchema>;

export const closedDaysSchema = z.array(closedPeriodSchema).max(500);

const timeZoneNameSchema = z.string().trim().min(1).max(64);

/** Leaves the lookup of `timeZone` to the server, since an older phone rejects newer zones. */
export const locationFormSchema = z.object({
  name: nameSchema,
  address: createTextSchema(300),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  timeZone: timeZoneNameSchema,
  floorAreaM2: z.number().min(1).max(10_000_000).nullish(),
  outdoorCo2Ppm: z.number().min(300).max(1000).optional(),
});

export const locationInputSchema = locationFormSchema.extend({
  timeZone: timeZoneNameSchema.refine(
    isValidTimeZone,
    describeProblem('invalidTimeZone', 'must be an IANA time zone such as Europe/Berlin'),
  ),
});
export type LocationInput = z.infer<typeof locationInputSchema>;

export const locationUpdateSchema = locationInputSchema
  .extend({ version: versionSchema })
  .partial();
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;

export const locationSchema = locationInputSchema.extend({
  id: idSchema,
  orgId: idSchema,
  floorAreaM2: z.number().nullable(),
  outdoorCo2Ppm: z.number(),
  buildingKey: z.string(),
  hours: weekHoursSchema,
  closedDays: closedDaysSchema,
  version: versionSchema,
});
export type Location = z.infer<typeof locationSchema>;

/** What determines when a location is open. */
export type OpeningCalendar = Pick<Location, 'timeZone' | 'hours' | 'closedDays'>;
