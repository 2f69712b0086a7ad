import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';

import { Button } from './Button';
import type { CommonFieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { Sheet } from './Sheet';

export interface DateTimeInputProps extends Pick<CommonFieldProps, 'label' | 'error' | 'disabled'> {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm` according to `mode`; empty when unset. */
  value: string;
  onChange: (value: string) => void;
  /** Required when `mode` is `date`. */
  minDate?: string;
  maxDate?: string;
}

/** A date with no daylight saving transition, so that every clock time exists on it. */
const REFERENCE_DATE = '2024-01-10';

function parsePickerValue(mode: DateTimeInputProps['mode'], value: string): Date {
  if (value === '') return new Date();
  return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value.replace('24:00', '00:00')}`);
}

/** The platform's picker behind `DateField` and `TimeField`. */
export function DateTimeInput({
  mode,
  value,
  onChange,
  minDate = REFERENCE_DATE,
  maxDate = REFERENCE_DATE,
  ...buttonProps
}: DateTimeInputProps) {
  const { t } = useTranslation();
  const { locale, uses24HourClock, formatDate, formatClockTime } = useFormatters();
  const [draftDate, setDraftDate] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatClockTime;
  // iOS recycles the native picker, and reads a limit that is no longer set as 1 January 1970.
  const limits = {
    minimumDate: parseISO(minDate),
    maximumDate: endOfDay(parseISO(maxDate)),
  };

  function commitDate(date: Date) {
    setDraftDate(null);
    onChange(lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  }

  function handleAndroidChange(event: DateTimePickerEvent, date?: Date) {
    if (event.type === 'set' && date) commitDate(date);
  }

  function openPicker() {
    const date = parsePickerValue(mode, value);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        mode,
        value: date,
        is24Hour: uses24HourClock,
        onChange: handleAndroidChange,
      });
    } else {
      setDraftDate(date);
    }
  }

  return (
    <>
      <PickerButton
        {...buttonProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        valueText={value === '' ? undefined : formatValue(value)}
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet
          size="small"
          title={buttonProps.label}
          onClose={() => setDraftDate(null)}
          footer={
            <Button
              variant="primary"
              label={t('actions.done')}
              onPress={() => commitDate(draftDate)}
            />
          }
        >
          <DateTimePicker
            {...limits}
            testID="date-time-picker"
            mode={mode}
            display="spinner"
            locale={locale}
            value={draftDate}
            onChange={(_event, date) => date && setDraftDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
