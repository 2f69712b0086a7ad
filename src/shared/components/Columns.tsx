import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/shared/hooks/useLayout';

interface ColumnsProps {
  /** Children wrap to the next line rather than become narrower than this. */
  minColumnWidth?: number;
  children: ReactNode;
}

/** Equal-width columns for tiles, cards or fields. */
export function Columns({ minColumnWidth = 136, children }: ColumnsProps) {
  const { gap, fontScale } = useLayout();
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
