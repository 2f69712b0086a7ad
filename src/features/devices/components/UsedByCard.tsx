import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useGroups } from '@/features/groups/hooks/useGroups';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { useRules } from '@/features/rules/hooks/useRules';
import { useRuleSummary } from '@/features/rules/hooks/useRuleSummary';
import { useSchedules } from '@/features/schedules/hooks/useSchedules';
import { useScheduleSummary } from '@/features/schedules/hooks/useScheduleSummary';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import { expandTargets } from '@watthall/core/groups/targets';
import type { Rule } from '@watthall/core/rules/schemas';
import type { Schedule } from '@watthall/core/schedules/schemas';

import { USAGE_ICONS } from '../icons';

/** The schedules and rules that refer to `usedId`, directly or through a group, as one query. */
function useReferences(usedId: string) {
  const queries = [useGroups(), useSchedules(), useRules()] as const;
  const [{ data: groups }, { data: schedules }, { data: rules }] = queries;

  const isTarget = (targetIds: string[]) =>
    targetIds.includes(usedId) || expandTargets(targetIds, groups ?? []).includes(usedId);
  const isSource = ({ event }: Rule) => event.kind !== 'timer' && event.sourceId === usedId;

  return {
    data: groups &&
      schedules &&
      rules && {
        schedules: schedules.filter(({ targetIds }) => isTarget(targetIds)),
        rules: rules.filter((rule) => isSource(rule) || isTarget(rule.action.targetIds)),
      },
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}

interface ReferenceRowProps {
  kind: 'schedule' | 'rule';
  record: Schedule | Rule;
  summary: string;
}

function ReferenceRow({ kind, record, summary }: ReferenceRowProps) {
  const { t } = useTranslation('devices');
  const location = useCurrentLocation();
  return (
    <ListRow
      {...USAGE_ICONS[kind]}
      title={record.name}
      subtitle={summary}
      trailing={!record.enabled && <Badge label={t('usedBy.disabled')} />}
      onPress={() => openLocation(location.id, `${kind}s`, record.id)}
    />
  );
}

/** `usedId` is the id of a device or group. */
export function UsedByCard({ usedId, style }: { usedId: string; style?: ViewStyle }) {
  const { t } = useTranslation('devices');
  const { summarizeSchedule } = useScheduleSummary();
  const { summarizeRule } = useRuleSummary();
  const query = useReferences(usedId);

  return (
    <Card title={t('usedBy.title')} style={style}>
      <QueryBoundary query={query}>
        {({ schedules, rules }) => (
          <View>
            {schedules.length + rules.length === 0 && <Text muted>{t('usedBy.none')}</Text>}
            {schedules.map((schedule) => (
              <ReferenceRow
                key={schedule.id}
                kind="schedule"
                record={schedule}
                summary={summarizeSchedule(schedule)}
              />
            ))}
            {rules.map((rule) => (
              <ReferenceRow key={rule.id} kind="rule" record={rule} summary={summarizeRule(rule)} />
            ))}
          </View>
        )}
      </QueryBoundary>
    </Card>
  );
}
