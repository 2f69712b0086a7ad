import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import { getRearmValue, getThresholdMetric, type RuleDraft } from '@watthall/core/rules/draft';

/** For example "Can fire again once the value is back below 950 ppm."; undefined without a threshold. */
export function useRearmText(draft: RuleDraft): string | undefined {
  const { t } = useTranslation('rules');
  const { formatQuantity } = useFormatters();
  const rearmValue = getRearmValue(draft);
  if (rearmValue === null) return undefined;
  const { unit } = METRIC_FORMATS[getThresholdMetric(draft)];
  return t(`rearm.${draft.comparator}`, { value: formatQuantity(rearmValue, unit) });
}
