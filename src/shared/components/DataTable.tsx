import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatters } from '@/lib/format/useFormatters';
import { sortRows } from '@/lib/sorting';
import { useLayout } from '@/shared/hooks/useLayout';

import { DataTableHeader } from './DataTableHeader';
import { DataTableRow } from './DataTableRow';
import { DEFAULT_COLUMN_WIDTH, type Column, type TableSort } from './tableColumn';
import { TableScrollView } from './TableScrollView';
import { VirtualList } from './VirtualList';

export type { Column };

const MAX_UNVIRTUALIZED_ROW_COUNT = 50;

interface DataTableProps<Row> {
  /** The accessible name. */
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** Stays last, in bold. */
  totalRow?: Row;
  initialSort?: TableSort;
  onRowPress?: (row: Row) => void;
  onEndReached?: () => void;
  /** Fills a parent that does not scroll, instead of taking the height of its rows. */
  fill?: boolean;
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
  totalRow,
  initialSort,
  onRowPress,
  onEndReached,
  fill,
}: DataTableProps<Row>) {
  const { locale } = useFormatters();
  const { height } = useWindowDimensions();
  const { fontScale } = useLayout();
  const [sort, setSort] = useState(initialSort);
  const getSortValue = columns.find((column) => column.key === sort?.key)?.getSortValue;
  const sortedRows =
    sort && getSortValue ? sortRows(rows, getSortValue, sort.direction, locale) : rows;
  const minWidth = columns.reduce(
    (sum, column) => sum + (column.minWidth ?? DEFAULT_COLUMN_WIDTH),
    0,
  );
  const isVirtualized =
    fill || onEndReached !== undefined || rows.length > MAX_UNVIRTUALIZED_ROW_COUNT;

  function toggleSort(key: string) {
    const isAscending = sort?.key === key && sort.direction === 'ascending';
    setSort({ key, direction: isAscending ? 'descending' : 'ascending' });
  }

  function renderRow(row: Row) {
    return <DataTableRow columns={columns} row={row} onPress={onRowPress} />;
  }

  return (
    <TableScrollView minContentWidth={minWidth * fontScale} fill={fill}>
      <View role="table" aria-label={label} style={[styles.grow, { width: minWidth * fontScale }]}>
        <DataTableHeader columns={columns} sort={sort} onSort={toggleSort} />
        {isVirtualized ? (
          <View style={fill ? styles.fill : { height: height * 0.55 }}>
            <VirtualList
              // Recycled rows keep their old order for keyboards and screen readers.
              key={`${sort?.key}:${sort?.direction}`}
              role="rowgroup"
              tabIndex={0}
              nestedScrollEnabled
              data={sortedRows}
              keyExtractor={getRowKey}
              renderItem={({ item }) => renderRow(item)}
              onEndReached={onEndReached}
            />
          </View>
        ) : (
          sortedRows.map((row) => <View key={getRowKey(row)}>{renderRow(row)}</View>)
        )}
        {totalRow !== undefined && <DataTableRow isTotal columns={columns} row={totalRow} />}
      </View>
    </TableScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
