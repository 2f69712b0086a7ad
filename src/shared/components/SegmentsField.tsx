import { Field, type CommonFieldProps } from './Field';
import type { OptionValue } from './option';
import { Segments, type SegmentsProps } from './Segments';

/** `Segments` in a form, with a visible label, an error and a hint. */
export function SegmentsField<Value extends OptionValue>(
  props: CommonFieldProps & SegmentsProps<Value>,
) {
  return (
    <Field {...props}>
      <Segments {...props} />
    </Field>
  );
}
