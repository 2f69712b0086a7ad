/** Returns the first of `units` and one on another controller, or null if all share a controller. */
export function findControllerMismatch<Item extends { controllerId: string }>(
  units: Item[],
): { unit: Item; otherUnit: Item } | null {
  const [unit] = units;
  const otherUnit = units.find(({ controllerId }) => controllerId !== unit?.controllerId);
  return unit && otherUnit ? { unit, otherUnit } : null;
}
