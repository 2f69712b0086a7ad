import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/lib/theme';

import { Icon } from './Icon';
import { getCellStyle, type Column, type TableSort } from './tableColumn';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DataTableHeaderProps<Row> {
  columns: readonly Column<Row>[];
  sort: TableSort | undefined;
  onSort: (key: string) => void;
}

export function DataTableHeader<Row>({ columns, sort, onSort }: DataTableHeaderProps<Row>) {
  const { t } = useTranslation();
  return (
    <View role="row" style={styles.header}>
      {columns.map((column) => {
        const direction = sort?.key === column.key ? sort.direction : undefined;
        const label = t('table.sortBy', { column: column.title });
        const title = (
          <Text
            variant="caption"
            muted={!direction}
            style={[styles.text, { textAlign: column.align }]}
          >
            {column.title}
          </Text>
        );
        return (
          <View key={column.key} role="columnheader" style={getCellStyle(column)}>
            {column.getSortValue ? (
              <Touchable
                aria-label={direction ? t(`table.${direction}`, { label }) : label}
                onPress={() => onSort(column.key)}
                style={[styles.sortButton, column.align === 'right' && styles.reversed]}
              >
                {title}
                {direction && (
                  <Icon name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'} size={14} />
                )}
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  sortButton: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
  },
  reversed: { flexDirection: 'row-reverse' },
  text: { flexShrink: 1, maxWidth: '100%' },
});
