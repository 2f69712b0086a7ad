import { useTranslation } from 'react-i18next';

import { WeekdayPicker } from '@/features/automation/components/WeekdayPicker';
import { Select } from '@/shared/components/Select';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import { AIR_METRICS } from '@watthall/core/readings/metrics';
import {
  changeEventKind,
  changeMetric,
  EVENT_KINDS,
  getThresholdMetric,
  hasThreshold,
} from '@watthall/core/rules/draft';

import { useRuleSources } from '../hooks/useRuleSources';
import { EVENT_ICONS } from '../icons';
import { Clause, type RuleFieldsProps } from './Clause';
import { ClauseNumberField } from './ClauseNumberField';
import { MissingSourceNotice } from './MissingSourceNotice';
import { TimerFields } from './TimerFields';

function ThresholdFields({ form, disabled }: RuleFieldsProps) {
  const { t } = useTranslation(['rules', 'measurements']);
  const draft = form.values;
  return (
    <>
      {draft.kind === 'sensor' && (
        <Select
          hideLabel
          label={t('fields.metric')}
          options={AIR_METRICS.map((value) => ({
            value,
            label: t(`measurements:metrics.${value}`),
          }))}
          disabled={disabled}
          value={draft.metric}
          onChange={(metric) => form.setValues(changeMetric(draft, metric))}
        />
      )}
      <Select
        hideLabel
        label={t('fields.comparator')}
        options={[
          { value: 'gt', label: t('comparators.gt') },
          { value: 'lt', label: t('comparators.lt') },
        ]}
        disabled={disabled}
        {...form.getFieldProps('comparator')}
      />
      <ClauseNumberField
        label={t('fields.threshold')}
        unit={METRIC_FORMATS[getThresholdMetric(draft)].unit}
        signed={draft.kind === 'meter' || draft.metric === 'temp'}
        disabled={disabled}
        {...form.getFieldProps('threshold', 'event.threshold')}
      />
    </>
  );
}

export function EventClause({ form, disabled }: RuleFieldsProps) {
  const { t } = useTranslation(['rules', 'automation']);
  const { listSources, getDefaultSourceId } = useRuleSources();
  const draft = form.values;
  const sources = listSources(draft.kind);
  const kindOptions = EVENT_KINDS.map((value) => ({
    value,
    label: t(`kinds.${value}.label`),
    description: t(`kinds.${value}.description`),
    icon: EVENT_ICONS[value].icon,
  }));

  return (
    <>
      <Clause label={t('clauses.when')}>
        <Select
          hideLabel
          label={t('fields.kind')}
          options={kindOptions}
          disabled={disabled}
          value={draft.kind}
          onChange={(kind) =>
            form.setValues(changeEventKind(draft, kind, getDefaultSourceId(kind)))
          }
        />
        {draft.kind === 'timer' ? (
          <TimerFields form={form} disabled={disabled} />
        ) : (
          <Select
            hideLabel
            label={t(`kinds.${draft.kind}.label`)}
            placeholder={t(`kinds.${draft.kind}.choose`)}
            options={sources.map(({ id, name }) => ({ value: id, label: name }))}
            disabled={disabled}
            {...form.getFieldProps('sourceId', 'event.sourceId')}
          />
        )}
        {hasThreshold(draft) && <ThresholdFields form={form} disabled={disabled} />}
        {draft.kind === 'input' && (
          <Select
            hideLabel
            label={t('fields.inputValue')}
            options={[
              { value: 1, label: t('inputChanges.on') },
              { value: 0, label: t('inputChanges.off') },
            ]}
            disabled={disabled}
            {...form.getFieldProps('inputValue')}
          />
        )}
      </Clause>
      {draft.kind === 'timer' && (
        <Clause label={t('clauses.on')}>
          <WeekdayPicker
            hideLabel
            label={t('automation:weekdays')}
            disabled={disabled}
            {...form.getFieldProps('weekdays', 'event.weekdays')}
          />
        </Clause>
      )}
      {draft.kind !== 'timer' && (
        <MissingSourceNotice
          kind={draft.kind}
          onCreated={(sourceId) => form.setValues({ sourceId })}
        />
      )}
    </>
  );
}
