import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { getAdaptiveFractionDigits } from '@/shared/measurements/metricFormats';
import type { Location } from '@watthall/core/locations/schemas';
import { getMonth, getPresetRange, getYear, type DateRange } from '@watthall/core/reports/periods';
import type { ReportMetric } from '@watthall/core/reports/schemas';

import { isSameRange, type ReportSettings } from '../services/reportSettings';

export function useReportText() {
  const { t } = useTranslation(['reports', 'measurements']);
  const { formatDate, formatDateRange, formatNumber, formatPercent } = useFormatters();

  /** For kWh, kW and kg. */
  function formatAmount(value: number | null): string {
    return formatNumber(value, getAdaptiveFractionDigits(value));
  }

  /** Adds a decimal where rounding would show an incomplete share as 100 %. */
  function formatShare(valuePct: number | null): string {
    const isNearlyComplete = valuePct !== null && valuePct >= 99.5 && valuePct < 99.95;
    return formatPercent(valuePct, isNearlyComplete ? 1 : 0);
  }

  /** For example "2026", "Q4 2026", "December 2026" or "3 Dec – 9 Dec 2026". */
  function formatPeriod(range: DateRange): string {
    const { from, to } = range;
    const year = getYear(from);
    if (isSameRange(range, getPresetRange('thisYear', from))) return String(year);
    if (isSameRange(range, getPresetRange('thisQuarter', from))) {
      return t('period.quarter', { quarter: Math.ceil(Number(from.slice(5, 7)) / 3), year });
    }
    if (isSameRange(range, getPresetRange('thisMonth', from)))
      return formatDate(getMonth(from), 'monthYear');
    return formatDateRange(from, to);
  }

  /** The name of a single location, and otherwise the count. */
  function summarizeLocations(locations: Location[]): string {
    const [firstLocation] = locations;
    return firstLocation && locations.length === 1
      ? firstLocation.name
      : t('locationCount', { count: locations.length });
  }

  /** For example "Scorecard · 3 locations · December 2026". */
  function describeReport({ kind, range }: ReportSettings, locations: Location[]): string {
    return [t(`kinds.${kind}`), summarizeLocations(locations), formatPeriod(range)].join(' · ');
  }

  function getMetricLabel(metric: ReportMetric): string {
    return metric === 'co2Kg' || metric === 'co2'
      ? t(`custom.metrics.${metric}`)
      : t(`measurements:metrics.${metric}`);
  }

  /** The axis label, tooltip title and coverage note of a month's bar. */
  function describeMonthBar({ month, coveragePct }: { month: string; coveragePct: number }) {
    return {
      label: formatDate(month, 'monthShort'),
      title: formatDate(month, 'monthYear'),
      note: t('coverage.share', { share: formatShare(coveragePct) }),
    };
  }

  return {
    formatAmount,
    formatShare,
    formatPeriod,
    summarizeLocations,
    describeReport,
    getMetricLabel,
    describeMonthBar,
  };
}
