import { useWindowDimensions } from 'react-native';

import { spacing } from '@/lib/theme';

const TABLET_MIN_WIDTH = 600;
const WIDE_MIN_WIDTH = 900;

export function useLayout() {
  const { width } = useWindowDimensions();
  const isPhone = width < TABLET_MIN_WIDTH;
  return {
    isPhone,
    /** Whether a list and its detail fit side by side. */
    isWide: width >= WIDE_MIN_WIDTH,
    pagePadding: isPhone ? spacing.lg : spacing.xxl,
    cardPadding: isPhone ? spacing.lg : spacing.xl,
    /** The space between cards. */
    gap: isPhone ? spacing.md : spacing.lg,
  };
}
