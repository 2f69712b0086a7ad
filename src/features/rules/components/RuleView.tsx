import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncErrorNotice } from '@/features/automation/components/SyncStatus';
import { useWeekdaysText } from '@/features/automation/hooks/useWeekdaysText';
import { useActionText } from '@/features/commands/hooks/useActionText';
import { useTargets } from '@/features/groups/hooks/useTargets';
import { useFormatters } from '@/lib/format/useFormatters';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { canRepeat, createRuleDraft } from '@watthall/core/rules/draft';
import type { Rule } from '@watthall/core/rules/schemas';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { useRearmText } from '../hooks/useRearmText';
import { useRuleSources } from '../hooks/useRuleSources';
import { useRuleStatus } from '../hooks/useRuleStatus';
import { useRuleSummary } from '../hooks/useRuleSummary';
import { TryOutCard } from './TryOutCard';

function ClauseText({ label, parts }: { label: string; parts: string[] }) {
  return (
    <Row style={styles.clause}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <Text style={styles.text}>{parts.join(' · ')}</Text>
    </Row>
  );
}

/** The read-only detail for viewers. */
export function RuleView({ rule }: { rule: Rule }) {
  const { t } = useTranslation('rules');
  const { formatDuration } = useFormatters();
  const { describeAction } = useActionText();
  const { describeEvent } = useRuleSummary();
  const { describeStatus } = useRuleStatus();
  const { formatWeekdays } = useWeekdaysText();
  const { findSource } = useRuleSources();
  const draft = createRuleDraft(rule);
  const rearmText = useRearmText(draft);
  const targetNames = useTargets()
    .listTargetOptions(draft.targetIds)
    .map(({ label }) => label);

  function listEventParts(): string[] {
    const eventText = describeEvent(rule.event);
    if (draft.kind === 'timer') return [eventText, formatWeekdays(draft.weekdays)];
    const source = findSource(draft.kind, draft.sourceId);
    if (draft.kind === 'input' || !source) return [eventText];
    if (!draft.delayMin) return [source.name, eventText];
    return [
      source.name,
      eventText,
      t('view.delay', { duration: formatDuration(draft.delayMin * MINUTE_MS) }),
    ];
  }

  function listDurationParts(): string[] {
    const duration = draft.durationMin
      ? formatDuration(draft.durationMin * MINUTE_MS)
      : t('view.noDuration');
    const parts = [duration, t(`activeHours.${draft.activeHours}`)];
    return canRepeat(draft) && draft.repeatWhileTrue ? [...parts, t('view.repeats')] : parts;
  }

  return (
    <>
      <Card title={rule.name} subtitle={describeStatus(rule)}>
        <SyncErrorNotice syncStatus={rule.syncStatus} />
        <ClauseText label={t('clauses.when')} parts={listEventParts()} />
        <ClauseText
          label={t('clauses.then')}
          parts={[targetNames.join(', '), describeAction(rule.action)]}
        />
        <ClauseText label={t('clauses.for')} parts={listDurationParts()} />
        {rearmText ? <Text variant="caption">{rearmText}</Text> : null}
      </Card>
      <TryOutCard ruleInput={rule} lastFiredAt={rule.lastFiredAt} />
    </>
  );
}

const styles = StyleSheet.create({
  clause: { alignItems: 'baseline' },
  label: { minWidth: 52 },
  text: { flex: 1 },
});
