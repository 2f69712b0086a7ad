import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLive } from '@/features/live/hooks/useLive';
import { MISSING_VALUE } from '@/lib/format/numbers';
import { useForm } from '@/lib/forms/useForm';
import { FormSheet } from '@/shared/components/FormSheet';
import { Text } from '@/shared/components/Text';
import { DEVICE_TYPES, isSwitchable } from '@watthall/core/devices/types';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import { useUpdateUnit } from '../hooks/useUnitMutations';
import {
  buildUnitInput,
  getUnitFormValues,
  UNIT_INPUT_SCHEMAS,
  type EditableUnit,
} from '../services/unitForm';
import { getUnitKind } from '../unitTypes';
import { UnitFields } from './UnitFields';

const SWITCHABLE_TYPES: UnitType[] = DEVICE_TYPES.filter(isSwitchable);

interface EditUnitSheetProps {
  unit: EditableUnit;
  type: UnitType;
  onClose: () => void;
}

export function EditUnitSheet({ unit, type, onClose }: EditUnitSheetProps) {
  const { t } = useTranslation('units');
  const controller = useLive().controllers.find(({ id }) => id === unit.controllerId);
  const kind = getUnitKind(type);
  // The live poll must not advance `version` past an edit that this form has not shown.
  const [openedUnit] = useState(unit);
  const update = useUpdateUnit(kind, openedUnit);
  const form = useForm({
    schema: UNIT_INPUT_SCHEMAS[kind],
    initialValues: getUnitFormValues(type, openedUnit),
    toInput: buildUnitInput,
    onSubmit: update.mutateAsync,
    onSuccess: onClose,
  });

  return (
    <FormSheet title={t(`edit.${kind}`)} form={form} onClose={onClose}>
      <UnitFields form={form} types={SWITCHABLE_TYPES.includes(type) ? SWITCHABLE_TYPES : [type]}>
        <Text variant="caption">
          {t('fields.fixedChannel', {
            controllerName: controller?.name ?? MISSING_VALUE,
            channel: unit.channel,
          })}
        </Text>
      </UnitFields>
    </FormSheet>
  );
}
