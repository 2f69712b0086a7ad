import { z } from 'zod';

import { idSchema } from '../api/fields';
import { locationRefSchema } from '../reports/responses/common';
import { exportQuerySchema, reportQuerySchema } from '../reports/schemas';

export const partnerPackQuerySchema = reportQuerySchema.safeExtend({
  locale: exportQuerySchema.shape.locale,
  /** Adds the raw readings to `samples/`. */
  includeRaw: z.stringbool().default(false),
  /** A UUID chosen by the client, under which it can poll the progress. */
  exportId: idSchema.optional(),
});
export type PartnerPackQuery = z.output<typeof partnerPackQuerySchema>;

export const exportProgressSchema = z.object({ progressPct: z.int().min(0).max(100) });

/** Below this share of the period, a location's data is reported as incomplete. */
export const LOW_COVERAGE_PCT = 95;

const READINESS_ISSUE_KINDS = [
  'noEnergy',
  'lowEnergyCoverage',
  'noMix',
  'noFloorArea',
  'lowAirCoverage',
  'noSocialData',
] as const;

const readinessIssueSchema = locationRefSchema.extend({
  kind: z.enum(READINESS_ISSUE_KINDS),
  /** For `lowEnergyCoverage` the share that is measured or billed; for `lowAirCoverage`, measured. */
  coveragePct: z.number().nullable(),
});
export type ReadinessIssue = z.infer<typeof readinessIssueSchema>;

export const readinessSchema = z.object({ issues: z.array(readinessIssueSchema) });
