import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { VirtualList } from '@/shared/components/VirtualList';
import type { ReportKind } from '@watthall/core/reports/schemas';

import { useSamples } from '../../hooks/useSamples';
import type { SampleQueryInput } from '../../services/reports.service';
import { SampleRow } from './SampleRow';

interface SampleListProps {
  kind: ReportKind;
  query: SampleQueryInput;
  emptyMessage: string;
}

export function SampleList({ kind, query, emptyMessage }: SampleListProps) {
  const { t } = useTranslation(['reports', 'common']);
  const samplesQuery = useSamples(kind, query);
  const { hasNextPage, isFetchingNextPage, fetchNextPage, isError } = samplesQuery;
  const loadNextPage = () => void fetchNextPage({ cancelRefetch: false });

  return (
    <QueryBoundary query={samplesQuery}>
      {(samples) =>
        samples.length === 0 ? (
          <EmptyState
            icon="list"
            tone="neutral"
            title={t('samples.empty')}
            message={emptyMessage}
          />
        ) : (
          <VirtualList
            testID="sample-list"
            tabIndex={0}
            data={samples}
            renderItem={({ item }) => <SampleRow sample={item} />}
            getItemType={(sample) => sample.kind}
            onEndReached={hasNextPage && !isError ? loadNextPage : undefined}
            ListFooterComponent={
              hasNextPage ? (
                <Button
                  variant="text"
                  label={t('common:actions.loadMore')}
                  loading={isFetchingNextPage}
                  onPress={loadNextPage}
                />
              ) : null
            }
          />
        )
      }
    </QueryBoundary>
  );
}
