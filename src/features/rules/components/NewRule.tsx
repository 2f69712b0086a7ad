import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { EMPTY_RULE_DRAFT, type RuleDraft } from '@watthall/core/rules/draft';
import { STARTER_DRAFTS, STARTER_IDS } from '@watthall/core/rules/starters';

import { useRuleSources } from '../hooks/useRuleSources';
import { EVENT_ICONS } from '../icons';
import { RuleBuilder } from './RuleBuilder';

/** Offers the starters, and then the builder for the chosen one. */
export function NewRule() {
  const { t } = useTranslation('rules');
  const { getDefaultSourceId } = useRuleSources();
  const [initialDraft, setInitialDraft] = useState<RuleDraft | null>(null);

  function startRule(draft: RuleDraft, name: string) {
    setInitialDraft({ ...draft, name, sourceId: getDefaultSourceId(draft.kind) });
  }

  if (initialDraft)
    return <RuleBuilder initialDraft={initialDraft} onCancel={() => setInitialDraft(null)} />;
  return (
    <Card title={t('add')} subtitle={t('starters.hint')}>
      <View>
        {STARTER_IDS.map((id) => (
          <ListRow
            key={id}
            {...EVENT_ICONS[STARTER_DRAFTS[id].kind]}
            title={t(`starters.${id}.name`)}
            subtitle={t(`starters.${id}.description`)}
            onPress={() => startRule(STARTER_DRAFTS[id], t(`starters.${id}.name`))}
          />
        ))}
        <ListRow
          icon="create"
          title={t('starters.blank.name')}
          subtitle={t('starters.blank.description')}
          onPress={() => startRule(EMPTY_RULE_DRAFT, '')}
        />
      </View>
    </Card>
  );
}
