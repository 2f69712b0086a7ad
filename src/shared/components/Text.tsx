import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, typography, useTheme, type Tone } from '@/lib/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Defaults to true for the `caption` variant. */
  muted?: boolean;
}

export function Text({ variant = 'body', tone, muted, style, ...props }: TextProps) {
  const { colors, tones } = useTheme();
  const defaultColor = (muted ?? variant === 'caption') ? colors.textMuted : colors.text;
  const color = tone ? tones[tone].foreground : defaultColor;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color }, style]}
    />
  );
}
