import type { z } from 'zod';

/** Parses environment variables, where an empty value counts as missing. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in values ? `Invalid setting ${name}: ${issue.message}` : `Missing setting ${name}`;
  });
  throw new Error(lines.join('\n'));
}
