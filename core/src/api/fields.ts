import { z } from 'zod';

import { describeProblem } from './problems';

export const idSchema = z.uuid().toLowerCase();

const CONTROL_CHARACTER_OR_LONE_SURROGATE = /[\u0000-\u001f\u007f\ud800-\udfff]/u;

/** One trimmed line of user text that PostgreSQL can store in `text` and `jsonb`. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !CONTROL_CHARACTER_OR_LONE_SURROGATE.test(text),
      describeProblem('controlCharacter', 'must not contain control characters'),
    );
}

export const nameSchema = createTextSchema(100).min(1);

/** ISO 8601 with an offset. Responses use the offset of the location concerned. */
export const timestampSchema = z.iso.datetime({ offset: true });

/** A calendar date in the location's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso
  .date()
  .refine(
    (date) => date >= '2000-01-01' && date <= '2100-12-31',
    describeProblem('dateOutOfRange', 'must be between 2000-01-01 and 2100-12-31'),
  );

/** `from` and `to` are both included. */
export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(
    ({ from, to }) => from <= to,
    describeProblem('endBeforeStart', 'to must not be before from', ['to']),
  );

/** `HH:mm` from 00:00 to 24:00. */
export const clockTimeSchema = z
  .string()
  .refine(
    (time) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(time),
    describeProblem('invalidClockTime', 'must be HH:mm between 00:00 and 24:00'),
  );

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

/** Sent back with an update; the server answers 409 `staleVersion` if the record has changed since. */
export const versionSchema = z.int32().min(1);

/** The same check for a `PUT`. Version 0 expects that the record does not exist yet. */
export const versionQuerySchema = z.object({
  version: z.coerce.number<number>().int().min(0).optional(),
});

export const pageQuerySchema = z.object({
  cursor: createTextSchema(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(500).default(50),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
