import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { spacing, useTheme } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Row';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { TimeField } from '@/shared/components/TimeField';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useLayout } from '@/shared/hooks/useLayout';
import type { DayHours } from '@watthall/core/locations/schemas';

const SINGLE_LINE_MIN_WIDTH = 560;
const ALL_DAY = { open: '00:00', close: '24:00' };
const OFFICE_HOURS = { open: '08:00', close: '18:00' };

interface DayHoursRowProps {
  day: DayHours;
  error: string | undefined;
  onChange: (day: DayHours) => void;
  onCopy: () => void;
}

export function DayHoursRow({ day, error, onChange, onCopy }: DayHoursRowProps) {
  const { t } = useTranslation('locationSettings');
  const { formatWeekday } = useFormatters();
  const { colors } = useTheme();
  const { isPhone } = useLayout();
  const isOffline = useIsOffline();
  const [width, setWidth] = useState(0);
  // Beside the menu, a small tablet leaves the row no more room than a phone.
  const isStacked = width > 0 ? width < SINGLE_LINE_MIN_WIDTH : isPhone;
  const weekday = formatWeekday(day.weekday);
  const isAllDay = day.open === ALL_DAY.open && day.close === ALL_DAY.close;
  const closesNextDay = !day.closed && day.close < day.open;
  const note = error ?? (closesNextDay ? t('hours.closesNextDay') : undefined);

  const timeFields = !day.closed && (
    <Row style={!isStacked && styles.inlineTimes}>
      <TimeField
        hideLabel
        label={t('hours.opens', { weekday })}
        value={day.open}
        disabled={isOffline}
        onChange={(open) => onChange({ ...day, open })}
        style={styles.timeField}
      />
      <Text muted>–</Text>
      <TimeField
        hideLabel
        isEndTime
        label={t('hours.closes', { weekday })}
        value={day.close}
        disabled={isOffline}
        onChange={(close) => onChange({ ...day, close })}
        style={styles.timeField}
      />
    </Row>
  );

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.day, { borderTopColor: colors.divider }]}
    >
      <Row>
        <Switch
          label={weekday}
          value={!day.closed}
          disabled={isOffline}
          onChange={(isOpen) => onChange({ ...day, closed: !isOpen })}
          style={styles.switch}
        />
        {!isStacked && timeFields}
        {day.closed ? (
          <Text muted style={styles.closed}>
            {t('hours.closed')}
          </Text>
        ) : (
          <Chip
            label={t('hours.allDay')}
            accessibilityLabel={t('hours.allDayOn', { weekday })}
            selected={isAllDay}
            disabled={isOffline}
            onPress={() => onChange({ ...day, ...(isAllDay ? OFFICE_HOURS : ALL_DAY) })}
          />
        )}
        <IconButton
          icon="copy-outline"
          label={t('copyDay', { weekday })}
          disabled={isOffline}
          onPress={onCopy}
        />
      </Row>
      {isStacked && timeFields}
      {note ? (
        <Text
          variant="caption"
          tone={error ? 'danger' : undefined}
          aria-live="polite"
          style={styles.note}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingVertical: spacing.md, borderTopWidth: 1 },
  switch: { flexGrow: 1 },
  note: { textAlign: 'right' },
  inlineTimes: { width: 290 },
  timeField: { flex: 1 },
  closed: { paddingHorizontal: spacing.sm },
});
