import { useTranslation } from 'react-i18next';

import { SyncBadge } from '@/features/automation/components/SyncStatus';
import { useTargets } from '@/features/groups/hooks/useTargets';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { useSelection } from '@/shared/hooks/useSelection';
import type { Schedule } from '@watthall/core/schedules/schemas';

import { UpcomingClosedDays } from './UpcomingClosedDays';

interface ScheduleListProps {
  schedules: Schedule[];
  highlightedId: string | undefined;
}

export function ScheduleList({ schedules, highlightedId }: ScheduleListProps) {
  const { t } = useTranslation(['schedules', 'common']);
  const { listTargetDevices } = useTargets();
  const { selectItem } = useSelection();
  return (
    <ListCard
      title={t('common:tabs.schedules')}
      data={schedules}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, name, targetIds, enabled, syncStatus } }) => (
        <ListRow
          testID="schedule-row"
          icon="calendar"
          tone={enabled ? 'success' : 'neutral'}
          title={name}
          subtitle={t('deviceCount', { count: listTargetDevices(targetIds).length })}
          trailing={<SyncBadge enabled={enabled} syncStatus={syncStatus} />}
          selected={id === highlightedId}
          onPress={() => selectItem(id)}
        />
      )}
      ListEmptyComponent={<Text muted>{t('empty.title')}</Text>}
      ListFooterComponent={UpcomingClosedDays}
    />
  );
}
