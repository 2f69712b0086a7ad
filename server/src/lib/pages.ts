import type { Page } from '@watthall/core/api/fields';
import { z } from 'zod';

import { parseInput } from './errors';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** Returns the query's cursor, if it has one. Throws a 400 error unless it matches `schema`. */
export function parseCursor(query: PageQuery, schema: z.ZodType<string>): string | undefined {
  return parseInput(z.object({ cursor: schema.optional() }), query, 'query').cursor;
}

/** `rows` is read with `limit + 1`, to tell whether more follow. The cursor is the last item's id. */
export function createPage<Item extends { id: string | number }>(
  rows: Item[],
  limit: number,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? String(lastItem.id) : null };
}
