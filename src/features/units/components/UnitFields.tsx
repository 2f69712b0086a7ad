import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Form } from '@/lib/forms/useForm';
import { Columns } from '@/shared/components/Columns';
import { NumberField } from '@/shared/components/NumberField';
import { SegmentsField } from '@/shared/components/SegmentsField';
import { Select } from '@/shared/components/Select';
import { TextField } from '@/shared/components/TextField';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import { useUnitText } from '../hooks/useUnitText';
import { getTypeChanges, type UnitFormValues } from '../services/unitForm';
import { CountsInTotalField } from './CountsInTotalField';
import { ModbusFields } from './ModbusFields';
import { ZigbeeFields } from './ZigbeeFields';

const DRIVERS = ['none', 'zigbee2mqtt', 'modbus'] as const;

interface UnitFieldsProps {
  form: Form<UnitFormValues>;
  /** The types that the unit may have. */
  types: readonly UnitType[];
  autoFocusName?: boolean;
  /** The controller and channel, which only a new unit can choose. */
  children: ReactNode;
}

export function UnitFields({ form, types, autoFocusName, children }: UnitFieldsProps) {
  const { t } = useTranslation('units');
  const { formatUnitType } = useUnitText();
  const { type, driver } = form.values;
  return (
    <>
      <Columns minColumnWidth={200}>
        <TextField
          label={t('fields.name')}
          autoFocus={autoFocusName}
          {...form.getFieldProps('name')}
        />
        {types.length > 1 && (
          <Select
            label={t('fields.type')}
            options={types.map((value) => ({ value, label: formatUnitType(value) }))}
            {...form.getFieldProps('type')}
            onChange={(newType) => form.setValues(getTypeChanges(form.values, newType))}
          />
        )}
      </Columns>
      {children}
      {type === 'meter' && (
        <>
          <CountsInTotalField
            label={t('meter.counts')}
            hint={t('meter.countsHint')}
            {...form.getFieldProps('countsInTotal')}
          />
          <NumberField
            label={t('meter.maxKw')}
            hint={t('meter.maxKwHint')}
            unit={METRIC_FORMATS.kW.unit}
            {...form.getFieldProps('maxKw')}
          />
        </>
      )}
      <SegmentsField
        label={t('fields.connection')}
        hint={driver === 'none' ? t('fields.noConnectionHint') : undefined}
        options={DRIVERS.map((value) => ({ value, label: t(`drivers.${value}`) }))}
        {...form.getFieldProps('driver')}
      />
      {driver === 'zigbee2mqtt' && <ZigbeeFields form={form} types={types} />}
      {driver === 'modbus' && <ModbusFields form={form} />}
    </>
  );
}
