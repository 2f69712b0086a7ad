import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Sheet } from '@/shared/components/Sheet';
import { VirtualList } from '@/shared/components/VirtualList';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import type { Device } from '@watthall/core/devices/schemas';

import { useActivityLog } from '../hooks/useActivity';
import { ActivityRow } from './ActivityRow';

export function ActivitySheet({ device, onClose }: { device: Device; onClose: () => void }) {
  const { t } = useTranslation(['devices', 'common']);
  const { localTime } = useLive();
  const isOffline = useIsOffline();
  const query = useActivityLog(device.id);

  const loadMoreButton = (
    <Button
      label={t('common:actions.loadMore')}
      loading={query.isFetchingNextPage}
      disabled={isOffline}
      onPress={query.fetchNextPage}
    />
  );
  return (
    <Sheet title={t('activity.title')} subtitle={device.name} scroll={false} onClose={onClose}>
      <QueryBoundary query={query}>
        {(entries) => (
          <VirtualList
            data={entries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ActivityRow entry={item} now={localTime} />}
            contentContainerStyle={{ paddingHorizontal: spacing.md }}
            ListFooterComponent={query.hasNextPage ? loadMoreButton : null}
          />
        )}
      </QueryBoundary>
    </Sheet>
  );
}
