import type { HealthReport } from '@watthall/core/reports/responses/health';
import type { ScorecardFigures, ScorecardReport } from '@watthall/core/reports/responses/scorecard';

import { LOCATION_ID } from './records';

export const LOCATION_REF = { locationId: LOCATION_ID, locationName: 'Harbour Office' };

const SCORECARD_FIGURES: ScorecardFigures = {
  month: '2027-01',
  thisMonthKwh: 1200,
  lastMonthKwh: 6000,
  changePct: -80,
  sameDaysThisMonthKwh: 1100,
  sameDaysLastMonthKwh: 1000,
  sameDaysChangePct: 10,
  floorAreaM2: null,
  kwhPerM2: null,
  measuredKwh: 700,
  estimatedKwh: 200,
  billedKwh: 300,
  exportKwh: null,
  closedKwh: 225,
  closedPct: 25,
  peakKw: 40,
  coveragePct: 60,
};

export function buildScorecardReport(overrides: Partial<ScorecardReport> = {}): ScorecardReport {
  return {
    rows: [{ ...LOCATION_REF, ...SCORECARD_FIGURES }],
    total: {
      ...SCORECARD_FIGURES,
      likeForLikeChangePct: -80,
      likeForLikeLocationCount: 1,
      floorAreaLocationCount: 0,
      missingLocations: [],
    },
    isRunning: true,
    months: [],
    gaps: [],
    gapCount: 0,
    ...overrides,
  };
}

export function buildHealthReport(overrides: Partial<HealthReport> = {}): HealthReport {
  const shares = {
    goodPct: 45.5,
    moderatePct: 3,
    poorPct: 1.5,
    coveragePct: 50,
    measuredGoodPct: 91,
    openHours: 40,
  };
  return {
    rows: [],
    total: { ...shares, metrics: [], measuredSince: '2027-01-05', missingLocations: [] },
    standard: 'default',
    isProvisional: false,
    months: [],
    worstSensors: [],
    ...overrides,
  };
}
