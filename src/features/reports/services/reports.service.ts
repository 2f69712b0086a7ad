import { callEndpoint } from '@/lib/api/client';
import type { EndpointInput } from '@watthall/core/api/endpoint';
import { api } from '@watthall/core/endpoints';
import type { Co2Report } from '@watthall/core/reports/responses/co2';
import type { CustomReport } from '@watthall/core/reports/responses/custom';
import type { HealthReport } from '@watthall/core/reports/responses/health';
import type { ScorecardReport } from '@watthall/core/reports/responses/scorecard';
import type { SocialReport } from '@watthall/core/reports/responses/social';
import type {
  ReportKind,
  ReportQueryInput,
  SavedReportInput,
} from '@watthall/core/reports/schemas';

export interface ReportByKind {
  scorecard: ScorecardReport;
  co2: Co2Report;
  health: HealthReport;
  social: SocialReport;
  custom: CustomReport;
}

export type SampleQueryInput = EndpointInput<typeof api.reports.listSamples, 'query'>;

export function fetchReport<Kind extends ReportKind>(
  kind: Kind,
  query: ReportQueryInput,
  signal: AbortSignal,
): Promise<ReportByKind[Kind]>;
export function fetchReport(kind: ReportKind, query: ReportQueryInput, signal: AbortSignal) {
  return callEndpoint(api.reports[kind], { query, signal });
}

export function fetchSamples(kind: ReportKind, query: SampleQueryInput, signal: AbortSignal) {
  return callEndpoint(api.reports.listSamples, { params: { kind }, query, signal });
}

export function fetchSavedReports(signal: AbortSignal) {
  return callEndpoint(api.savedReports.list, { signal });
}

export function createSavedReport(body: SavedReportInput) {
  return callEndpoint(api.savedReports.create, { body });
}

export function replaceSavedReport(id: string, body: SavedReportInput) {
  return callEndpoint(api.savedReports.replace, { params: { id }, body });
}

export function deleteSavedReport(id: string) {
  return callEndpoint(api.savedReports.delete, { params: { id } });
}
