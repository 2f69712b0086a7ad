import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EditorFooter } from '@/features/automation/components/EditorFooter';
import { EditorHeader } from '@/features/automation/components/EditorHeader';
import { SaveButton } from '@/features/automation/components/SaveButton';
import { SyncErrorNotice } from '@/features/automation/components/SyncStatus';
import { useConfirmedDeletion } from '@/features/automation/hooks/useConfirmedDeletion';
import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { useVersionedForm } from '@/lib/forms/useVersionedForm';
import { queryKeys } from '@/lib/queryKeys';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { SaveNotice } from '@/shared/components/SaveNotice';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { Touchable } from '@/shared/components/Touchable';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';
import {
  createRuleDraft,
  createRuleInput,
  EMPTY_RULE_DRAFT,
  hasThreshold,
  type RuleDraft,
} from '@watthall/core/rules/draft';
import { ruleInputSchema, type Rule } from '@watthall/core/rules/schemas';

import { useSaveRule } from '../hooks/useRules';
import { useRuleStatus } from '../hooks/useRuleStatus';
import { useTargetProblem } from '../hooks/useTargetProblem';
import { deleteRule } from '../services/rules.service';
import { ActionClause } from './ActionClause';
import { DurationClause } from './DurationClause';
import { EventClause } from './EventClause';
import { ThresholdOptions } from './ThresholdOptions';
import { TryOutCard } from './TryOutCard';

/** The list's switch saves `enabled` separately. */
const ruleFormSchema = ruleInputSchema.omit({ enabled: true });

interface RuleBuilderProps {
  /** Undefined for a new rule, which starts from `initialDraft`. */
  rule?: Rule;
  initialDraft?: RuleDraft;
  onCancel?: () => void;
}

export function RuleBuilder({ rule, initialDraft = EMPTY_RULE_DRAFT, onCancel }: RuleBuilderProps) {
  const { t } = useTranslation(['rules', 'automation', 'common']);
  const { replaceSelection } = useSelection();
  const { isWide } = useLayout();
  const { describeStatus } = useRuleStatus();
  const { mutateAsync: saveRecord } = useSaveRule(rule?.id);
  const { confirmDeletion, isDeleting } = useConfirmedDeletion({
    message: t('deleteMessage'),
    queryKey: queryKeys.rules.all,
    deleteRecord: deleteRule,
  });
  const form = useVersionedForm({
    schema: ruleFormSchema,
    latest: { values: rule ? createRuleDraft(rule) : initialDraft, version: rule?.version },
    toInput: createRuleInput,
    saveRecord,
    onSuccess: ({ id }) => replaceSelection(id),
  });
  const targetProblem = useTargetProblem(form.values);
  const isSaveBlocked = targetProblem !== undefined;
  const [showsOptions, setShowsOptions] = useState(false);
  const disabled = useIsOffline() || form.isSubmitting;

  const hasOptionError = Boolean(
    (rule && form.errors.name) ?? form.errors['event.deadBand'] ?? form.errors['event.delayMin'],
  );
  if (hasOptionError && !showsOptions) setShowsOptions(true);

  const nameField = (
    <TextField label={t('automation:name')} disabled={disabled} {...form.getFieldProps('name')} />
  );
  const optionsToggle = (
    <Touchable
      aria-expanded={showsOptions}
      onPress={() => setShowsOptions(!showsOptions)}
      style={styles.optionsToggle}
    >
      <Text variant="caption">{t(showsOptions ? 'fewerOptions' : 'moreOptions')}</Text>
    </Touchable>
  );

  return (
    <>
      <Card>
        <EditorHeader
          title={rule?.name ?? t('add')}
          badges={isWide && rule && !rule.enabled && <Badge label={t('automation:disabled')} />}
          actions={
            <>
              {rule && (
                <Button
                  label={t('common:actions.delete')}
                  loading={isDeleting}
                  disabled={disabled}
                  onPress={() => confirmDeletion(rule)}
                />
              )}
              {onCancel && (
                <Button
                  label={t('common:actions.cancel')}
                  onPress={() => guardNavigation(onCancel)}
                />
              )}
              <SaveButton form={form} disabled={isSaveBlocked} />
            </>
          }
        />
        {rule && !isWide && <Text variant="caption">{describeStatus(rule)}</Text>}
        <SaveNotice form={form} />
        <SyncErrorNotice syncStatus={rule?.syncStatus} />
        {!rule && nameField}
        <EventClause form={form} disabled={disabled} />
        <ActionClause form={form} disabled={disabled} />
        {targetProblem ? <Notice tone="danger">{targetProblem}</Notice> : null}
        <DurationClause form={form} disabled={disabled} trailing={optionsToggle} />
        {showsOptions && (
          <>
            {hasThreshold(form.values) && <ThresholdOptions form={form} disabled={disabled} />}
            {rule && nameField}
            <Text variant="caption">{t('controllerHint')}</Text>
          </>
        )}
        <EditorFooter form={form} label={t('save')} disabled={isSaveBlocked} />
      </Card>
      <TryOutCard
        ruleInput={createRuleInput(form.values)}
        lastFiredAt={rule?.lastFiredAt ?? null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  optionsToggle: { marginLeft: 'auto' },
});
