export type SortDirection = 'ascending' | 'descending';
export type SortValue = string | number | null | undefined;

/** Returns a sorted copy of `rows`. Missing values come last in both directions. */
export function sortRows<Row>(
  rows: readonly Row[],
  getSortValue: (row: Row) => SortValue,
  direction: SortDirection,
  locale: string,
): Row[] {
  const collator = new Intl.Collator(locale, { numeric: true });
  const sign = direction === 'ascending' ? 1 : -1;
  return [...rows].sort((firstRow, secondRow) => {
    const first = getSortValue(firstRow);
    const second = getSortValue(secondRow);
    if (first == null || second == null) return Number(first == null) - Number(second == null);
    if (typeof first === 'number' && typeof second === 'number') return sign * (first - second);
    return sign * collator.compare(String(first), String(second));
  });
}

export function sortByName<Row extends { name: string }>(
  rows: readonly Row[],
  locale: string,
): Row[] {
  return sortRows(rows, ({ name }) => name, 'ascending', locale);
}
