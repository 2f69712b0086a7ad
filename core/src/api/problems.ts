import { z } from 'zod';

const problemDetailsSchema = z.record(z.string(), z.unknown());
export type ProblemDetails = z.infer<typeof problemDetailsSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** A message for each invalid field, keyed by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    /** The values named in `message`, for clients that translate `code`. */
    details: problemDetailsSchema.optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/**
 * Builds the options of a zod refinement or custom issue. API clients receive `message`;
 * the app translates `code` and interpolates `details`.
 */
export function describeProblem(
  code: string,
  message: string,
  path: (string | number)[] = [],
  details: ProblemDetails = {},
) {
  return { code: 'custom' as const, message, path, params: { code, details } };
}
