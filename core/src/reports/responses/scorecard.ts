import { z } from 'zod';

import {
  energyOriginShape,
  figureSchema,
  gapListShape,
  locationRefSchema,
  monthSchema,
} from './common';

/** `kwh` = `openKwh` + `closedKwh` + `billedKwh`: a bill does not say when the energy was used. */
const scorecardMonthSchema = z.object({
  month: monthSchema,
  kwh: figureSchema,
  openKwh: figureSchema,
  closedKwh: figureSchema,
  billedKwh: figureSchema,
  coveragePct: z.number(),
});
export type ScorecardMonth = z.infer<typeof scorecardMonthSchema>;

const scorecardFiguresSchema = z.object({
  month: monthSchema,
  thisMonthKwh: figureSchema,
  lastMonthKwh: figureSchema,
  changePct: figureSchema,
  /** While the month runs: its completed days, against the same days of last month. */
  sameDaysThisMonthKwh: figureSchema,
  sameDaysLastMonthKwh: figureSchema,
  sameDaysChangePct: figureSchema,
  floorAreaM2: figureSchema,
  kwhPerM2: figureSchema,
  ...energyOriginShape,
  exportKwh: figureSchema,
  closedKwh: figureSchema,
  /** The share of the metered energy that was used while closed. */
  closedPct: figureSchema,
  /** The highest quarter-hour mean. In the total, that of the location with the highest peak. */
  peakKw: figureSchema,
  coveragePct: z.number(),
});
export type ScorecardFigures = z.infer<typeof scorecardFiguresSchema>;

const scorecardRowSchema = locationRefSchema.extend(scorecardFiguresSchema.shape);

export const scorecardReportSchema = z.object({
  rows: z.array(scorecardRowSchema),
  total: scorecardFiguresSchema.extend({
    /** Over the locations with data in both months. */
    likeForLikeChangePct: figureSchema,
    likeForLikeLocationCount: z.int(),
    /** The locations behind `kwhPerM2`: those with a floor area and energy. */
    floorAreaLocationCount: z.int(),
    missingLocations: z.array(locationRefSchema),
  }),
  isRunning: z.boolean(),
  /** The 12 months that end with `total.month`, for all locations together. */
  months: z.array(scorecardMonthSchema),
  ...gapListShape,
});
export type ScorecardReport = z.infer<typeof scorecardReportSchema>;
