import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useFormatters } from '@/lib/format/useFormatters';
import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '@/lib/theme';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { getOpenMinutes, type MinuteRange } from '@watthall/core/locations/weekHours';
import {
  listDaySegments,
  listFreeRanges,
  type SlotSegment,
  type TimeRange,
} from '@watthall/core/schedules/editing';
import { parseClockTime } from '@watthall/core/time/calendar';
import { MINUTES_PER_DAY } from '@watthall/core/time/durations';

import { useSlotText } from '../hooks/useSlotText';
import { CopyDayButton } from './CopyDayButton';
import { OverlapNotice } from './OverlapNotice';
import { SLOT_HEIGHT, SLOT_RADIUS, SlotBlock } from './SlotBlock';
import type { WeekProps } from './weekProps';

const AXIS_TIMES = [
  '00:00',
  '03:00',
  '06:00',
  '09:00',
  '12:00',
  '15:00',
  '18:00',
  '21:00',
  '24:00',
];
const AXIS_LABEL_WIDTH = 56;
const DAY_LABEL_WIDTH = 48;
const DEFAULT_TRACK_WIDTH = 740;
/** A narrower block has no text, and is repeated at full size below its row. */
const MIN_LABELED_BLOCK_WIDTHS = { clock24: 58, clock12: 72 };
const THIRD_DIGIT_WIDTH = 8;

function parseTimeRange({ start, end }: TimeRange): MinuteRange {
  return { start: parseClockTime(start), end: parseClockTime(end) };
}

function getDayPercentage(minutes: number) {
  return `${(minutes / MINUTES_PER_DAY) * 100}%` as const;
}

function getRangeStyle({ start, end }: MinuteRange): ViewStyle {
  return {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: getDayPercentage(start),
    width: getDayPercentage(end - start),
  };
}

function DayRow({
  weekday,
  trackWidth,
  slots,
  ...blockProps
}: WeekProps & { weekday: number; trackWidth: number }) {
  const { t } = useTranslation('schedules');
  const { colors } = useTheme();
  const { formatWeekday, uses24HourClock } = useFormatters();
  const { formatSlotTime } = useSlotText();
  const { hours } = useCurrentLocation();
  const { actions } = blockProps;
  const segments = listDaySegments(slots, weekday);
  const narrowSegments = segments.filter(isNarrow);

  function isNarrow(segment: SlotSegment): boolean {
    const { start, end } = parseTimeRange(segment);
    const width = ((end - start) / MINUTES_PER_DAY) * trackWidth;
    const minWidth = MIN_LABELED_BLOCK_WIDTHS[uses24HourClock ? 'clock24' : 'clock12'];
    return width < minWidth + (segment.slot.level === 100 ? THIRD_DIGIT_WIDTH : 0);
  }

  return (
    <View style={styles.day}>
      <View style={styles.row}>
        <Text variant="strong" style={styles.dayLabel}>
          {formatWeekday(weekday, 'short')}
        </Text>
        <View style={[styles.track, { backgroundColor: colors.control }]}>
          {getOpenMinutes(hours, weekday).map((range) => (
            <View
              key={range.start}
              style={[
                getRangeStyle(range),
                styles.openRange,
                { backgroundColor: colors.card, borderColor: colors.control },
              ]}
            />
          ))}
          {actions &&
            listFreeRanges(slots, hours, weekday).map((range) => (
              <Pressable
                key={range.start}
                role="button"
                aria-label={t('slot.addAt', { time: formatSlotTime({ weekday, ...range }) })}
                disabled={actions.disabled}
                onPress={() => actions.onAddSlot(weekday, range)}
                style={({ pressed }) => [
                  getRangeStyle(parseTimeRange(range)),
                  pressed && { backgroundColor: colors.track },
                ]}
              />
            ))}
          {segments.map((segment, index) => (
            <View key={index} style={[getRangeStyle(parseTimeRange(segment)), styles.segment]}>
              <SlotBlock {...blockProps} segment={segment} hideText={isNarrow(segment)} />
            </View>
          ))}
        </View>
        {actions && <CopyDayButton weekday={weekday} actions={actions} />}
      </View>
      {narrowSegments.length > 0 && (
        <Row style={styles.narrowSlots}>
          <Text variant="caption">{t('grid.shortSlots')}</Text>
          {narrowSegments.map((segment, index) => (
            <SlotBlock key={index} {...blockProps} segment={segment} style={styles.narrowSlot} />
          ))}
        </Row>
      )}
    </View>
  );
}

export function WeekGrid(props: WeekProps) {
  const { t } = useTranslation('schedules');
  const { orderedWeekdays, uses24HourClock, formatClockTime } = useFormatters();
  const [trackWidth, setTrackWidth] = useState(DEFAULT_TRACK_WIDTH);
  const overlapNotice = <OverlapNotice overlaps={props.overlaps} />;
  return (
    <View style={styles.grid}>
      {props.showsOverlapsFirst && overlapNotice}
      <View
        aria-hidden
        style={[styles.axis, props.actions && styles.axisWithButtons]}
        onLayout={({ nativeEvent }) =>
          setTrackWidth(nativeEvent.layout.width || DEFAULT_TRACK_WIDTH)
        }
      >
        {AXIS_TIMES.map((time) => (
          <Text
            key={time}
            variant="caption"
            style={[styles.axisLabel, { left: getDayPercentage(parseClockTime(time)) }]}
          >
            {uses24HourClock ? time.slice(0, 2) : formatClockTime(time).replace(':00', '')}
          </Text>
        ))}
      </View>
      {orderedWeekdays.map((weekday) => (
        <DayRow key={weekday} {...props} weekday={weekday} trackWidth={trackWidth} />
      ))}
      {!props.showsOverlapsFirst && overlapNotice}
      {props.overlaps.length === 0 && (
        <Text variant="caption">{t(props.actions ? 'grid.editHint' : 'grid.viewHint')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 10 },
  axis: { height: 17, marginLeft: DAY_LABEL_WIDTH, marginRight: spacing.md },
  axisWithButtons: { marginRight: spacing.md + MIN_TOUCH_SIZE },
  axisLabel: {
    position: 'absolute',
    width: AXIS_LABEL_WIDTH,
    marginLeft: -AXIS_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  day: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  track: {
    flex: 1,
    height: SLOT_HEIGHT,
    marginRight: spacing.md,
    borderRadius: SLOT_RADIUS,
    overflow: 'hidden',
  },
  segment: { paddingHorizontal: 1 },
  openRange: { borderWidth: 1 },
  narrowSlots: { paddingLeft: DAY_LABEL_WIDTH },
  narrowSlot: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderWidth: 0,
    borderRadius: radii.pill,
  },
});
