import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscoveredUnits } from '@/features/controllers/hooks/useControllers';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useLocations } from '@/features/locations/hooks/useLocations';
import { openLocation } from '@/features/locations/services/locationRoutes';
import { guardNavigation } from '@/lib/forms/unsavedChanges';
import { useForm, type Form } from '@/lib/forms/useForm';
import { showToast } from '@/lib/toast';
import { Columns } from '@/shared/components/Columns';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice } from '@/shared/components/Notice';
import { NumberField } from '@/shared/components/NumberField';
import { Select } from '@/shared/components/Select';
import { Switch } from '@/shared/components/Switch';
import type { Controller } from '@watthall/core/controllers/schemas';
import { DEVICE_TYPES } from '@watthall/core/devices/types';
import type { UnitType } from '@watthall/core/units/connectionCheck';
import type { Unit, UnitKind } from '@watthall/core/units/schemas';

import { useCreateUnit } from '../hooks/useUnitMutations';
import {
  buildUnitInput,
  createUnitFormValues,
  getNextUnitFormValues,
  UNIT_INPUT_SCHEMAS,
  type UnitFormValues,
} from '../services/unitForm';
import { getDefaultUnitType, UNIT_TABS } from '../unitTypes';
import { UnitFields } from './UnitFields';

function ChannelFields({
  form,
  controllers,
}: {
  form: Form<UnitFormValues>;
  controllers: Controller[];
}) {
  const { t } = useTranslation('units');
  const { data: locations = [] } = useLocations();
  const options = controllers.map(({ id, name, locationId }) => ({
    value: id,
    label: name,
    description: locations.find((location) => location.id === locationId)?.name,
  }));

  function selectController(controllerId: string) {
    const channel = controllers.find(({ id }) => id === controllerId)?.nextChannel ?? null;
    form.setValues({ controllerId, channel });
  }

  return (
    <Columns minColumnWidth={200}>
      <Select
        label={t('fields.controller')}
        options={options}
        {...form.getFieldProps('controllerId')}
        onChange={selectController}
      />
      <NumberField
        integer
        label={t('fields.channel')}
        hint={t('fields.channelHint')}
        {...form.getFieldProps('channel')}
      />
    </Columns>
  );
}

interface AddUnitSheetProps {
  kind: UnitKind;
  controllers: Controller[];
  defaultController: Controller;
  defaultType?: UnitType;
  /** Called after `onClose`, instead of opening the new unit's detail. */
  onCreated?: (unit: Unit) => void;
  onClose: () => void;
}

export function AddUnitSheet({
  kind,
  controllers,
  defaultController,
  defaultType = getDefaultUnitType(kind),
  onCreated,
  onClose,
}: AddUnitSheetProps) {
  const { t } = useTranslation('units');
  const location = useCurrentLocation();
  const creation = useCreateUnit(kind);
  const [addsAnother, setAddsAnother] = useState(false);
  const [savedUnitId, setSavedUnitId] = useState<string | null>(null);
  const [initialValues, setInitialValues] = useState(() =>
    createUnitFormValues(defaultType, defaultController.id, defaultController.nextChannel),
  );
  const form = useForm({
    schema: UNIT_INPUT_SCHEMAS[kind],
    initialValues,
    toInput: buildUnitInput,
    onSubmit: creation.mutateAsync,
    onSuccess: handleCreated,
  });
  const { controllerId, driver, type } = form.values;
  const discoveredCount = useDiscoveredUnits(controllerId).data?.length ?? 0;

  function handleCreated(unit: Unit): void {
    showToast(t('added', { name: unit.name }));
    if (addsAnother) {
      setSavedUnitId(unit.id);
      setInitialValues(getNextUnitFormValues(type, unit, controllers));
    } else {
      onClose();
      if (onCreated) onCreated(unit);
      else openLocation(location.id, UNIT_TABS[kind], unit.id);
    }
  }

  function openController() {
    onClose();
    openLocation(location.id, 'controllers', controllerId);
  }

  return (
    <FormSheet title={t(`add.${kind}`)} form={form} onClose={onClose}>
      <UnitFields
        // Remounting after each save focuses the name of the next unit.
        key={savedUnitId}
        autoFocusName={savedUnitId !== null}
        form={form}
        types={kind === 'device' ? DEVICE_TYPES : [kind]}
      >
        <ChannelFields form={form} controllers={controllers} />
      </UnitFields>
      {discoveredCount > 1 && driver !== 'modbus' && (
        <Notice
          icon="radio"
          action={{ label: t('discovery.addMany'), onPress: () => guardNavigation(openController) }}
        >
          {t('discovery.found', { count: discoveredCount })}
        </Notice>
      )}
      <Switch label={t('addAnother')} value={addsAnother} onChange={setAddsAnother} />
    </FormSheet>
  );
}
