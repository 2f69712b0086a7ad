import { StyleSheet, View } from 'react-native';

import { useLive } from '@/features/live/hooks/useLive';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { AddUnitSheet } from '@/features/units/components/AddUnitSheet';
import { useAddUnitAction } from '@/features/units/hooks/useAddUnitAction';
import { spacing } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { Columns } from '@/shared/components/Columns';
import { useLayout } from '@/shared/hooks/useLayout';

import { hasCountedMeter, isPowerLive } from '../liveFigures';
import { AirTile } from './AirTile';
import { AttentionSection } from './AttentionSection';
import { PowerTile, TodayTile } from './EnergyTiles';
import { NowAndNextSection } from './NowAndNextSection';
import { RecentPowerCard } from './RecentPowerCard';
import { SetupSection } from './SetupSection';
import { UtilizationTile, WhileClosedTile } from './UsageTiles';

export function OverviewScreen() {
  const { isPhone, isWide, gap } = useLayout();
  const { id } = useCurrentLocation();
  const live = useLive();
  const addUnitAction = useAddUnitAction('device');
  const hasUnits = live.devices.length + live.sensors.length + live.inputs.length > 0;
  // On a narrow screen, the setup steps come before the empty chart.
  const stackDirection = hasUnits ? 'column' : 'column-reverse';

  return (
    <LocationPage>
      <Columns>
        <PowerTile />
        <TodayTile />
        {!isPhone && <UtilizationTile />}
        {!isPhone && <AirTile />}
      </Columns>
      <View style={[isWide ? styles.panes : { flexDirection: stackDirection }, { gap }]}>
        <View style={isWide && styles.chartPane}>
          <RecentPowerCard
            locationId={id}
            hasCountedMeter={hasCountedMeter(live)}
            isLive={isPowerLive(live)}
          />
        </View>
        <Card style={[styles.statusCard, isWide && styles.statusPane]}>
          {hasUnits ? (
            <>
              <NowAndNextSection />
              <AttentionSection />
            </>
          ) : (
            <SetupSection addDeviceProps={addUnitAction.buttonProps} />
          )}
        </Card>
      </View>
      {isPhone && hasUnits && (
        <Columns>
          <WhileClosedTile />
          <AirTile />
        </Columns>
      )}
      {addUnitAction.sheetProps && <AddUnitSheet {...addUnitAction.sheetProps} />}
    </LocationPage>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, flexDirection: 'row' },
  chartPane: { flex: 1 },
  statusPane: { width: '34.5%', minWidth: 340 },
  statusCard: { gap: spacing.lg },
});
