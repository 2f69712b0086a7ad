import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { AutomationPage } from '@/features/automation/components/AutomationPage';

import { useRules } from '../hooks/useRules';
import { NewRule } from './NewRule';
import { RuleBuilder } from './RuleBuilder';
import { RuleList } from './RuleList';
import { RuleView } from './RuleView';

export function RulesScreen() {
  const { t } = useTranslation('rules');
  const { canOperate } = usePermissions();
  const query = useRules({ isPolling: useIsFocused() });
  const Detail = canOperate ? RuleBuilder : RuleView;
  return (
    <AutomationPage
      query={query}
      addLabel={t('add')}
      emptyState={{ icon: 'git-branch', title: t('empty.title'), message: t('empty.message') }}
      listWidth="32.5%"
      newRecordEditor={<NewRule />}
      renderList={(rules, highlightedId) => (
        <RuleList rules={rules} highlightedId={highlightedId} />
      )}
      renderDetail={(rule) => <Detail key={rule.id} rule={rule} />}
    />
  );
}
