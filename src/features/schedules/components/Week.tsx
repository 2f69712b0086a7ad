import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/shared/hooks/useLayout';

import { DayList } from './DayList';
import { WeekGrid } from './WeekGrid';
import type { WeekProps } from './weekProps';

const MAX_GRID_FONT_SCALE = 1.3;

/** The week as a grid, or as a list of days where the grid's labels would not fit. */
export function Week(props: WeekProps) {
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  return isPhone || fontScale > MAX_GRID_FONT_SCALE ? (
    <DayList {...props} />
  ) : (
    <WeekGrid {...props} />
  );
}
