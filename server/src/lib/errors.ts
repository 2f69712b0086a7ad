import type { ProblemDetails } from '@watthall/core/api/problems';
import type { z } from 'zod';

interface ApiErrorOptions extends ErrorOptions {
  fields?: Record<string, string>;
  details?: ProblemDetails;
}

export class ApiError extends Error {
  readonly fields?: Record<string, string>;
  readonly details?: ProblemDetails;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.fields = options.fields;
    this.details = options.details;
  }
}

export function createNotFoundError(resource: string, id: string): ApiError {
  return new ApiError(404, 'notFound', `No record with id "${id}" exists in ${resource}`);
}

const MAX_REPORTED_ISSUES = 20;

/** Returns `value` as parsed by `schema`, or throws a 400 error that names each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  source: 'body' | 'query',
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map((issue) => [issue.path.join('.') || source, issue.message] as const);
  const summary = entries.map(([path, message]) => `${path}: ${message}`).join('; ');
  throw new ApiError(400, 'invalid', `Invalid request ${source}. ${summary}`, {
    fields: Object.fromEntries(entries),
  });
}
