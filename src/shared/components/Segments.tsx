import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from './Chip';
import type { Option, OptionValue } from './option';
import { Row } from './Row';

interface SegmentsProps<Value extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Scrolls horizontally instead of wrapping. */
  scroll?: boolean;
}

export function Segments<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
  scroll,
}: SegmentsProps<Value>) {
  const group = (
    <Row role="radiogroup" aria-label={label} style={scroll && styles.singleLine}>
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
  if (!scroll) return group;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexWrap: 'nowrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
});
