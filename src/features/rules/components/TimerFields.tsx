import { useTranslation } from 'react-i18next';

import { Select } from '@/shared/components/Select';
import { TimeField } from '@/shared/components/TimeField';
import { OFFSET_DIRECTIONS } from '@watthall/core/rules/draft';
import { MAX_TIMER_OFFSET_MIN, TIMER_MODES } from '@watthall/core/rules/schemas';

import type { RuleFieldsProps } from './Clause';
import { ClauseNumberField } from './ClauseNumberField';

function TimerValueFields({ form, disabled }: RuleFieldsProps) {
  const { t } = useTranslation(['rules', 'automation']);
  const { timerMode, offsetDirection } = form.values;
  const minuteFieldProps = { integer: true, unit: t('automation:minutes'), disabled };

  if (timerMode === 'timeOfDay')
    return (
      <TimeField
        hideLabel
        label={t('fields.timeOfDay')}
        disabled={disabled}
        {...form.getFieldProps('timeOfDay', 'event.threshold')}
      />
    );
  if (timerMode === 'interval')
    return (
      <ClauseNumberField
        {...minuteFieldProps}
        label={t('fields.intervalMin')}
        {...form.getFieldProps('intervalMin', 'event.threshold')}
      />
    );
  return (
    <>
      <Select
        hideLabel
        label={t('fields.offsetDirection')}
        options={OFFSET_DIRECTIONS.map((value) => ({
          value,
          label: t(`offsetDirections.${value}`),
        }))}
        disabled={disabled}
        {...form.getFieldProps('offsetDirection')}
      />
      {offsetDirection !== 'at' && (
        <ClauseNumberField
          {...minuteFieldProps}
          label={t('fields.offsetMin')}
          {...form.getFieldProps('offsetMin', 'event.threshold')}
          // The schema's message states a signed range, but here `offsetDirection` is the sign.
          error={form.errors['event.threshold'] && t('offsetError', { max: MAX_TIMER_OFFSET_MIN })}
        />
      )}
    </>
  );
}

export function TimerFields({ form, disabled }: RuleFieldsProps) {
  const { t } = useTranslation('rules');
  const modeOptions = TIMER_MODES.map((value) => ({
    value,
    label: t(`timerModes.${value}`),
    description: value === 'interval' ? t('intervalHint') : undefined,
  }));
  return (
    <>
      <Select
        hideLabel
        label={t('kinds.timer.label')}
        options={modeOptions}
        disabled={disabled}
        {...form.getFieldProps('timerMode')}
      />
      <TimerValueFields form={form} disabled={disabled} />
    </>
  );
}
