import { useState } from 'react';

import { useHasUnsavedChanges } from '@/lib/forms/unsavedChanges';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';

/**
 * The selected record, or by default the first one on a wide screen. A record with unsaved
 * changes is retained even if a refetch reorders or removes it.
 */
export function useDetailRecord<Item extends { id: string }>(records: Item[]): Item | undefined {
  const { isWide } = useLayout();
  const { selectedId } = useSelection();
  const hasUnsavedChanges = useHasUnsavedChanges();
  const [previousRecord, setPreviousRecord] = useState<Item>();

  function findRecord(): Item | undefined {
    if (hasUnsavedChanges && previousRecord)
      return records.find(({ id }) => id === previousRecord.id) ?? previousRecord;
    if (selectedId === null && isWide) return records[0];
    return records.find(({ id }) => id === selectedId);
  }

  const record = findRecord();
  if (record !== previousRecord) setPreviousRecord(record);
  return record;
}
