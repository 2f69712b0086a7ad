/** Describes the root cause. modbus-serial rejects with objects that are not an `Error`. */
export function getErrorMessage(error: unknown): string {
  const { message, code, cause } = Object(error) as Partial<NodeJS.ErrnoException>;
  return cause ? getErrorMessage(cause) : message || code || String(error);
}

/** Fits text that comes from hardware to a `createTextSchema(maxLength)` field. */
export function sanitizeText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim();
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
