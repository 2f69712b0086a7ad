import { useTheme } from '@/lib/theme';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'surface' | 'text';

export function useButtonColors(variant: ButtonVariant) {
  const { colors, tones } = useTheme();
  return {
    primary: { foreground: colors.onPrimary, background: colors.primary },
    secondary: { foreground: colors.text, background: colors.control },
    danger: tones.danger,
    surface: { foreground: colors.text, background: colors.card },
    text: { foreground: colors.primary, background: 'transparent' },
  }[variant];
}
