import { useState } from 'react';

import { useFormatters } from '@/lib/format/useFormatters';
import { sortByName } from '@/lib/sorting';

import { useLayout } from './useLayout';
import { useSelection } from './useSelection';

/** The state of a list with one segment for each of `kinds`, and of its detail. */
export function useSegmentedList<Kind extends string, Item extends { id: string; name: string }>(
  kinds: readonly [Kind, ...Kind[]],
  itemsByKind: Record<Kind, Item[]>,
) {
  const { locale } = useFormatters();
  const { isWide } = useLayout();
  const { selectedId, selectItem } = useSelection();
  const [chosenKind, setChosenKind] = useState(kinds[0]);

  const isSelected = ({ id }: Item) => id === selectedId;
  // A link can select an item of another kind than `chosenKind`.
  const kind = kinds.find((candidate) => itemsByKind[candidate].some(isSelected)) ?? chosenKind;
  const itemsByName = sortByName(itemsByKind[kind], locale);

  function selectKind(newKind: Kind) {
    setChosenKind(newKind);
    selectItem(null);
  }

  return {
    kind,
    selectKind,
    itemsByName,
    /** The selected item, or by default the first one on a wide screen. */
    detailItem: selectedId === null && isWide ? itemsByName[0] : itemsByName.find(isSelected),
  };
}
