import { ApiError } from './errors';

/** Throws a 413 error if a batch holds more than `limit` items. */
export function assertWithinLimit(itemName: string, count: number, limit: number): void {
  if (count <= limit) return;
  const message = `The batch holds ${count} ${itemName}; the limit is ${limit}`;
  throw new ApiError(413, 'tooLarge', message, { details: { count, limit } });
}
