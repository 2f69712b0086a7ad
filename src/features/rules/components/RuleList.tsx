import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { useSelection } from '@/shared/hooks/useSelection';
import type { Rule } from '@watthall/core/rules/schemas';

import { useSaveRuleOrder, useSetRuleEnabled } from '../hooks/useRules';
import { useRuleStatus } from '../hooks/useRuleStatus';
import { EVENT_ICONS } from '../icons';

interface RuleListProps {
  rules: Rule[];
  highlightedId: string | undefined;
}

export function RuleList({ rules, highlightedId }: RuleListProps) {
  const { t } = useTranslation(['rules', 'common']);
  const { canOperate, isOffline } = usePermissions();
  const { selectItem } = useSelection();
  const { describeStatus } = useRuleStatus();
  const enabledMutation = useSetRuleEnabled();
  const orderMutation = useSaveRuleOrder();
  const [isOrderModeChosen, setIsOrderModeChosen] = useState(false);
  const canReorder = canOperate && rules.length > 1;
  const isReordering = canReorder && isOrderModeChosen;

  function moveRule(rule: Rule, newIndex: number) {
    const ruleIds = rules.map(({ id }) => id).filter((id) => id !== rule.id);
    ruleIds.splice(newIndex, 0, rule.id);
    orderMutation.mutate(ruleIds);
  }

  function renderOrderButtons(rule: Rule, index: number) {
    const disabled = isOffline || orderMutation.isPending;
    return (
      <>
        <IconButton
          icon="arrow-up"
          label={t('order.moveUp', { name: rule.name })}
          disabled={disabled || index === 0}
          onPress={() => moveRule(rule, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('order.moveDown', { name: rule.name })}
          disabled={disabled || index === rules.length - 1}
          onPress={() => moveRule(rule, index + 1)}
        />
      </>
    );
  }

  function renderEnabledSwitch({ id, name, enabled }: Rule) {
    const isSaving = enabledMutation.isPending && enabledMutation.variables.id === id;
    return (
      <Switch
        hideLabel
        label={t('enable', { name })}
        value={enabled}
        disabled={isOffline || isSaving}
        onChange={(value) => enabledMutation.mutate({ id, enabled: value })}
      />
    );
  }

  return (
    <ListCard
      title={t('common:tabs.rules')}
      subtitle={t('order.hint')}
      actions={
        canReorder && (
          <IconButton
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            variant={isReordering ? 'primary' : 'secondary'}
            label={t(isReordering ? 'order.finish' : 'order.change')}
            onPress={() => setIsOrderModeChosen(!isReordering)}
          />
        )
      }
      data={rules}
      keyExtractor={({ id }) => id}
      renderItem={({ item: rule, index }) => (
        <ListRow
          testID="rule-row"
          icon={EVENT_ICONS[rule.event.kind].icon}
          tone={rule.enabled ? EVENT_ICONS[rule.event.kind].tone : 'neutral'}
          title={rule.name}
          subtitle={describeStatus(rule)}
          control={
            canOperate &&
            (isReordering ? renderOrderButtons(rule, index) : renderEnabledSwitch(rule))
          }
          selected={rule.id === highlightedId}
          onPress={() => selectItem(rule.id)}
        />
      )}
      ListEmptyComponent={<Text muted>{t('empty.title')}</Text>}
    />
  );
}
