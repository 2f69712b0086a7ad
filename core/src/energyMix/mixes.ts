const SHARE_TOLERANCE_PCT = 0.1;

/** Rounded to remove float noise, so that 33.3 + 33.3 + 33.3 is exactly 99.9. */
export function sumShares(sources: { sharePct: number }[]): number {
  return Number(sources.reduce((total, source) => total + source.sharePct, 0).toFixed(9));
}

export function isCompleteShareTotal(totalPct: number): boolean {
  return totalPct >= 100 - SHARE_TOLERANCE_PCT && totalPct <= 100 + SHARE_TOLERANCE_PCT;
}

/** The kg of CO2 for each kWh of the whole mix. */
export function getBlendedFactor(sources: { sharePct: number; kgCO2PerKWh: number }[]): number {
  return sources.reduce((total, source) => total + (source.sharePct / 100) * source.kgCO2PerKWh, 0);
}

/**
 * `mixes` belong to one location and ascend by `validFrom`.
 * The first one also covers all earlier dates.
 */
export function findMixOnDate<Mix extends { validFrom: string }>(
  mixes: Mix[],
  date: string,
): Mix | undefined {
  return mixes.findLast((mix) => mix.validFrom <= date) ?? mixes[0];
}
