import { useFormatters } from '@/lib/format/useFormatters';
import { Chip } from '@/shared/components/Chip';
import { Field, type CommonFieldProps } from '@/shared/components/Field';
import { Row } from '@/shared/components/Row';

interface WeekdayPickerProps extends CommonFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange, ...fieldProps }: WeekdayPickerProps) {
  const { orderedWeekdays, formatWeekday } = useFormatters();

  function toggleWeekday(weekday: number) {
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Field {...fieldProps}>
      <Row role="group" aria-label={fieldProps.label}>
        {orderedWeekdays.map((weekday) => (
          <Chip
            key={weekday}
            label={formatWeekday(weekday, 'short')}
            accessibilityLabel={formatWeekday(weekday)}
            selected={value.includes(weekday)}
            disabled={fieldProps.disabled}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}
