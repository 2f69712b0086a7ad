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
import { useFormatters } from '@/lib/format/useFormatters';
import { sortRows } from '@/lib/sorting';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { MissingItemState } from '@/shared/components/MissingItemState';
import { QueryBoundary } from '@/shared/components/QueryBoundary';
import { SplitView } from '@/shared/components/SplitView';
import { useLayout } from '@/shared/hooks/useLayout';
import { useSelection } from '@/shared/hooks/useSelection';

import { DEVICE_ICONS, USAGE_ICONS } from '../icons';
import { DeviceDetail } from './DeviceDetail';
import { DeviceList, isGroup, type ListItem, type ListKind } from './DeviceList';

export function DevicesScreen() {
  const { t } = useTranslation(['devices', 'groups']);
  const { locale } = useFormatters();
  const { isWide } = useLayout();
  const { canAdminister, canOperate, isOffline } = usePermissions();
  const { devices } = useLive();
  const groupsQuery = useGroups();
  const addUnitAction = useAddUnitAction('device');
  const { selectedId, selectItem } = useSelection();
  const [chosenKind, setChosenKind] = useState<ListKind>('device');
  const [isAddingGroup, setIsAddingGroup] = useState(false);

  // A link can select an item of the segment that is not chosen.
  const groups = groupsQuery.data ?? [];
  const selectedItem = [...devices, ...groups].find(({ id }) => id === selectedId);
  const selectedKind = selectedItem && (isGroup(selectedItem) ? 'group' : 'device');
  const kind = selectedKind ?? chosenKind;
  const items = sortRows<ListItem>(
    kind === 'group' ? groups : devices,
    ({ name }) => name,
    'ascending',
    locale,
  );
  const detailItem = selectedId === null && isWide ? items[0] : selectedItem;

  const addGroupProps = {
    icon: 'add',
    variant: 'primary',
    label: t('groups:add'),
    disabled: isOffline,
    onPress: () => setIsAddingGroup(true),
  } as const;

  function selectKind(newKind: ListKind) {
    setChosenKind(newKind);
    selectItem(null);
  }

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
      items={items}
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
      {items.length === 0 ? (
        list
      ) : (
        <SplitView list={list} listWidth="42%" detail={renderDetail()} />
      )}
      {isAddingGroup && <GroupSheet onClose={() => setIsAddingGroup(false)} />}
      {addUnitAction.sheetProps && <AddUnitSheet {...addUnitAction.sheetProps} />}
    </LocationPage>
  );
}
