import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { useLayout } from '@/shared/hooks/useLayout';

import { Card } from './Card';
import type { SectionHeaderProps } from './SectionHeader';
import { VirtualList } from './VirtualList';

interface ListCardProps<Item> extends FlashListProps<Item>, Partial<SectionHeaderProps> {
  /** Stays fixed above the rows, for example a search field. */
  toolbar?: ReactNode;
}

/** A card that fills its parent and scrolls a `VirtualList`. The parent must not scroll. */
export function ListCard<Item>({
  title,
  subtitle,
  actions,
  toolbar,
  ...listProps
}: ListCardProps<Item>) {
  const { cardPadding } = useLayout();
  return (
    <Card title={title} subtitle={subtitle} actions={actions} style={styles.card}>
      {toolbar}
      <View style={[styles.list, { marginHorizontal: -cardPadding }]}>
        <VirtualList
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            flexGrow: 1,
            paddingHorizontal: cardPadding,
            paddingBottom: spacing.sm,
          }}
          {...listProps}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingBottom: 0, overflow: 'hidden' },
  list: { flex: 1 },
});
