import { StyleSheet } from 'react-native';

import { DeviceControls } from '@/features/commands/components/DeviceControls';
import { Readout } from '@/features/commands/components/Readout';
import { useControlState } from '@/features/commands/hooks/useControlState';
import { sendDeviceCommand } from '@/features/commands/services/sendCommand';
import { DeviceHistory } from '@/features/history/components/DeviceHistory';
import { UnitSummaryCard } from '@/features/sensors/components/UnitSummaryCard';
import { UnitSetupCard } from '@/features/units/components/UnitSetupCard';
import { Columns } from '@/shared/components/Columns';
import { Switch } from '@/shared/components/Switch';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Device } from '@watthall/core/devices/schemas';

import { ActivityCard } from './ActivityCard';
import { ReasonNotice } from './ReasonNotice';
import { UsedByCard } from './UsedByCard';

const MIN_CARD_WIDTH = 280;

interface DeviceDetailProps {
  device: Device;
}

function MeterCards({ device }: DeviceDetailProps) {
  const { formatMetricNumber } = useMeasurementText();
  const powerKw = device.reachable ? device.readings.kW : null;
  return (
    <>
      <UnitSummaryCard unit={device}>
        <Readout value={formatMetricNumber('kW', powerKw)} unit={METRIC_FORMATS.kW.unit} />
      </UnitSummaryCard>
      <DeviceHistory device={device} />
      <UsedByCard usedId={device.id} />
      <UnitSetupCard unit={device} type={device.type} />
    </>
  );
}

function SwitchableDeviceCards({ device }: DeviceDetailProps) {
  const { canOperate, getStatus, acceptsCommands } = useControlState();
  const { displayedOutput, hold } = getStatus(device);
  const isAdjustable = canOperate && displayedOutput !== null && acceptsCommands(device);
  const deviceSwitch = canOperate && displayedOutput && (
    <Switch
      hideLabel
      label={device.name}
      value={displayedOutput.state === 'on'}
      disabled={!acceptsCommands(device)}
      onChange={(isOn) => sendDeviceCommand(device, { action: isOn ? 'on' : 'off', hold })}
    />
  );
  return (
    <>
      <UnitSummaryCard unit={device} actions={deviceSwitch}>
        {/* The key discards a drag whose slider is disabled or removed before its release. */}
        <DeviceControls key={String(isAdjustable)} device={device} />
        <ReasonNotice device={device} />
      </UnitSummaryCard>
      <Columns minColumnWidth={MIN_CARD_WIDTH}>
        <UsedByCard usedId={device.id} style={styles.columnCard} />
        <ActivityCard device={device} style={styles.columnCard} />
      </Columns>
      <DeviceHistory device={device} />
      <UnitSetupCard unit={device} type={device.type} />
    </>
  );
}

export function DeviceDetail({ device }: DeviceDetailProps) {
  if (device.type === 'meter') return <MeterCards device={device} />;
  return <SwitchableDeviceCards device={device} />;
}

const styles = StyleSheet.create({
  columnCard: { flexGrow: 1 },
});
