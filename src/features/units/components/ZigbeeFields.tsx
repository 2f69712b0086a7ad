import { useTranslation } from 'react-i18next';

import { useDiscoveredUnits } from '@/features/controllers/hooks/useControllers';
import type { Form } from '@/lib/forms/useForm';
import { Columns } from '@/shared/components/Columns';
import { Select } from '@/shared/components/Select';
import { TextField } from '@/shared/components/TextField';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import { useUnitText } from '../hooks/useUnitText';
import { getConnectionValues, getTypeChanges, type UnitFormValues } from '../services/unitForm';
import { getUnitType } from '../unitTypes';

interface ZigbeeFieldsProps {
  form: Form<UnitFormValues>;
  /** Only discovered units of these types are offered. */
  types: readonly UnitType[];
}

function DiscoveredUnitSelect({ form, types }: ZigbeeFieldsProps) {
  const { t } = useTranslation('units');
  const { formatUnitType } = useUnitText();
  const { values } = form;
  const { data: discoveredUnits = [] } = useDiscoveredUnits(values.controllerId);
  const candidates = discoveredUnits.filter((unit) => types.includes(getUnitType(unit)));
  const selectedIndex = candidates.findIndex((unit) => {
    const { zigbeeName, endpoint } = getConnectionValues(unit.connection);
    // A metering plug is a relay and a meter with the same connection.
    const hasSameRole = (unit.type === 'meter') === (values.type === 'meter');
    return hasSameRole && zigbeeName === values.zigbeeName && endpoint === values.endpoint;
  });

  function selectCandidate(index: number) {
    const unit = candidates[index];
    if (!unit) return;
    const hasTypedName = values.name !== '' && values.name !== candidates[selectedIndex]?.name;
    form.setValues({
      ...getConnectionValues(unit.connection),
      ...getTypeChanges(values, getUnitType(unit)),
      name: hasTypedName ? values.name : unit.name,
    });
  }

  if (candidates.length === 0) return null;
  return (
    <Select
      label={t('zigbee.discovered')}
      options={candidates.map((unit, index) => ({
        value: index,
        label: unit.name,
        description: [formatUnitType(getUnitType(unit)), unit.model].filter(Boolean).join(' · '),
      }))}
      value={selectedIndex}
      onChange={selectCandidate}
    />
  );
}

export function ZigbeeFields({ form, types }: ZigbeeFieldsProps) {
  const { t } = useTranslation('units');
  return (
    <>
      <DiscoveredUnitSelect form={form} types={types} />
      <Columns minColumnWidth={200}>
        <TextField
          label={t('zigbee.name')}
          hint={t('zigbee.nameHint')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getFieldProps('zigbeeName', 'connection.name')}
        />
        <TextField
          label={t('zigbee.endpoint')}
          hint={t('zigbee.endpointHint')}
          autoCapitalize="none"
          autoCorrect={false}
          {...form.getFieldProps('endpoint', 'connection.endpoint')}
        />
      </Columns>
    </>
  );
}
