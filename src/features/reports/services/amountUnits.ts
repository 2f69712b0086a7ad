const UNIT_PREFIX_FACTOR = 1000;
const LARGE_AMOUNT_THRESHOLD = 10_000;
const LARGE_UNITS = { kWh: 'MWh', kg: 't' } as const;

/** Chooses MWh or tonnes for a chart whose `values` would give long axis labels. */
export function chooseChartUnit(baseUnit: keyof typeof LARGE_UNITS, values: (number | null)[]) {
  const isLarge = values.some((value) => value !== null && value >= LARGE_AMOUNT_THRESHOLD);
  return {
    unit: isLarge ? LARGE_UNITS[baseUnit] : baseUnit,
    fractionDigits: isLarge ? 2 : 0,
    convertValue: (value: number | null) =>
      isLarge && value !== null ? value / UNIT_PREFIX_FACTOR : value,
  };
}
