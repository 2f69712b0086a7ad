import chroma from 'chroma-js';

import { darkTheme, lightTheme, useTheme, type Theme } from '@/lib/theme';

/** Assigned in this order to series without a `color`. */
const SERIES_COLORS = [
  'green',
  'blue',
  'orange',
  'purple',
  'teal',
  'pink',
  'brown',
  'slate',
] as const;

export type ChartColor =
  (typeof SERIES_COLORS)[number] | 'lightGreen' | 'gray' | 'good' | 'moderate' | 'poor';

export function getSeriesColor(series: { color?: ChartColor }, index: number): ChartColor {
  return series.color ?? SERIES_COLORS[index % SERIES_COLORS.length] ?? 'green';
}

function createChartPalette({ colors, tones, isDark }: Theme) {
  const fills: Record<ChartColor, string> = {
    green: colors.accent,
    blue: '#3D94FF',
    orange: '#FF9F0A',
    purple: '#B56CE8',
    teal: '#30B8C7',
    pink: '#FF6491',
    brown: '#B8926A',
    slate: '#8492A6',
    lightGreen: chroma.mix(colors.accent, colors.card, 0.55, 'rgb').hex(),
    gray: colors.track,
    good: colors.accent,
    moderate: '#FFB020',
    poor: '#F0483E',
  };

  return {
    fills,
    card: colors.card,
    grid: chroma(colors.text).alpha(0.08).hex(),
    zeroLine: colors.outline,
    threshold: tones.danger.foreground,
    marker: tones.info.foreground,
    bands: {
      closed: chroma.mix(colors.card, colors.text, 0.07, 'rgb').hex(),
      highlight: tones.info.background,
    },
    /** Has enough contrast on a card for a thin line. */
    getStrongColor: (color: ChartColor) =>
      chroma(fills[color])
        .darken(isDark ? -0.7 : 1.3)
        .hex(),
    getAreaColor: (color: ChartColor) => chroma(fills[color]).alpha(0.15).hex(),
    getDimmedColor: (color: ChartColor) => chroma.mix(fills[color], colors.card, 0.62, 'rgb').hex(),
  };
}
export type ChartPalette = ReturnType<typeof createChartPalette>;

export const lightChartPalette = createChartPalette(lightTheme);
export const darkChartPalette = createChartPalette(darkTheme);

export function useChartPalette(): ChartPalette {
  return useTheme().isDark ? darkChartPalette : lightChartPalette;
}
