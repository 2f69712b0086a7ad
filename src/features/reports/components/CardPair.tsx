import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/shared/hooks/useLayout';

/** Two cards with `cardPairStyles`. They stack where a table in the wide one would have to scroll. */
export function CardPair({ children }: { children: ReactNode }) {
  const { gap } = useLayout();
  return <View style={[styles.pair, { gap }]}>{children}</View>;
}

export const cardPairStyles = StyleSheet.create({
  narrow: { flexGrow: 3, flexShrink: 1, flexBasis: 460 },
  wide: { flexGrow: 1, flexShrink: 1, flexBasis: 620 },
});

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
});
