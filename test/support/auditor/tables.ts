/** Null when no row has a value in `column`. */
export function sumColumn(rows, column) {
  const values = rows.map((row) => row[column] ?? null).filter((value) => value !== null);
  return values.length > 0 ? values.reduce((left, right) => left + right) : null;
}

export function partitionRows(rows, getKey): any[][] {
  const partitions = {};
  for (const row of rows) (partitions[getKey(row)] ??= []).push(row);
  return Object.values(partitions);
}
