import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useFormatters } from '@/lib/format/useFormatters';
import { useForm } from '@/lib/forms/useForm';
import { matchesSearch } from '@/lib/search';
import { sortRows } from '@/lib/sorting';
import { spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { KEYBOARD_OFFSET } from '@/shared/components/ScrollArea';
import { SearchField } from '@/shared/components/SearchField';
import { VirtualList } from '@/shared/components/VirtualList';
import { useLayout } from '@/shared/hooks/useLayout';
import type { Controller, DiscoveredUnit } from '@watthall/core/controllers/schemas';

import { useCreateUnitBatch } from '../hooks/useUnitMutations';
import { useUnitText } from '../hooks/useUnitText';
import {
  buildCommissioningInput,
  buildUnitBatch,
  commissioningSchema,
  createUnitDrafts,
  listInvalidIndexes,
  type UnitDraft,
} from '../services/commissioningForm';
import { getUnitType } from '../unitTypes';
import { CommissioningHeader, CommissioningRow } from './CommissioningRow';
import { CountsInTotalField } from './CountsInTotalField';

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

interface CommissioningSheetProps {
  controller: Controller;
  discoveredUnits: DiscoveredUnit[];
  onClose: () => void;
}

/** Adds many discovered units to the current location in one request. */
export function CommissioningSheet({
  controller,
  discoveredUnits,
  onClose,
}: CommissioningSheetProps) {
  const { t } = useTranslation(['units', 'common']);
  const { locale } = useFormatters();
  const { isWide } = useLayout();
  const { formatUnitType } = useUnitText();
  const location = useCurrentLocation();
  const creation = useCreateUnitBatch();
  const [searchText, setSearchText] = useState('');
  // A snapshot from the last submit, so that a row stays visible while it is being corrected.
  const [invalidIndexes, setInvalidIndexes] = useState(new Set<number>());
  const [initialValues] = useState(() => {
    const sortedUnits = sortRows(discoveredUnits, ({ name }) => name, 'ascending', locale);
    return { drafts: createUnitDrafts(sortedUnits, controller.nextChannel) };
  });
  const form = useForm({
    schema: commissioningSchema,
    initialValues,
    toInput: (values) => buildCommissioningInput(values.drafts, controller.id),
    onSubmit: (entries) => creation.mutateAsync(buildUnitBatch(entries)),
    onSuccess: ({ devices, sensors, inputs }) => {
      showToast(
        t('commissioning.added', { count: devices.length + sensors.length + inputs.length }),
      );
      onClose();
    },
  });

  const { drafts } = form.values;
  const visibleDrafts = drafts.filter(isVisible);
  const selectedCount = drafts.filter(({ isSelected }) => isSelected).length;
  const areAllSelected = visibleDrafts.every(({ isSelected }) => isSelected);
  const unansweredMeters = visibleDrafts.filter(
    ({ isSelected, type, countsInTotal }) =>
      isSelected && type === 'meter' && countsInTotal === null,
  );

  function isVisible({ index, discoveredUnit: unit }: UnitDraft): boolean {
    if (invalidIndexes.size > 0 && !invalidIndexes.has(index)) return false;
    if (searchText === '') return true;
    return matchesSearch(
      [unit.name, unit.model, formatUnitType(getUnitType(unit))].join(' '),
      searchText,
    );
  }

  function updateDrafts(targets: UnitDraft[], changes: Partial<UnitDraft>) {
    const indexes = new Set(targets.map(({ index }) => index));
    form.setValues({
      drafts: drafts.map((draft) => (indexes.has(draft.index) ? { ...draft, ...changes } : draft)),
    });
  }

  function submitDrafts() {
    if (!form.isValid) setSearchText('');
    setInvalidIndexes(new Set(listInvalidIndexes(drafts, controller.id)));
    return form.submit();
  }

  const listHeader = (
    <View style={styles.listHeader}>
      {invalidIndexes.size > 0 && (
        <Notice
          tone="warning"
          action={{
            label: t('commissioning.showAll'),
            onPress: () => setInvalidIndexes(new Set()),
          }}
        >
          {t('commissioning.onlyInvalid')}
        </Notice>
      )}
      {unansweredMeters.length > 1 && (
        <CountsInTotalField
          label={t('commissioning.metersCount', { count: unansweredMeters.length })}
          hint={t('commissioning.metersHint')}
          value={null}
          onChange={(countsInTotal) => updateDrafts(unansweredMeters, { countsInTotal })}
        />
      )}
      {isWide && <CommissioningHeader />}
    </View>
  );

  return (
    <FormSheet
      size="large"
      scroll={false}
      title={t('commissioning.title')}
      subtitle={t('commissioning.subtitle', {
        selectedCount,
        totalCount: drafts.length,
        locationName: location.name,
      })}
      form={{ ...form, submit: submitDrafts }}
      submitLabel={t('commissioning.submit', { count: selectedCount })}
      submitDisabled={selectedCount === 0}
      onClose={onClose}
    >
      <Row>
        <SearchField
          label={t('common:actions.search')}
          value={searchText}
          onChange={setSearchText}
          style={styles.search}
        />
        <Button
          label={t(areAllSelected ? 'commissioning.selectNone' : 'common:select.selectAll')}
          disabled={visibleDrafts.length === 0}
          onPress={() => updateDrafts(visibleDrafts, { isSelected: !areAllSelected })}
        />
      </Row>
      <View style={styles.list}>
        <VirtualList
          // Remounting scrolls to the top when the filter changes.
          key={`${invalidIndexes.size}:${searchText}`}
          data={visibleDrafts}
          keyExtractor={({ index }) => String(index)}
          getItemType={({ type }) => (type === 'meter' ? 'meter' : 'other')}
          renderItem={({ item }) => (
            <CommissioningRow
              draft={item}
              errors={form.errors}
              onChange={(changes) => updateDrafts([item], changes)}
            />
          )}
          renderScrollComponent={renderScrollView}
          // A recycled row must not keep the focus, or typing would edit another unit.
          keyboardDismissMode="on-drag"
          ListHeaderComponent={listHeader}
          ListEmptyComponent={
            <EmptyState icon="search" tone="neutral" title={t('common:select.noMatches')} />
          }
        />
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 160 },
  list: { flex: 1 },
  listHeader: { gap: spacing.lg, paddingBottom: spacing.sm },
});
