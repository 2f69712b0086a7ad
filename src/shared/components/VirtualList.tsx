import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Drops a layout event that arrives after its row was removed, for example by a search. FlashList
 * would look up the row's old index and throw "index out of bounds".
 */
function ListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** A FlashList with the app's defaults. */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
