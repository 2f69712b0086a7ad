import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/lib/theme';

import { getCellStyle, type Column } from './tableColumn';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DataTableRowProps<Row> {
  columns: readonly Column<Row>[];
  row: Row;
  isTotal?: boolean;
  onPress?: (row: Row) => void;
}

export function DataTableRow<Row>({ columns, row, isTotal, onPress }: DataTableRowProps<Row>) {
  const { colors } = useTheme();
  const style = [styles.row, { borderTopColor: colors.divider }];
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
