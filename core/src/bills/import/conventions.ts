/** The value of one cell under each convention (a date order or decimal mark) that can parse it. */
export type Interpretations<Convention extends string, Value> = Partial<Record<Convention, Value>>;

/**
 * The conventions that can parse every valid cell. If the cells contradict one another,
 * the file settles nothing and all conventions remain possible.
 */
export function findPossibleConventions<Convention extends string>(
  conventions: readonly Convention[],
  cells: Interpretations<Convention, unknown>[],
): readonly Convention[] {
  const validCells = cells.filter((cell) => Object.keys(cell).length > 0);
  const consistent = conventions.filter((convention) =>
    validCells.every((cell) => convention in cell),
  );
  return consistent.length > 0 ? consistent : conventions;
}

export function pickInterpretations<Convention extends string, Value>(
  conventions: readonly Convention[],
  interpret: (convention: Convention) => Value | undefined,
): Interpretations<Convention, Value> {
  const interpretations: Interpretations<Convention, Value> = {};
  for (const convention of conventions) {
    const value = interpret(convention);
    if (value !== undefined) interpretations[convention] = value;
  }
  return interpretations;
}
