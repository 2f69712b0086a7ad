import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/lib/theme';
import type { Column } from '@/shared/components/DataTable';
import { Row } from '@/shared/components/Row';
import { Text } from '@/shared/components/Text';

interface FigureListProps<Figures> {
  /** Each `renderCell` must return text. */
  columns: Column<Figures>[];
  figures: Figures;
}

/** One table row shown as a list, with a line for each column. */
export function FigureList<Figures>({ columns, figures }: FigureListProps<Figures>) {
  const { colors } = useTheme();
  return (
    <View>
      {columns.map(({ key, title, renderCell }) => (
        <Row key={key} accessible style={[styles.line, { borderTopColor: colors.divider }]}>
          <Text>{title}</Text>
          <Text variant="strong">{renderCell(figures)}</Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'space-between', paddingVertical: spacing.sm + 2, borderTopWidth: 1 },
});
