import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { useRuleSummary } from '@/features/rules/hooks/useRuleSummary';
import { useScheduleSummary } from '@/features/schedules/hooks/useScheduleSummary';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import type { Rule } from '@watthall/core/rules/schemas';
import type { Schedule } from '@watthall/core/schedules/schemas';

import { useReferences } from '../hooks/useReferences';
import { USAGE_ICONS } from '../icons';

interface ReferenceRowProps {
  kind: 'schedule' | 'rule';
  record: Schedule | Rule;
  summary: string;
}

function ReferenceRow({ kind, record, summary }: ReferenceRowProps) {
  const { t } = useTranslation('automation');
  const location = useCurrentLocation();
  return (
    <ListRow
      {...USAGE_ICONS[kind]}
      title={record.name}
      subtitle={summary}
      trailing={!record.enabled && <Badge label={t('disabled')} />}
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
