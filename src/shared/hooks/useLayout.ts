import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, spacing } from '@/lib/theme';

const TABLET_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 900;
const LARGE_TEXT_MIN_FONT_SCALE = 1.25;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const isPhone = width < TABLET_MIN_WIDTH;
  return {
    isPhone,
    /** Whether a list and its detail fit side by side. */
    isWide: width >= WIDE_MIN_WIDTH,
    /** The factor by which the system's text size enlarges `Text`. */
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    hasLargeText: fontScale >= LARGE_TEXT_MIN_FONT_SCALE,
    pagePadding: isPhone ? spacing.lg : spacing.xxl,
    cardPadding: isPhone ? spacing.lg : spacing.xl,
    /** The space between cards. */
    gap: isPhone ? spacing.md : spacing.lg,
  };
}
