import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useLive } from '@/features/live/hooks/useLive';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';
import type { Device } from '@watthall/core/devices/schemas';

import { useRecentActivity } from '../hooks/useActivity';
import { ActivityRow } from './ActivityRow';
import { ActivitySheet } from './ActivitySheet';

export function ActivityCard({ device, style }: { device: Device; style?: ViewStyle }) {
  const { t } = useTranslation('devices');
  const { localTime } = useLive();
  const query = useRecentActivity(device.id);
  const [isLogOpen, setIsLogOpen] = useState(false);

  return (
    <Card title={t('activity.title')} style={style}>
      <QueryBoundary query={query}>
        {({ items, nextCursor }) => (
          <View>
            {items.length === 0 && <Text muted>{t('activity.empty')}</Text>}
            {items.map((entry) => (
              <ActivityRow key={entry.id} entry={entry} now={localTime} />
            ))}
            {nextCursor !== null && (
              <Button
                variant="text"
                label={t('activity.showAll')}
                onPress={() => setIsLogOpen(true)}
              />
            )}
          </View>
        )}
      </QueryBoundary>
      {isLogOpen && <ActivitySheet device={device} onClose={() => setIsLogOpen(false)} />}
    </Card>
  );
}
