import { useState } from 'react';

import { getPresetRange, getYear, type DateRange } from '@watthall/core/reports/periods';
import { getReportRange } from '@watthall/core/reports/requirements';

import { getYearRange, type ReportSettings } from '../services/reportSettings';

/** The scorecard has its own month. The other kinds share a range, which survives a change of kind. */
interface SettingsState extends Omit<ReportSettings, 'range'> {
  scorecardRange?: DateRange;
  sharedRange?: DateRange;
}

function resolveRange(
  { kind, scorecardRange, sharedRange }: SettingsState,
  today: string,
): DateRange {
  if (kind === 'scorecard')
    return getReportRange(kind, scorecardRange ?? getPresetRange('thisMonth', today));
  if (kind === 'social') return getYearRange(getYear(sharedRange?.to ?? today));
  return sharedRange ?? getPresetRange(kind === 'custom' ? 'thisMonth' : 'thisYear', today);
}

export function useReportSettings(initialLocationIds: string[] | null, today: string) {
  const [state, setState] = useState<SettingsState>({
    kind: 'scorecard',
    locationIds: initialLocationIds,
    metrics: ['kWh'],
    interval: 'day',
    standard: 'default',
  });
  const { kind, locationIds, metrics, interval, standard } = state;
  const settings: ReportSettings = {
    kind,
    locationIds,
    metrics,
    interval,
    standard,
    range: resolveRange(state, today),
  };

  function updateSettings({ range, ...changes }: Partial<ReportSettings>) {
    setState((current) => {
      const updated = { ...current, ...changes };
      if (!range) return updated;
      return updated.kind === 'scorecard'
        ? { ...updated, scorecardRange: range }
        : { ...updated, sharedRange: range };
    });
  }

  return { settings, updateSettings };
}
