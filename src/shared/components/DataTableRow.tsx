import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { SortDirection, SortValue } from '@/lib/sorting';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const DEFAULT_COLUMN_WIDTH = 96;

export interface Column<Row> {
  key: string;
  title: string;
  /** A string is rendered as text, in bold in the first column. */
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. */
  getSortValue?: (row: Row) => SortValue;
  align?: 'left' | 'right';
  /** Spare width is distributed in proportion to this. */
  minWidth?: number;
}

export interface TableSort {
  key: string;
  direction: SortDirection;
}

function getCellStyle<Row>({ align, minWidth = DEFAULT_COLUMN_WIDTH }: Column<Row>): ViewStyle {
  return {
    width: minWidth,
    flexGrow: minWidth,
    paddingHorizontal: spacing.xs,
    alignItems: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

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

interface DataTableRowProps<Row> {
  columns: readonly Column<Row>[];
  row: Row;
  isTotal?: boolean;
  selected?: boolean;
  onPress?: (row: Row) => void;
}

export function DataTableRow<Row>({
  columns,
  row,
  isTotal,
  selected,
  onPress,
}: DataTableRowProps<Row>) {
  const { colors } = useTheme();
  const style = [
    styles.row,
    { borderTopColor: colors.divider },
    selected && { backgroundColor: colors.selectedRow },
  ];
  const cells = columns.map((column, index) => {
    const content = column.renderCell(row);
    return (
      <View key={column.key} role="cell" style={getCellStyle(column)}>
        {typeof content === 'string' || typeof content === 'number' ? (
          <Text
            variant={isTotal || index === 0 ? 'strong' : 'body'}
            style={[styles.text, column.align === 'right' && styles.number]}
          >
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    );
  });
  if (!onPress)
    return (
      <View role="row" style={style}>
        {cells}
      </View>
    );
  return (
    <Touchable role="row" onPress={() => onPress(row)} style={style}>
      {cells}
    </Touchable>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  number: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
