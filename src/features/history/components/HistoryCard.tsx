import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, spacing } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { QueryBoundary } from '@/shared/components/QueryBoundary';

import type { PeriodSelection } from '../hooks/usePeriodSelection';
import { PeriodPicker } from './PeriodPicker';

interface HistoryCardProps<Data> {
  title: string;
  actions?: ReactNode;
  selection: PeriodSelection;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** While another period loads, the previous one stays dimmed to avoid a layout shift. */
export function HistoryCard<Data>({
  title,
  actions,
  selection,
  query,
  children,
}: HistoryCardProps<Data>) {
  return (
    <Card title={title} actions={actions}>
      <PeriodPicker selection={selection} />
      <View
        aria-busy={query.isPlaceholderData}
        style={[styles.content, query.isPlaceholderData && styles.loading]}
      >
        <QueryBoundary query={query}>{children}</QueryBoundary>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 200, gap: spacing.lg, paddingTop: spacing.xs },
  loading: { opacity: opacities.disabled },
});
