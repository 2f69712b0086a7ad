import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLive } from '@/features/live/hooks/useLive';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { useFormatters } from '@/lib/format/useFormatters';
import { spacing } from '@/lib/theme';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

const MAX_PERIOD_COUNT = 3;

export function UpcomingClosedDays() {
  const { t } = useTranslation(['schedules', 'locationSettings']);
  const { formatDateRange } = useFormatters();
  const { id, closedDays } = useCurrentLocation();
  const today = useLive().localTime.slice(0, 10);
  const periods = closedDays
    .filter(({ to }) => to >= today)
    .sort((first, second) => first.from.localeCompare(second.from))
    .slice(0, MAX_PERIOD_COUNT);
  const openSettings = () => openLocation(id, 'settings', 'closedDays');

  return (
    <View style={styles.section}>
      <SectionHeader title={t('locationSettings:sections.closedDays')} />
      <View>
        {periods.map(({ name, from, to }, index) => (
          <ListRow
            key={index}
            icon="moon"
            title={name}
            subtitle={formatDateRange(from, to)}
            onPress={openSettings}
          />
        ))}
        {periods.length === 0 && (
          <ListRow
            icon="moon"
            title={t('closedDays.none')}
            subtitle={t('closedDays.noneHint')}
            onPress={openSettings}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xl },
});
