import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { fonts, type Theme } from './theme';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Importing `MD3DarkTheme` would bundle all of Paper, since its Babel plugin cannot resolve it. */
export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.success.background,
      onPrimaryContainer: tones.success.foreground,
      secondaryContainer: colors.control,
      onSecondaryContainer: colors.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.control,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: tones.danger.foreground,
      backdrop: colors.backdrop,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
      },
    },
  };
}
