import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';

const COLLAPSED_ROW_COUNT = 3;

interface ExpandableSectionProps<Item> {
  title: string;
  emptyMessage: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

export function ExpandableSection<Item>({
  title,
  emptyMessage,
  items,
  renderItem,
}: ExpandableSectionProps<Item>) {
  const { t } = useTranslation('overview');
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is about as tall as a row, so hiding a single row would save nothing.
  const isExpandable = items.length > COLLAPSED_ROW_COUNT + 1;
  const visibleItems = isExpandable && !isExpanded ? items.slice(0, COLLAPSED_ROW_COUNT) : items;

  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeader title={title} />
      {items.length === 0 ? (
        <Text muted>{emptyMessage}</Text>
      ) : (
        <View>{visibleItems.map(renderItem)}</View>
      )}
      {isExpandable && (
        <Button
          label={isExpanded ? t('now.showFewer') : t('now.showAll', { total: items.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
