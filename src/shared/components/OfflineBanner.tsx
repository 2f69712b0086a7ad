import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';

import { Notice } from './Notice';
import { Text } from './Text';

function getLastUpdate(queryClient: QueryClient): string | undefined {
  const updateTimes = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.state.dataUpdatedAt);
  const lastUpdateTime = Math.max(0, ...updateTimes);
  return lastUpdateTime > 0 ? formatISO(lastUpdateTime) : undefined;
}

/** `updatedAt` defaults to the time of the last successful query. */
export function OfflineBanner({ updatedAt }: { updatedAt?: string }) {
  const { t } = useTranslation();
  const { formatNearbyTime } = useFormatters();
  const queryClient = useQueryClient();
  const [mountedAt] = useState(() => formatISO(Date.now()));
  const lastUpdate = updatedAt ?? getLastUpdate(queryClient);
  return (
    <Notice tone="warning" icon="cloud-offline">
      <Text variant="strong" tone="warning">
        {lastUpdate
          ? t('states.offlineSince', { time: formatNearbyTime(lastUpdate, mountedAt) })
          : t('states.offline')}
      </Text>
    </Notice>
  );
}
