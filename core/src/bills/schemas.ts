import { z } from 'zod';

import { createTextSchema, dateRangeSchema, idSchema, versionSchema } from '../api/fields';

const MAX_BILL_KWH = 1_000_000_000;
export const MAX_IMPORT_MEGABYTES = 1;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;

const billFieldsSchema = z.object({
  ...dateRangeSchema.shape,
  kwh: z.number().min(0).max(MAX_BILL_KWH),
  reference: createTextSchema(100).nullish(),
});

/** A location's electricity from `from` to `to`, both included. */
export const billInputSchema = dateRangeSchema.safeExtend(billFieldsSchema.shape);
export type BillInput = z.infer<typeof billInputSchema>;

export const billUpdateSchema = billFieldsSchema.extend({ version: versionSchema }).partial();
export type BillUpdate = z.infer<typeof billUpdateSchema>;

export const billSchema = billFieldsSchema.extend({
  id: idSchema,
  locationId: idSchema,
  reference: z.string().nullable(),
  version: versionSchema,
});
export type Bill = z.infer<typeof billSchema>;

export const importFileSchema = z
  .union([z.instanceof(ArrayBuffer), z.instanceof(Uint8Array)], 'must be the bytes of a CSV file')
  .transform((bytes) => new Uint8Array(bytes));

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** How to read values that the file leaves ambiguous, such as `01/02/2024` and `1.234`. */
const importFormatSchema = z.object({
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
});
export type ImportFormat = z.infer<typeof importFormatSchema>;

export const importQuerySchema = importFormatSchema.extend({
  dryRun: z.union([z.boolean(), z.stringbool()]).default(false),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

export const IMPORT_COLUMNS = ['location', 'from', 'to', 'kwh', 'reference'] as const;
export type ImportColumn = (typeof IMPORT_COLUMNS)[number];

const importProblemSchema = z.object({
  /** As a spreadsheet numbers it: from 1, with title, header and empty rows counted. */
  row: z.int(),
  column: z.enum(IMPORT_COLUMNS).optional(),
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importedBillSchema = billSchema.omit({ id: true, version: true }).extend({
  row: z.int(),
  locationName: z.string(),
  /** A `duplicate` is already stored, or repeats an earlier row, and is skipped. */
  status: z.enum(['new', 'duplicate']),
});
export type ImportedBill = z.infer<typeof importedBillSchema>;

export const importResultSchema = z.object({
  bills: z.array(importedBillSchema),
  problems: z.array(importProblemSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;
