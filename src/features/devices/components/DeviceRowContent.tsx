import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sendDeviceCommand } from '@/features/commands/services/sendCommand';
import { spacing, type Tone } from '@/lib/theme';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';
import type { Device } from '@watthall/core/devices/schemas';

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
export type BadgeKind = keyof typeof BADGE_TONES;

interface DeviceRowContentProps {
  device: Device;
  selected?: boolean;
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
export const DeviceRowContent = memo(function DeviceRowContent({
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
}: DeviceRowContentProps) {
  const { t } = useTranslation('devices');
  const { selectItem } = useSelection();
  const { isPhone, isWide, hasLargeText } = useLayout();
  const { width } = useWindowDimensions();
  const isNarrow = isPhone || hasLargeText || (isWide && width < MIN_SINGLE_LINE_WINDOW_WIDTH);
  const badge = badgeKind && (
    <Badge tone={BADGE_TONES[badgeKind]} label={t(`badges.${badgeKind}`)} />
  );

  // The row's height must not depend on its status, or a command would move the switches below it.
  const details = isNarrow ? (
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
  ) : (
    <View style={styles.singleLine}>
      <Text variant="caption" numberOfLines={1} style={styles.model}>
        {modelText}
      </Text>
      <Text variant="caption" style={styles.lastSeen}>{`· ${lastSeenText}`}</Text>
    </View>
  );
  return (
    <ListRow
      testID="device-row"
      icon={DEVICE_ICONS[device.type]}
      tone={tone}
      title={device.name}
      details={details}
      selected={selected}
      onPress={() => selectItem(device.id)}
      trailing={
        <>
          {!isNarrow && badge}
          {(valueText !== null || isNarrow) && (
            <Text variant={isValueMuted ? 'caption' : 'strong'} style={styles.value}>
              {valueText}
            </Text>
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

const styles = StyleSheet.create({
  badgeLine: { minHeight: 26, flexDirection: 'row', alignItems: 'center' },
  singleLine: { flexDirection: 'row', columnGap: spacing.xs },
  model: { flexShrink: 1 },
  lastSeen: { flexShrink: 0, maxWidth: '100%' },
  // A narrow row reserves this width while a command is pending, so that its title does not rewrap.
  value: { minWidth: 28, textAlign: 'right' },
});
