import { useState, type CSSProperties } from 'react';

import { fonts, MIN_TOUCH_SIZE, radii, useTheme } from '@/lib/theme';

import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput({
  mode,
  label,
  error,
  disabled,
  value,
  onChange,
  minDate,
  maxDate,
}: DateTimeInputProps) {
  const { isDark, colors, tones } = useTheme();
  // Incomplete or out-of-range text stays local, so `onChange` only receives valid values.
  const [invalidText, setInvalidText] = useState<string | null>(null);
  return (
    <input
      required
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      disabled={disabled}
      min={minDate}
      max={maxDate}
      value={invalidText ?? (value === '24:00' ? '00:00' : value)}
      onChange={({ target }) => {
        setInvalidText(target.validity.valid ? null : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setInvalidText(null)}
      style={{
        ...inputStyle,
        color: disabled ? colors.textMuted : colors.text,
        backgroundColor: colors.control,
        borderColor: error ? tones.danger.foreground : colors.control,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: MIN_TOUCH_SIZE,
  paddingInline: 12,
  borderWidth: 2,
  borderStyle: 'solid',
  borderRadius: radii.control,
  fontFamily: fonts.semiBold,
  fontSize: 14,
};
