import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';

interface PagedRowsProps<Item> {
  items: Item[];
  pageSize: number;
  renderRow: (item: Item, index: number) => ReactNode;
}

/** Rows in a card that scrolls with its page, followed by a button that shows the next page. */
export function PagedRows<Item>({ items, pageSize, renderRow }: PagedRowsProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      <View>{items.slice(0, visibleCount).map(renderRow)}</View>
      {items.length > visibleCount && (
        <Button
          label={t('actions.loadMore')}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
