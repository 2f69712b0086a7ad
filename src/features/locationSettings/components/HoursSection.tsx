import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useFormatters } from '@/lib/format/useFormatters';
import { useVersionedForm } from '@/lib/forms/useVersionedForm';
import { Card } from '@/shared/components/Card';
import { CopyDaySheet } from '@/shared/components/CopyDaySheet';
import { ListRow } from '@/shared/components/ListRow';
import { Text } from '@/shared/components/Text';
import { weekHoursSchema, type DayHours } from '@watthall/core/locations/schemas';

import { useSaveHours } from '../hooks/useLocationSettings';
import { listWeekHours } from '../services/hoursForm';
import { DayHoursRow } from './DayHoursRow';
import { FormCard } from './FormCard';

function HoursForm() {
  const { t } = useTranslation('locationSettings');
  const { orderedWeekdays } = useFormatters();
  const location = useCurrentLocation();
  const saving = useSaveHours(location.id);
  const [copiedDay, setCopiedDay] = useState<DayHours | null>(null);
  const form = useVersionedForm({
    schema: weekHoursSchema,
    latest: {
      values: { days: listWeekHours(location.hours, orderedWeekdays) },
      version: location.version,
    },
    toInput: (values) => values.days,
    saveRecord: saving.mutateAsync,
  });
  const { days } = form.values;

  function applyHours(hours: DayHours, weekdays: number[]) {
    form.setValues({
      days: days.map((day) =>
        weekdays.includes(day.weekday) ? { ...hours, weekday: day.weekday } : day,
      ),
    });
  }

  return (
    <FormCard title={t('sections.hours')} subtitle={t('hours.historyNote')} form={form}>
      <View>
        {days.map((day, index) => (
          <DayHoursRow
            key={day.weekday}
            day={day}
            error={form.errors[`${index}.close`]}
            onChange={(hours) => applyHours(hours, [day.weekday])}
            onCopy={() => setCopiedDay(day)}
          />
        ))}
      </View>
      {copiedDay && (
        <CopyDaySheet
          sourceWeekday={copiedDay.weekday}
          onCopy={(weekdays) => applyHours(copiedDay, weekdays)}
          onClose={() => setCopiedDay(null)}
        />
      )}
    </FormCard>
  );
}

function HoursSummary() {
  const { t } = useTranslation('locationSettings');
  const { orderedWeekdays, formatClockTime, formatWeekday } = useFormatters();
  const { hours } = useCurrentLocation();
  return (
    <Card title={t('sections.hours')}>
      <View>
        {listWeekHours(hours, orderedWeekdays).map(({ weekday, open, close, closed }) => (
          <ListRow
            key={weekday}
            title={formatWeekday(weekday)}
            subtitle={!closed && close < open ? t('hours.closesNextDay') : undefined}
            trailing={
              <Text muted={closed}>
                {closed ? t('hours.closed') : `${formatClockTime(open)}–${formatClockTime(close)}`}
              </Text>
            }
          />
        ))}
      </View>
    </Card>
  );
}

export function HoursSection() {
  const { canOperate } = usePermissions();
  return canOperate ? <HoursForm /> : <HoursSummary />;
}
