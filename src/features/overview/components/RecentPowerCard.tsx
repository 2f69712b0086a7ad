import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRecentPower } from '@/features/history/hooks/useHistory';
import { createClosedBands, createLinePoints } from '@/features/history/lineData';
import { LineChart } from '@/shared/charts/LineChart';
import { Card } from '@/shared/components/Card';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { Text } from '@/shared/components/Text';

interface RecentPowerCardProps {
  locationId: string;
  hasCountedMeter: boolean;
  isLive: boolean;
}

export function RecentPowerCard({ locationId, hasCountedMeter, isLive }: RecentPowerCardProps) {
  const { t } = useTranslation('overview');
  const query = useRecentPower(locationId);
  return (
    <Card title={t('chart.title')} actions={<Text variant="caption">kW</Text>} style={styles.card}>
      <QueryBoundary query={query}>
        {({ start, end, points, closedIntervals }) => (
          <LineChart
            hasArea
            title={t('chart.description')}
            unit="kW"
            from={start}
            to={end}
            series={[{ label: t('tiles.power'), points: createLinePoints(points) }]}
            bands={createClosedBands(closedIntervals)}
            marksLatest={isLive}
            emptyMessage={hasCountedMeter ? undefined : t('chart.noMeter')}
          />
        )}
      </QueryBoundary>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, maxHeight: 720 },
});
