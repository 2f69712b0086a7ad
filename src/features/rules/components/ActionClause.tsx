import { useTranslation } from 'react-i18next';

import { TargetPicker } from '@/features/groups/components/TargetPicker';
import { Select } from '@/shared/components/Select';
import { ACTIONS } from '@watthall/core/devices/control';
import { hasLevel } from '@watthall/core/rules/draft';

import { Clause, type RuleFieldsProps } from './Clause';
import { ClauseNumberField } from './ClauseNumberField';

export function ActionClause({ form, disabled }: RuleFieldsProps) {
  const { t } = useTranslation(['rules', 'automation']);
  return (
    <Clause label={t('clauses.then')}>
      <TargetPicker
        hideLabel
        label={t('automation:targets')}
        disabled={disabled}
        {...form.getFieldProps('targetIds', 'action.targetIds')}
      />
      <Select
        hideLabel
        label={t('automation:action')}
        options={[
          ...ACTIONS.map((value) => ({ value, label: t(`actions.${value}`) })),
          { value: 'limit', label: t('actions.limit'), description: t('limitHint') },
        ]}
        disabled={disabled}
        {...form.getFieldProps('action', 'action.action')}
      />
      {hasLevel(form.values) && (
        <ClauseNumberField
          integer
          label={t('automation:level')}
          unit="%"
          disabled={disabled}
          {...form.getFieldProps('level', 'action.level')}
        />
      )}
    </Clause>
  );
}
