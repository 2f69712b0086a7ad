import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { SortDirection, SortValue } from '@/lib/sorting';
import { spacing } from '@/lib/theme';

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

export function getCellStyle<Row>({
  align,
  minWidth = DEFAULT_COLUMN_WIDTH,
}: Column<Row>): ViewStyle {
  return {
    width: minWidth,
    flexGrow: minWidth,
    paddingHorizontal: spacing.xs,
    alignItems: align === 'right' ? 'flex-end' : 'flex-start',
  };
}
