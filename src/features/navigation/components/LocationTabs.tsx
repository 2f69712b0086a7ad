import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Tabs, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationProvider } from '@/features/locations/components/LocationProvider';
import { guardNavigation, useHasUnsavedChanges } from '@/lib/forms/unsavedChanges';
import { createTabOptions, PillTabBar } from '@/shared/components/PillTabBar';
import { useSelection } from '@/shared/hooks/useSelection';

export function LocationTabs() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const navigation = useNavigation();
  const { selectedId, replaceSelection } = useSelection();

  // A link also copies `selected` to this layout's route, from where it would reach every tab's URL.
  useEffect(() => {
    if (selectedId) replaceSelection(null);
  }, [selectedId, replaceSelection]);
  usePreventRemove(useHasUnsavedChanges(), ({ data }) =>
    guardNavigation(() => navigation.dispatch(data.action)),
  );

  return (
    <LocationProvider key={id} locationId={id}>
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <PillTabBar {...props} sharedParams={{ id }} />}
      >
        <Tabs.Screen
          name="index"
          options={createTabOptions(t('tabs.overview'), 'grid', 'grid-outline')}
        />
        <Tabs.Screen
          name="devices"
          options={createTabOptions(t('tabs.devices'), 'bulb', 'bulb-outline')}
        />
        <Tabs.Screen
          name="sensors"
          options={createTabOptions(t('tabs.sensors'), 'leaf', 'leaf-outline')}
        />
        <Tabs.Screen
          name="schedules"
          options={createTabOptions(t('tabs.schedules'), 'calendar', 'calendar-outline')}
        />
        <Tabs.Screen
          name="rules"
          options={createTabOptions(t('tabs.rules'), 'git-branch', 'git-branch-outline')}
        />
        <Tabs.Screen
          name="reports"
          options={createTabOptions(t('tabs.reports'), 'bar-chart', 'bar-chart-outline')}
        />
        <Tabs.Screen
          name="settings"
          options={createTabOptions(t('tabs.settings'), 'settings', 'settings-outline')}
        />
        <Tabs.Screen name="controllers" />
      </Tabs>
    </LocationProvider>
  );
}
