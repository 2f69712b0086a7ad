import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { GroupDetail } from '@/features/groups/components/GroupDetail';
import { GroupSheet } from '@/features/groups/components/GroupSheet';
import { useGroups } from '@/features/groups/hooks/useGroups';
import { useLive } from '@/features/live/hooks/useLive';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { AddUnitSheet } from '@/features/units/components/AddUnitSheet';
import { useAddUnitAction } from '@/features/units/hooks/useAddUnitAction';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { MissingItemState } from '@/shared/components/MissingItemState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { SplitView } from '@/shared/components/SplitView';
import { useSegmentedList } from '@/shared/hooks/useSegmentedList';

import { DEVICE_ICONS, USAGE_ICONS } from '../icons';
import { DeviceDetail } from './DeviceDetail';
import { DeviceList, isGroup, LIST_KINDS, type ListItem, type ListKind } from './DeviceList';

export function DevicesScreen() {
  const { t } = useTranslation(['devices', 'groups']);
  const { canAdminister, canOperate, isOffline } = usePermissions();
  const { devices } = useLive();
  const groupsQuery = useGroups();
  const addUnitAction = useAddUnitAction('device');
  const { kind, selectKind, itemsByName, detailItem } = useSegmentedList<ListKind, ListItem>(
    LIST_KINDS,
    { device: devices, group: groupsQuery.data ?? [] },
  );
  const [isAddingGroup, setIsAddingGroup] = useState(false);

  const addGroupProps = {
    icon: 'add',
    variant: 'primary',
    label: t('groups:add'),
    disabled: isOffline,
    onPress: () => setIsAddingGroup(true),
  } as const;

  function renderEmptyState() {
    if (kind === 'device')
      return (
        <EmptyState
          icon={DEVICE_ICONS.light}
          title={t('empty.title')}
          message={t(canAdminister ? 'empty.message' : 'empty.askAdmin')}
          action={canAdminister && <Button {...addUnitAction.buttonProps} />}
        />
      );
    return (
      <QueryBoundary query={groupsQuery}>
        {() => (
          <EmptyState
            icon={USAGE_ICONS.group.icon}
            title={t('groups:empty.title')}
            message={t('groups:empty.message')}
            action={canOperate && <Button {...addGroupProps} />}
          />
        )}
      </QueryBoundary>
    );
  }

  function renderDetail() {
    if (!detailItem)
      return <QueryBoundary query={groupsQuery}>{() => <MissingItemState />}</QueryBoundary>;
    if (isGroup(detailItem))
      return (
        <GroupDetail key={detailItem.id} group={detailItem} onDeleted={() => selectKind('group')} />
      );
    return <DeviceDetail key={detailItem.id} device={detailItem} />;
  }

  const list = (
    <DeviceList
      kind={kind}
      onKindChange={selectKind}
      items={itemsByName}
      highlightedId={detailItem?.id}
      emptyState={renderEmptyState()}
    />
  );
  return (
    <LocationPage
      scroll={false}
      actions={
        kind === 'group'
          ? canOperate && <HeaderAction {...addGroupProps} />
          : canAdminister && <HeaderAction {...addUnitAction.buttonProps} />
      }
    >
      {itemsByName.length === 0 ? (
        list
      ) : (
        <SplitView list={list} listWidth="42%" detail={renderDetail()} />
      )}
      {isAddingGroup && <GroupSheet onClose={() => setIsAddingGroup(false)} />}
      {addUnitAction.sheetProps && <AddUnitSheet {...addUnitAction.sheetProps} />}
    </LocationPage>
  );
}
