import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import type { Option } from '@/shared/components/option';
import {
  STANDARD_DEFINITIONS,
  STANDARDS,
  type BandRange,
  type Standard,
} from '@watthall/core/health/standards';
import type { Metric } from '@watthall/core/readings/metrics';

import { getAdaptiveFractionDigits, METRIC_FORMATS } from './metricFormats';

type OptionalNumber = number | null | undefined;

const ADAPTIVE_METRICS: Metric[] = ['kW', 'kWh', 'kWhExport'];

function getFractionDigits(metric: Metric, value: OptionalNumber): number {
  return ADAPTIVE_METRICS.includes(metric)
    ? getAdaptiveFractionDigits(value)
    : METRIC_FORMATS[metric].fractionDigits;
}

export function useMeasurementText() {
  const { t } = useTranslation('measurements');
  const { formatNumber, formatQuantity } = useFormatters();

  /** For example "1,120". */
  function formatMetricNumber(metric: Metric, value: OptionalNumber): string {
    return formatNumber(value, getFractionDigits(metric, value));
  }

  /** For example "1,120 ppm". */
  function formatReading(metric: Metric, value: OptionalNumber): string {
    return formatQuantity(
      value,
      METRIC_FORMATS[metric].unit,
      getFractionDigits(metric, value),
    ).trim();
  }

  /** For example "≤ 800" or "20–26". */
  function formatBandRange({ min, max }: BandRange): string {
    return min === null ? `≤ ${formatNumber(max)}` : `${formatNumber(min)}–${formatNumber(max)}`;
  }

  const standardOptions: Option<Standard>[] = STANDARDS.map((standard) => ({
    value: standard,
    label: t(`standards.${standard}`),
    description: STANDARD_DEFINITIONS[standard].isProvisional ? t('provisional') : undefined,
  }));

  return { formatMetricNumber, formatReading, formatBandRange, standardOptions };
}
