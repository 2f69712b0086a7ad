import { Chip } from './Chip';
import type { Option, OptionValue } from './option';
import { Row } from './Row';

export interface SegmentsProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function Segments<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentsProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
