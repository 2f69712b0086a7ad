import type { ReportKind } from '@watthall/core/reports/schemas';

import type { SampleQueryInput } from './reports.service';
import { buildReportQuery, type ReportSettings } from './reportSettings';

/** The value of `locationId` or `sourceId` that does not filter. */
export const ALL_OPTION = 'all';

export interface SampleFilter {
  locationId: string;
  sourceId: string;
  /** Ignored when it is outside the report's range, as it is while being typed. */
  startDate: string;
  flaggedOnly: boolean;
}

/** The scorecard endpoint ignores `from`. This custom report has the same samples, and does not. */
const SCORECARD_AS_CUSTOM: Partial<ReportSettings> = {
  kind: 'custom',
  metrics: ['kWh', 'kWhExport'],
  interval: 'day',
};

export function buildSampleRequest(
  reportSettings: ReportSettings,
  filter: SampleFilter,
): { kind: ReportKind; query: SampleQueryInput } {
  const { locationId, sourceId, startDate, flaggedOnly } = filter;
  const { kind, range } = reportSettings;
  const hasLaterStart = startDate > range.from && startDate <= range.to;
  const settings =
    kind === 'scorecard' && hasLaterStart
      ? { ...reportSettings, ...SCORECARD_AS_CUSTOM }
      : reportSettings;
  return {
    kind: settings.kind,
    query: {
      ...buildReportQuery(settings),
      ...(hasLaterStart && { from: startDate }),
      ...(locationId !== ALL_OPTION && { locationIds: locationId }),
      ...(sourceId !== ALL_OPTION && { sourceId }),
      flaggedOnly: String(flaggedOnly),
    },
  };
}
