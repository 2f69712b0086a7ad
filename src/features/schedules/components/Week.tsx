import { useLayout } from '@/shared/hooks/useLayout';

import { DayList } from './DayList';
import { WeekGrid } from './WeekGrid';
import type { WeekProps } from './weekProps';

/** The week as a grid, or as a list of days where the grid's labels would not fit. */
export function Week(props: WeekProps) {
  const { isPhone, hasLargeText } = useLayout();
  return isPhone || hasLargeText ? <DayList {...props} /> : <WeekGrid {...props} />;
}
