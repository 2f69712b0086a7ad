import { useState } from 'react';
import { Platform } from 'react-native';

import { parseUngroupedDecimal } from '@/lib/format/numbers';
import { useFormatters } from '@/lib/format/useFormatters';

import { TextField, type TextFieldProps } from './TextField';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'keyboardType'> {
  value: number | null | undefined;
  /** Receives `null` for a blank field and `NaN` for text that is not a number. */
  onChange: (value: number | null) => void;
  integer?: boolean;
  /** Selects a keypad with a minus key. */
  signed?: boolean;
  /** `false` reads both "." and "," as the decimal mark, for values that are always below 1,000. */
  grouping?: boolean;
  /** Replaces the decimal parser, for a value with its own notation. */
  parseText?: (text: string) => number | null;
  onTextChange?: (text: string) => void;
}

function getKeyboardType(integer?: boolean, signed?: boolean) {
  // The iOS number pads have no minus key.
  if (signed)
    return Platform.select({
      ios: 'numbers-and-punctuation',
      android: 'numeric',
      default: 'default',
    } as const);
  return integer ? 'number-pad' : 'decimal-pad';
}

/** A typed or pasted value may end in the field's own unit, as in "6.4 %". */
function removeUnit(text: string, unit: string | undefined): string {
  const trimmedText = text.trim();
  return unit && trimmedText.endsWith(unit) ? trimmedText.slice(0, -unit.length) : text;
}

export function NumberField({
  value = null,
  onChange,
  integer,
  signed,
  grouping = true,
  parseText: parseCustomText,
  onTextChange,
  onBlur,
  ...props
}: NumberFieldProps) {
  const { formatDecimalInput, parseDecimal } = useFormatters();
  const [typedText, setTypedText] = useState<string | null>(null);
  const parseNumber = parseCustomText ?? (grouping ? parseDecimal : parseUngroupedDecimal);
  const parseText = (text: string) => parseNumber(removeUnit(text, props.unit));
  const showsTypedText = typedText !== null && Object.is(parseText(typedText), value);

  return (
    <TextField
      {...props}
      autoCorrect={false}
      keyboardType={getKeyboardType(integer, signed)}
      value={showsTypedText ? typedText : formatDecimalInput(value)}
      onChange={(text) => {
        setTypedText(text);
        onChange(parseText(text));
        onTextChange?.(text);
      }}
      onBlur={(event) => {
        // Showing the parsed value reveals how an ambiguous "1.200" was read.
        if (!Number.isNaN(value)) setTypedText(null);
        onBlur?.(event);
      }}
    />
  );
}
