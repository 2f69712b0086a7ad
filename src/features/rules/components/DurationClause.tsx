import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Select } from '@/shared/components/Select';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { canRepeat } from '@watthall/core/rules/draft';
import { ACTIVE_HOURS } from '@watthall/core/rules/schemas';

import { Clause, type RuleFieldsProps } from './Clause';
import { ClauseNumberField } from './ClauseNumberField';

export function DurationClause({
  form,
  disabled,
  trailing,
}: RuleFieldsProps & { trailing: ReactNode }) {
  const { t } = useTranslation(['rules', 'automation']);
  const { durationMin, action } = form.values;
  return (
    <>
      <Clause label={t('clauses.for')}>
        <ClauseNumberField
          integer
          label={t('fields.durationMin')}
          unit={t('automation:minutes')}
          placeholder="–"
          disabled={disabled}
          {...form.getFieldProps('durationMin', 'action.durationMin')}
        />
        <Select
          hideLabel
          label={t('fields.activeHours')}
          options={ACTIVE_HOURS.map((value) => ({ value, label: t(`activeHours.${value}`) }))}
          disabled={disabled}
          {...form.getFieldProps('activeHours')}
        />
        {canRepeat(form.values) && (
          <Switch
            label={t('fields.repeatWhileTrue')}
            disabled={disabled}
            {...form.getFieldProps('repeatWhileTrue')}
          />
        )}
        {trailing}
      </Clause>
      {durationMin === null && action !== 'limit' && (
        <Text variant="caption">{t('noDurationHint')}</Text>
      )}
    </>
  );
}
