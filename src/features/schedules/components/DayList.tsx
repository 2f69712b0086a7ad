import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useFormatters } from '@/lib/format/useFormatters';
import { spacing, useTheme } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';
import { listDaySegments } from '@watthall/core/schedules/editing';

import { useSlotText } from '../hooks/useSlotText';
import { CopyDayButton } from './CopyDayButton';
import { OverlapNotice } from './OverlapNotice';
import { SlotBlock } from './SlotBlock';
import type { WeekProps } from './weekProps';

function DaySection({ weekday, slots, overlaps, actions }: WeekProps & { weekday: number }) {
  const { t } = useTranslation('schedules');
  const { colors } = useTheme();
  const { formatWeekday } = useFormatters();
  const { formatTimeRange } = useSlotText();
  const hours = useCurrentLocation().hours.find((day) => day.weekday === weekday && !day.closed);
  const segments = listDaySegments(slots, weekday);

  return (
    <View style={[styles.day, { borderTopColor: colors.divider }]}>
      <Row>
        <View style={styles.titles}>
          <Text variant="strong">{formatWeekday(weekday)}</Text>
          <Text variant="caption">
            {hours
              ? t('day.open', { time: formatTimeRange({ start: hours.open, end: hours.close }) })
              : t('day.closed')}
          </Text>
        </View>
        {actions && (
          <>
            <IconButton
              icon="add"
              label={t('slot.addAt', { time: formatWeekday(weekday) })}
              disabled={actions.disabled}
              onPress={() => actions.onAddSlot(weekday)}
            />
            <CopyDayButton weekday={weekday} actions={actions} />
          </>
        )}
      </Row>
      {segments.length > 0 && (
        <Row>
          {segments.map((segment, index) => (
            <SlotBlock
              key={index}
              segment={segment}
              overlaps={overlaps}
              actions={actions}
              style={styles.slot}
            />
          ))}
        </Row>
      )}
      <OverlapNotice overlaps={overlaps.filter(({ slot }) => slot.weekday === weekday)} />
    </View>
  );
}

export function DayList(props: WeekProps) {
  const { orderedWeekdays } = useFormatters();
  return (
    <View>
      {orderedWeekdays.map((weekday) => (
        <DaySection key={weekday} {...props} weekday={weekday} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingVertical: spacing.md, borderTopWidth: 1 },
  titles: { flex: 1 },
  slot: { paddingLeft: spacing.xs, paddingRight: spacing.md },
});
