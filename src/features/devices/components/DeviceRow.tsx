import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DeviceStatus } from '@/features/commands/deviceStatus';
import { useControlState } from '@/features/commands/hooks/useControlState';
import { sendDeviceCommand } from '@/features/commands/services/sendCommand';
import { useUnitStatus } from '@/features/sensors/hooks/useUnitStatus';
import type { Tone } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Device } from '@watthall/core/devices/schemas';
import { getConnectionProblem } from '@watthall/core/live/attention';

import { DEVICE_ICONS } from '../icons';

/** In a narrower window, the list beside the detail is about as wide as a phone. */
const MIN_SINGLE_LINE_WINDOW_WIDTH = 1200;

const BADGE_TONES = {
  pending: 'warning',
  unconfirmed: 'warning',
  noResponse: 'danger',
  held: 'warning',
  rule: 'info',
  unreachable: 'neutral',
  neverSeen: 'neutral',
  notConnected: 'neutral',
} as const satisfies Record<string, Tone>;
type BadgeKind = keyof typeof BADGE_TONES;

function getBadgeKind(device: Device, status: DeviceStatus): BadgeKind | null {
  const { commandStatus, confirmedOutput, causeKind } = status;
  if (device.type === 'meter') return getConnectionProblem(device);
  if (commandStatus && commandStatus !== 'confirmed') return commandStatus;
  if (!confirmedOutput) return getConnectionProblem(device) ?? 'neverSeen';
  if (device.writeFailedAt) return 'noResponse';
  if (causeKind === 'hold') return 'held';
  return causeKind === 'rule' ? 'rule' : null;
}

function getIconTone(device: Device, { confirmedOutput }: DeviceStatus): Tone {
  if (getConnectionProblem(device) === 'unreachable') return 'danger';
  if (device.type === 'meter') return device.reachable ? 'info' : 'neutral';
  return confirmedOutput?.state === 'on' ? 'success' : 'neutral';
}

interface DeviceRowProps {
  device: Device;
  selected?: boolean;
}

interface RowContentProps extends DeviceRowProps {
  modelText: string;
  lastSeenText: string;
  tone: Tone;
  badgeKind: BadgeKind | null;
  valueText: string | null;
  isValueMuted: boolean;
  /** Null hides the switch. */
  switchValue: boolean | null;
  disabled: boolean;
}

/** Every prop but `device` is a primitive, so that a poll re-renders only the rows that changed. */
const RowContent = memo(function RowContent({
  device,
  selected,
  modelText,
  lastSeenText,
  tone,
  badgeKind,
  valueText,
  isValueMuted,
  switchValue,
  disabled,
}: RowContentProps) {
  const { t } = useTranslation('devices');
  const { selectItem } = useSelection();
  const { isPhone, isWide } = useLayout();
  const { width } = useWindowDimensions();
  const isNarrow = isPhone || (isWide && width < MIN_SINGLE_LINE_WINDOW_WIDTH);
  const badge = badgeKind && (
    <Badge tone={BADGE_TONES[badgeKind]} label={t(`badges.${badgeKind}`)} />
  );

  // The badge replaces a line, since a row that grew would move the next switch under the finger.
  const narrowDetails = (
    <>
      <View style={styles.badgeLine}>
        {badge ?? (
          <Text variant="caption" numberOfLines={1}>
            {modelText}
          </Text>
        )}
      </View>
      <Text variant="caption">{lastSeenText}</Text>
    </>
  );
  return (
    <ListRow
      testID="device-row"
      icon={DEVICE_ICONS[device.type]}
      tone={tone}
      title={device.name}
      subtitle={isNarrow ? undefined : `${modelText} · ${lastSeenText}`}
      details={isNarrow && narrowDetails}
      selected={selected}
      onPress={() => selectItem(device.id)}
      trailing={
        <>
          {!isNarrow && badge}
          {valueText !== null && (
            <Text variant={isValueMuted ? 'caption' : 'strong'}>{valueText}</Text>
          )}
        </>
      }
      control={
        switchValue !== null && (
          <Switch
            // Without a key, a recycled row would animate its switch as if the device had changed.
            key={device.id}
            hideLabel
            label={device.name}
            value={switchValue}
            disabled={disabled}
            onChange={(isOn) => sendDeviceCommand(device, { action: isOn ? 'on' : 'off' })}
          />
        )
      }
    />
  );
});

export function DeviceRow({ device, selected }: DeviceRowProps) {
  const { t } = useTranslation(['devices', 'commands']);
  const { formatReading } = useMeasurementText();
  const { isLive, lastSeenText } = useUnitStatus(device);
  const { canOperate, getStatus, acceptsCommands } = useControlState();
  const status = getStatus(device);
  const output = device.type === 'meter' ? null : status.displayedOutput;
  const firmwareText = device.firmware && t('list.firmware', { version: device.firmware });
  const modelText = [t(`types.${device.type}`), firmwareText].filter(Boolean).join(' · ');

  function getValueText(): string | null {
    if (device.type === 'meter')
      return device.reachable ? formatReading('kW', device.readings.kW) : null;
    if (!output || status.commandStatus === 'pending') return null;
    return output.level ? String(output.level) : t(`commands:outputs.${output.state}`);
  }

  return (
    <RowContent
      device={device}
      selected={selected}
      modelText={modelText}
      lastSeenText={lastSeenText}
      tone={getIconTone(device, status)}
      badgeKind={getBadgeKind(device, status)}
      valueText={getValueText()}
      isValueMuted={!isLive || output?.state === 'off'}
      switchValue={canOperate && output ? output.state === 'on' : null}
      disabled={!acceptsCommands(device)}
    />
  );
}

const styles = StyleSheet.create({
  badgeLine: { minHeight: 26, flexDirection: 'row', alignItems: 'center' },
});
