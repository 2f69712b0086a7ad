import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useActionText } from '@/features/commands/hooks/useActionText';
import { useFormatters } from '@/lib/format/useFormatters';
import { fonts, useTheme, type Tone } from '@/lib/theme';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import type { SlotSegment } from '@watthall/core/schedules/editing';
import type { Slot } from '@watthall/core/schedules/schemas';

import { useSlotText } from '../hooks/useSlotText';
import type { WeekProps } from './weekProps';

export const SLOT_HEIGHT = 48;
export const SLOT_RADIUS = 12;
const MIN_HIGH_LEVEL = 50;

function getSlotTone({ action, level }: Slot): Tone {
  if (action === 'on') return 'success';
  if (action === 'off' || !level) return 'neutral';
  return level >= MIN_HIGH_LEVEL ? 'success' : 'info';
}

interface SlotBlockProps extends Pick<WeekProps, 'overlaps' | 'actions'> {
  segment: SlotSegment;
  hideText?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SlotBlock({ segment, overlaps, actions, hideText, style }: SlotBlockProps) {
  const { t } = useTranslation('schedules');
  const { tones } = useTheme();
  const { formatClockTime } = useFormatters();
  const { formatAction } = useActionText();
  const { formatTimeRange, formatSlotTime } = useSlotText();
  const { slot } = segment;
  const isOverlapping = overlaps.some((overlap) => overlap.slot === slot);
  const isContinuation = segment.weekday !== slot.weekday;
  const tone = isOverlapping ? 'danger' : getSlotTone(slot);

  const description = `${formatSlotTime(slot)}, ${formatAction(slot)}`;
  const label = isContinuation ? t('slot.continued', { slot: description }) : description;
  const blockStyle = [
    styles.block,
    { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground },
    isOverlapping && styles.overlapping,
    style,
  ];
  const content = !hideText && (
    <View style={styles.texts}>
      <Text variant="badge" tone={tone} numberOfLines={1} style={styles.action}>
        {formatAction(slot)}
      </Text>
      <Text variant="badge" tone={tone} numberOfLines={2} style={styles.time}>
        {isContinuation
          ? t('slot.until', { time: formatClockTime(slot.end) })
          : formatTimeRange(slot)}
      </Text>
    </View>
  );

  if (!actions || actions.disabled)
    return (
      <View accessible role="img" aria-label={label} style={blockStyle}>
        {content}
      </View>
    );
  return (
    <Touchable aria-label={label} onPress={() => actions.onEditSlot(slot)} style={blockStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    minHeight: SLOT_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: SLOT_RADIUS,
    overflow: 'hidden',
  },
  overlapping: { borderStyle: 'dashed' },
  texts: { gap: 2, paddingLeft: 7 },
  // Three lines fit in `SLOT_HEIGHT`, so that a time range can wrap.
  action: { lineHeight: 14 },
  time: { fontFamily: fonts.regular, lineHeight: 14 },
});
