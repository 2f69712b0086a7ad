import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useHasUnsavedChanges } from '@/lib/forms/unsavedChanges';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';

import { invisibleStyle } from './invisibleStyle';
import { ScrollArea } from './ScrollArea';

interface SplitViewProps {
  /** Must scroll itself: a `ListCard` or a `ScrollArea`. */
  list: ReactNode;
  /** Rendered in a `ScrollArea`: always on wide screens, otherwise while an item is selected. */
  detail: ReactNode;
  listWidth?: DimensionValue;
}

/** A list and its detail, driven by `useSelection`. Place it in a page with `scroll={false}`. */
export function SplitView({ list, detail, listWidth = '40%' }: SplitViewProps) {
  const { isWide, gap } = useLayout();
  const isFocused = useIsFocused();
  const { selectedId, selectItem } = useSelection();
  const hasUnsavedChanges = useHasUnsavedChanges();
  const showsOnlyDetail = !isWide && selectedId !== null;
  const showsDetail = isWide || showsOnlyDetail;

  useHardwareBack(() => selectItem(null), showsOnlyDetail && isFocused);

  return (
    <View style={[styles.split, { gap }]}>
      <View
        aria-hidden={showsOnlyDetail}
        style={[isWide ? { width: listWidth } : styles.fill, showsOnlyDetail && styles.invisible]}
      >
        {list}
      </View>
      {/* A hidden detail stays mounted while dirty, so that rotating a tablet loses no edits. */}
      {(showsDetail || hasUnsavedChanges) && (
        <View testID="detail-pane" style={showsDetail ? styles.fill : styles.hidden}>
          <ScrollArea key={selectedId}>{detail}</ScrollArea>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  invisible: { ...StyleSheet.absoluteFillObject, ...invisibleStyle },
});
