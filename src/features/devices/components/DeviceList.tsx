import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupRow } from '@/features/groups/components/GroupRow';
import { matchesSearch } from '@/lib/search';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCard } from '@/shared/components/ListCard';
import { Row } from '@/shared/components/Row';
import { SearchField } from '@/shared/components/SearchField';
import { Segments } from '@/shared/components/Segments';
import type { Device } from '@watthall/core/devices/schemas';
import type { Group } from '@watthall/core/groups/schemas';

import { DeviceRow } from './DeviceRow';

export const LIST_KINDS = ['device', 'group'] as const;
export type ListKind = (typeof LIST_KINDS)[number];
export type ListItem = Device | Group;

export function isGroup(item: ListItem): item is Group {
  return 'deviceIds' in item;
}

interface DeviceListProps {
  kind: ListKind;
  onKindChange: (kind: ListKind) => void;
  items: ListItem[];
  highlightedId: string | undefined;
  /** Shown when `items` is empty. */
  emptyState: ReactElement;
}

/** The searchable list of a location's devices or groups. */
export function DeviceList({
  kind,
  onKindChange,
  items,
  highlightedId,
  emptyState,
}: DeviceListProps) {
  const { t } = useTranslation('devices');
  const [searchText, setSearchText] = useState('');

  const getSearchableText = (item: ListItem) =>
    isGroup(item) ? item.name : `${item.name} ${t(`types.${item.type}`)}`;
  const matchingItems = searchText
    ? items.filter((item) => matchesSearch(getSearchableText(item), searchText))
    : items;

  function changeKind(newKind: ListKind) {
    setSearchText('');
    onKindChange(newKind);
  }

  function renderRow(item: ListItem) {
    const selected = item.id === highlightedId;
    return isGroup(item) ? (
      <GroupRow group={item} selected={selected} />
    ) : (
      <DeviceRow device={item} selected={selected} />
    );
  }

  const noMatchesState = (
    <EmptyState icon="search" tone="neutral" title={t('list.noMatches', { searchText })} />
  );
  return (
    <ListCard
      data={matchingItems}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={items.length === 0 ? emptyState : noMatchesState}
      toolbar={
        <Row>
          <SearchField
            label={t(`list.search.${kind}`, { count: items.length })}
            value={searchText}
            onChange={setSearchText}
            style={styles.searchField}
          />
          <Segments
            label={t('list.kindLabel')}
            options={LIST_KINDS.map((value) => ({ value, label: t(`list.kinds.${value}`) }))}
            value={kind}
            onChange={changeKind}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  searchField: { flexGrow: 1, flexBasis: 200 },
});
