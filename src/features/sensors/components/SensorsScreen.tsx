import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePermissions } from '@/features/accounts/hooks/usePermissions';
import { useLive } from '@/features/live/hooks/useLive';
import { LocationPage } from '@/features/locations/components/LocationPage';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { AddUnitSheet } from '@/features/units/components/AddUnitSheet';
import { useAddUnitAction } from '@/features/units/hooks/useAddUnitAction';
import { useFormatters } from '@/lib/format/useFormatters';
import { Button } from '@/shared/components/Button';
import { HeaderAction } from '@/shared/components/HeaderAction';
import { ListCard } from '@/shared/components/ListCard';
import { MissingItemState } from '@/shared/components/MissingItemState';
import { Row } from '@/shared/components/Row';
import { Segments } from '@/shared/components/Segments';
import { SplitView } from '@/shared/components/SplitView';
import { useSegmentedList } from '@/shared/hooks/useSegmentedList';
import { useSelection } from '@/shared/hooks/useSelection';
import { listLimits } from '@watthall/core/health/limits';
import type { ExternalInput } from '@watthall/core/inputs/schemas';
import type { Sensor } from '@watthall/core/sensors/schemas';

import { useSelectedStandard } from '../hooks/useSelectedStandard';
import { isMetricSortKey, sortSensors, type SensorSort } from '../sensorValues';
import { InputDetail } from './InputDetail';
import { InputRow } from './InputRow';
import { NoUnitsState } from './NoUnitsState';
import { SensorDetail } from './SensorDetail';
import { SensorRow } from './SensorRow';
import { SensorSortControls } from './SensorSortControls';

const LIST_KINDS = ['sensor', 'input'] as const;
type ListKind = (typeof LIST_KINDS)[number];
type ListedUnit = Sensor | ExternalInput;

function isInput(unit: ListedUnit): unit is ExternalInput {
  return 'state' in unit;
}

export function SensorsScreen() {
  const { t } = useTranslation('sensors');
  const { locale } = useFormatters();
  const { outdoorCo2Ppm } = useCurrentLocation();
  const { canAdminister } = usePermissions();
  const { sensors, inputs } = useLive();
  const { selectItem } = useSelection();
  const [sort, setSort] = useState<SensorSort>({ key: 'name', direction: 'ascending' });
  const { standard, setStandard } = useSelectedStandard();

  const {
    kind,
    selectKind,
    itemsByName,
    detailItem: detailUnit,
  } = useSegmentedList<ListKind, ListedUnit>(LIST_KINDS, { sensor: sensors, input: inputs });
  const addUnitAction = useAddUnitAction(kind);
  const units = kind === 'input' ? itemsByName : sortSensors(sensors, sort, locale);

  function renderRow(unit: ListedUnit) {
    const rowProps = { selected: unit.id === detailUnit?.id, onPress: () => selectItem(unit.id) };
    if (isInput(unit)) return <InputRow input={unit} {...rowProps} />;
    const metric = isMetricSortKey(sort.key) ? sort.key : 'co2';
    return (
      <SensorRow
        sensor={unit}
        metric={metric}
        limits={listLimits(standard, outdoorCo2Ppm)}
        {...rowProps}
      />
    );
  }

  function renderDetail() {
    if (!detailUnit) return <MissingItemState />;
    if (isInput(detailUnit)) return <InputDetail input={detailUnit} />;
    return (
      <SensorDetail
        sensor={detailUnit}
        outdoorCo2Ppm={outdoorCo2Ppm}
        standard={standard}
        onStandardChange={setStandard}
      />
    );
  }

  const kindOptions = LIST_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
  const list = (
    <ListCard
      // Remounting scrolls to the top and gives screen readers the rows in their new order.
      key={`${sort.key}-${sort.direction}`}
      data={units}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={
        <NoUnitsState
          kind={kind}
          action={canAdminister && <Button {...addUnitAction.buttonProps} />}
        />
      }
      toolbar={
        <Row style={styles.toolbar}>
          <Segments
            label={t('kindLabel')}
            options={kindOptions}
            value={kind}
            onChange={selectKind}
          />
          {kind === 'sensor' && units.length > 0 && (
            <SensorSortControls sort={sort} onChange={setSort} />
          )}
        </Row>
      }
    />
  );

  return (
    <LocationPage
      scroll={false}
      actions={canAdminister && <HeaderAction {...addUnitAction.buttonProps} />}
    >
      {units.length === 0 ? list : <SplitView list={list} detail={renderDetail()} />}
      {addUnitAction.sheetProps && <AddUnitSheet {...addUnitAction.sheetProps} />}
    </LocationPage>
  );
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
});
