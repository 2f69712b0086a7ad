import { DateTimeInput } from './DateTimeInput';
import { Field, type CommonFieldProps } from './Field';

interface DateFieldProps extends CommonFieldProps {
  /** `YYYY-MM-DD`, or empty when unset. */
  value: string;
  onChange: (value: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function DateField({
  value,
  onChange,
  minDate = '2000-01-01',
  maxDate = '2100-12-31',
  ...fieldProps
}: DateFieldProps) {
  return (
    <Field {...fieldProps}>
      <DateTimeInput
        {...fieldProps}
        mode="date"
        value={value}
        onChange={onChange}
        minDate={minDate}
        maxDate={maxDate}
      />
    </Field>
  );
}
