import { DateTimeInput } from './DateTimeInput';
import { Field, type CommonFieldProps } from './Field';

interface TimeFieldProps extends CommonFieldProps {
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  /** Reports midnight as 24:00 instead of 00:00. */
  isEndTime?: boolean;
}

export function TimeField({ value, onChange, isEndTime, ...fieldProps }: TimeFieldProps) {
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        {...fieldProps}
        mode="time"
        value={value}
        onChange={(time) => onChange(isEndTime && time === '00:00' ? '24:00' : time)}
      />
    </Field>
  );
}
