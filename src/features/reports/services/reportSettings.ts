import type { Standard } from '@watthall/core/health/standards';
import type { Location } from '@watthall/core/locations/schemas';
import {
  getMonthRange,
  getPresetRange,
  PERIOD_PRESETS,
  type DateRange,
  type PeriodPreset,
} from '@watthall/core/reports/periods';
import type {
  ReportInterval,
  ReportKind,
  ReportMetric,
  ReportQueryInput,
  SavedReport,
} from '@watthall/core/reports/schemas';

export interface ReportSettings {
  kind: ReportKind;
  /** `null` selects all locations. */
  locationIds: string[] | null;
  range: DateRange;
  metrics: ReportMetric[];
  interval: ReportInterval;
  standard: Standard;
}

export function getYearRange(year: number): DateRange {
  return getMonthRange(`${year}-01`, 12);
}

export function isSameRange(left: DateRange, right: DateRange): boolean {
  return left.from === right.from && left.to === right.to;
}

export function findPreset(range: DateRange, today: string): PeriodPreset | undefined {
  return PERIOD_PRESETS.find((preset) => isSameRange(getPresetRange(preset, today), range));
}

export function selectLocations(locations: Location[], locationIds: string[] | null): Location[] {
  return locationIds ? locations.filter(({ id }) => locationIds.includes(id)) : locations;
}

export function buildReportQuery({
  locationIds,
  range,
  metrics,
  interval,
  standard,
  kind,
}: ReportSettings): ReportQueryInput {
  return {
    ...range,
    locationIds: locationIds?.join(','),
    ...(kind === 'health' && { standard }),
    ...(kind === 'custom' && { metrics: metrics.join(','), interval }),
  };
}

export function restoreSettings(report: SavedReport, today: string): ReportSettings {
  const { kind, locationIds, metrics, interval, standard, preset, from, to } = report;
  const range = preset ? getPresetRange(preset, today) : { from, to };
  return { kind, locationIds, range, metrics, interval, standard };
}
