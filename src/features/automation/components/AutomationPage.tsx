import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useGroups } from '@/features/groups/hooks/useGroups';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import type { IconName } from '@/shared/components/Icon';
import { MissingItemState } from '@/shared/components/MissingItemState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { ScrollArea } from '@/shared/components/ScrollArea';
import { SplitView } from '@/shared/components/SplitView';
import { useSelection } from '@/shared/hooks/useSelection';

import { useDetailRecord } from '../hooks/useDetailRecord';

/** The value of the route parameter `selected` while a record is being created. */
const NEW_RECORD_ID = 'new';

interface AutomationPageProps<Item> {
  query: UseQueryResult<Item[]>;
  addLabel: string;
  emptyState: { icon: IconName; title: string; message: string };
  listWidth: DimensionValue;
  newRecordEditor: ReactNode;
  renderList: (records: Item[], highlightedId: string | undefined) => ReactNode;
  renderDetail: (record: Item) => ReactNode;
}

/** The list and detail layout of the Schedules and Rules tabs. */
export function AutomationPage<Item extends { id: string }>({
  query,
  addLabel,
  emptyState,
  listWidth,
  newRecordEditor,
  renderList,
  renderDetail,
}: AutomationPageProps<Item>) {
  const { canOperate, isOffline } = usePermissions();
  const { selectedId, selectItem } = useSelection();
  const groupsQuery = useGroups();
  const record = useDetailRecord(query.data ?? []);
  const isCreating = canOperate && selectedId === NEW_RECORD_ID;
  const addButtonProps = {
    icon: 'add',
    variant: 'primary',
    label: addLabel,
    disabled: isOffline,
    onPress: () => selectItem(NEW_RECORD_ID),
  } as const;

  // Device counts and overlap checks are wrong until the groups have loaded.
  const combinedQuery = {
    data: groupsQuery.data && query.data,
    error: query.error ?? groupsQuery.error,
    refetch: () => Promise.all([query.refetch(), groupsQuery.refetch()]),
  };

  function renderDetailPane() {
    if (record) return renderDetail(record);
    if (isCreating) return newRecordEditor;
    return <MissingItemState />;
  }

  function renderContent(records: Item[]) {
    if (records.length > 0 || record || isCreating)
      return (
        <SplitView
          listWidth={listWidth}
          list={renderList(records, record?.id)}
          detail={renderDetailPane()}
        />
      );
    return (
      <ScrollArea>
        <Card style={styles.emptyCard}>
          <EmptyState {...emptyState} action={canOperate && <Button {...addButtonProps} />} />
        </Card>
      </ScrollArea>
    );
  }

  return (
    <LocationPage scroll={false} actions={canOperate && <HeaderAction {...addButtonProps} />}>
      <QueryBoundary query={combinedQuery}>{renderContent}</QueryBoundary>
    </LocationPage>
  );
}

const styles = StyleSheet.create({
  emptyCard: { flexGrow: 1 },
});
