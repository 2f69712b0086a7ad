import { useState } from 'react';

import { useLive } from '@/features/live/hooks/useLive';
import { addDaysToDate } from '@watthall/core/time/calendar';
import type { Unit } from '@watthall/core/units/schemas';

import { getPeriodRange, type HistoryPeriod } from '../periods';
import type { HistoryScope } from '../services/history.service';

export function usePeriodSelection(source: Pick<Unit, 'id' | 'locationId'>) {
  const today = useLive().localTime.slice(0, 10);
  const [period, selectPeriod] = useState<HistoryPeriod>('day');
  // Null follows the current date, so that `range` advances at midnight.
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const range = getPeriodRange(period, selectedDate ?? today);
  const scope: HistoryScope = { sourceId: source.id, locationId: source.locationId, period, range };

  function selectNext() {
    const nextRange = getPeriodRange(period, addDaysToDate(range.to, 1));
    setSelectedDate(nextRange.to >= today ? null : nextRange.to);
  }

  return {
    scope,
    isCurrent: range.to >= today,
    selectPeriod,
    selectPrevious: () => setSelectedDate(addDaysToDate(range.from, -1)),
    selectNext,
  };
}
export type PeriodSelection = ReturnType<typeof usePeriodSelection>;
