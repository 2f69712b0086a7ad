import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import { getDefaultDeadBand } from '@watthall/core/rules/deadBand';
import { getThresholdMetric } from '@watthall/core/rules/draft';

import { useRearmText } from '../hooks/useRearmText';
import type { RuleFieldsProps } from './Clause';

/** The dead band and delay of a sensor or meter event. */
export function ThresholdOptions({ form, disabled }: RuleFieldsProps) {
  const { t } = useTranslation(['rules', 'automation']);
  const { formatNumber } = useFormatters();
  const metric = getThresholdMetric(form.values);
  const rearmText = useRearmText(form.values);
  return (
    <Columns minColumnWidth={220}>
      <NumberField
        label={t('fields.deadBand')}
        unit={METRIC_FORMATS[metric].unit}
        placeholder={formatNumber(getDefaultDeadBand(metric, form.values.threshold ?? 0))}
        hint={rearmText}
        disabled={disabled}
        {...form.getFieldProps('deadBand', 'event.deadBand')}
      />
      <NumberField
        integer
        label={t('fields.delayMin')}
        unit={t('automation:minutes')}
        placeholder="0"
        hint={t('delayHint')}
        disabled={disabled}
        {...form.getFieldProps('delayMin', 'event.delayMin')}
      />
    </Columns>
  );
}
