import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useAlertChannel } from '@/features/alerts/hooks/useAlertChannel';
import { useUnreadAlertCount } from '@/features/alerts/hooks/useAlerts';
import { createTabOptions, PillTabBar } from '@/shared/components/PillTabBar';

import { useAnchorParamReset } from '../hooks/useAnchorParamReset';

const MAX_BADGE_COUNT = 99;

function formatBadge(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function MainTabs() {
  const { t } = useTranslation();
  const { canAdminister } = usePermissions();
  const unreadAlertCount = useUnreadAlertCount();
  useAlertChannel();
  useAnchorParamReset();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <PillTabBar {...props} />}>
      <Tabs.Screen
        name="index"
        options={createTabOptions(t('tabs.locations'), 'map', 'map-outline')}
      />
      <Tabs.Screen
        name="reports"
        options={createTabOptions(t('tabs.reports'), 'bar-chart', 'bar-chart-outline')}
      />
      <Tabs.Screen
        name="alerts"
        options={{
          ...createTabOptions(t('tabs.alerts'), 'notifications', 'notifications-outline'),
          tabBarBadge: formatBadge(unreadAlertCount),
        }}
      />
      <Tabs.Protected guard={canAdminister}>
        <Tabs.Screen
          name="team"
          options={createTabOptions(t('tabs.team'), 'people', 'people-outline')}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="settings"
        options={createTabOptions(t('tabs.settings'), 'settings', 'settings-outline')}
      />
    </Tabs>
  );
}
