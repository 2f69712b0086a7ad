import { useIsFocused } from '@react-navigation/native';
import type { ComponentType } from 'react';

import { BillsSection } from '@/features/bills/components/BillsSection';
import { EnergyMixSection } from '@/features/energyMix/components/EnergyMixSection';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useLocation } from '@/features/locations/hooks/useLocations';
import { SocialSection } from '@/features/social/components/SocialSection';
import { SplitView } from '@/shared/components/SplitView';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';

import { SETTINGS_SECTIONS, type SettingsSection } from '../sections';
import { ClosedDaysSection } from './ClosedDaysSection';
import { GeneralSection } from './GeneralSection';
import { HoursSection } from './HoursSection';
import { SettingsMenu } from './SettingsMenu';

const MENU_WIDTH = 340;

const SECTION_COMPONENTS: Record<SettingsSection, ComponentType> = {
  general: GeneralSection,
  hours: HoursSection,
  closedDays: ClosedDaysSection,
  energyMix: EnergyMixSection,
  bills: BillsSection,
  social: SocialSection,
};

export function LocationSettingsScreen() {
  const { isWide } = useLayout();
  const { selectedId, selectItem } = useSelection();
  const section = SETTINGS_SECTIONS.find((name) => name === selectedId) ?? 'general';
  const Section = SECTION_COMPONENTS[section];
  // Polling brings other people's edits into the open form.
  useLocation(useCurrentLocation().id, { isPolling: useIsFocused() });

  return (
    <LocationPage scroll={false}>
      <SplitView
        listWidth={MENU_WIDTH}
        list={<SettingsMenu selectedSection={isWide ? section : null} onSelect={selectItem} />}
        detail={<Section />}
      />
    </LocationPage>
  );
}
