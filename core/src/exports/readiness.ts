import { calculateCoveragePct } from '../reports/arithmetic';
import type { LocationEnergyAndMixes } from '../reports/co2';
import { sumEnergy } from '../reports/energy';
import { getLocationRef } from '../reports/locations';
import type { HealthShares } from '../reports/responses/health';
import { LOW_COVERAGE_PCT, type ReadinessIssue } from './schemas';

interface ReadinessInput extends LocationEnergyAndMixes {
  /** The shares of `overall`; undefined for a location without sensors. */
  air: HealthShares | undefined;
  hasSocialData: boolean;
}

/** What one location's part of a partner pack would lack. */
export function findReadinessIssues({
  location,
  periods,
  mixes,
  air,
  hasSocialData,
}: ReadinessInput): ReadinessIssue[] {
  const issues: ReadinessIssue[] = [];
  const addIssue = (kind: ReadinessIssue['kind'], coveragePct: number | null = null) =>
    issues.push({ ...getLocationRef(location), kind, coveragePct });

  const { kwh, coveredSeconds, billedSeconds, elapsedSeconds } = sumEnergy(periods);
  const energyCoveragePct = calculateCoveragePct(coveredSeconds + billedSeconds, elapsedSeconds);
  if (kwh === null) addIssue('noEnergy');
  else if (energyCoveragePct < LOW_COVERAGE_PCT) addIssue('lowEnergyCoverage', energyCoveragePct);
  if (mixes.length === 0) addIssue('noMix');
  if (location.floorAreaM2 === null) addIssue('noFloorArea');
  if (air && air.openHours > 0 && air.coveragePct < LOW_COVERAGE_PCT)
    addIssue('lowAirCoverage', air.coveragePct);
  if (!hasSocialData) addIssue('noSocialData');
  return issues;
}
