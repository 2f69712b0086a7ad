import { useTranslation } from 'react-i18next';

import type { DeviceStatus } from '@/features/commands/deviceStatus';
import { useControlState } from '@/features/commands/hooks/useControlState';
import { useUnitStatus } from '@/features/sensors/hooks/useUnitStatus';
import type { Tone } from '@/lib/theme';
import { useMeasurementText } from '@/shared/measurements/useMeasurementText';
import type { Device } from '@watthall/core/devices/schemas';
import { getConnectionProblem } from '@watthall/core/live/attention';

import { DeviceRowContent, type BadgeKind } from './DeviceRowContent';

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

export function DeviceRow({ device, selected }: { device: Device; selected?: boolean }) {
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
    <DeviceRowContent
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
