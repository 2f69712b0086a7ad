// `null` means "no data" throughout. It never turns into 0.

const FIGURE_SCALE = 1e6;

/** Rounds to 6 decimals, which removes floating-point noise. */
export function roundFigure<Value extends number | null>(value: Value): Value {
  if (value === null) return value;
  // Adding 0 turns -0 into 0.
  return (Math.round(value * FIGURE_SCALE) / FIGURE_SCALE + 0) as Value;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Sums the non-null values; returns null when there is none. */
export function sumNullable<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): number | null {
  let sum: number | null = null;
  for (const item of items) {
    const value = getValue(item);
    if (value !== null) sum = (sum ?? 0) + value;
  }
  return sum;
}

/** Like `sumNullable`, and rounded for output. */
export function sumFigures<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number | null,
): number | null {
  return roundFigure(sumNullable(items, getValue));
}

export function divideNullable(dividend: number | null, divisor: number | null): number | null {
  return dividend === null || !divisor ? null : dividend / divisor;
}

export function calculatePct(part: number | null, whole: number | null): number | null {
  const share = divideNullable(part, whole);
  return share === null ? null : roundFigure(share * 100);
}

/** Returns null when either value is missing or `previous` is 0. */
export function calculateChangePct(current: number | null, previous: number | null): number | null {
  return current === null || previous === null ? null : calculatePct(current - previous, previous);
}

/** Capped at 100, because a reading may be stamped up to 5 minutes ahead of the server's clock. */
export function calculateCoveragePct(coveredSeconds: number, elapsedSeconds: number): number {
  return Math.min(100, calculatePct(coveredSeconds, elapsedSeconds) ?? 0);
}
