import { useFormatters } from '@/lib/format/useFormatters';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { ReportInterval, ReportMetric } from '@watthall/core/reports/schemas';

import { useReportText } from './useReportText';

export function useCustomText(interval: ReportInterval) {
  const { formatDate, formatDateTime } = useFormatters();
  const { formatMetricNumber } = useMeasurementText();
  const { formatAmount } = useReportText();

  function formatValue(metric: ReportMetric, value: number | null): string {
    return metric === 'co2Kg' ? formatAmount(value) : formatMetricNumber(metric, value);
  }

  function formatPeriodStart(periodStart: string): string {
    if (interval === 'hour') return formatDateTime(periodStart, 'medium');
    return formatDate(periodStart, interval === 'day' ? 'medium' : 'monthYear');
  }

  return { formatValue, formatPeriodStart };
}
