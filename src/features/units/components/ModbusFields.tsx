import { useTranslation } from 'react-i18next';

import type { Form } from '@/lib/forms/useForm';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { Notice } from '@/shared/components/Notice';
import { NumberField } from '@/shared/components/NumberField';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { SegmentsField } from '@/shared/components/SegmentsField';
import { TextField } from '@/shared/components/TextField';
import type { Metric } from '@watthall/core/readings/metrics';
import { listSupportedMetrics } from '@watthall/core/units/connectionCheck';

import { createRegisterValues, isBitTable, type RegisterValues } from '../services/registerForm';
import { usesRegisterMap, type UnitFormValues } from '../services/unitForm';
import { RegisterFields } from './RegisterFields';

const METER_PROFILES = ['sdm630', 'registerMap'] as const;

function RegisterMapFields({ form }: { form: Form<UnitFormValues> }) {
  const { t } = useTranslation('units');
  const { type, registers } = form.values;
  const metrics = listSupportedMetrics(type);
  const unmappedMetric = metrics.find((metric) =>
    registers.every((register) => register.metric !== metric),
  );
  const profileError = form.errors['connection.profile'];

  function updateRegister(index: number, updatedRegister: RegisterValues) {
    form.setValues({
      registers: registers.map((register, otherIndex) =>
        otherIndex === index ? updatedRegister : register,
      ),
    });
  }

  function removeRegister(index: number) {
    form.setValues({ registers: registers.filter((_, otherIndex) => otherIndex !== index) });
  }

  function addRegister(metric: Metric) {
    // A unit's registers usually share one table and encoding.
    const { table, dataType, lowWordFirst } =
      registers.find((register) => !isBitTable(register.table)) ??
      createRegisterValues(metric, 'holdingRegister');
    form.setValues({
      registers: [...registers, createRegisterValues(metric, table, { dataType, lowWordFirst })],
    });
  }

  return (
    <>
      <SectionHeader title={t('registers.title')} subtitle={t('registers.hint')} />
      {registers.map((register, index) => (
        <RegisterFields
          key={index}
          index={index}
          register={register}
          metrics={metrics}
          errors={form.errors}
          onChange={(changes) => updateRegister(index, { ...register, ...changes })}
          onRemove={registers.length > 1 ? () => removeRegister(index) : undefined}
        />
      ))}
      {profileError ? <Notice tone="danger">{profileError}</Notice> : null}
      {unmappedMetric && (
        <Button icon="add" label={t('registers.add')} onPress={() => addRegister(unmappedMetric)} />
      )}
    </>
  );
}

export function ModbusFields({ form }: { form: Form<UnitFormValues> }) {
  const { t } = useTranslation('units');
  return (
    <>
      <TextField
        label={t('modbus.host')}
        hint={t('modbus.hostHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('host', 'connection.host')}
      />
      <Columns>
        <NumberField
          integer
          label={t('modbus.port')}
          {...form.getFieldProps('port', 'connection.port')}
        />
        <NumberField
          integer
          label={t('modbus.unitId')}
          {...form.getFieldProps('unitId', 'connection.unitId')}
        />
      </Columns>
      {form.values.type === 'meter' && (
        <SegmentsField
          label={t('modbus.profile')}
          options={METER_PROFILES.map((value) => ({
            value,
            label: t(`modbus.profiles.${value}`),
          }))}
          {...form.getFieldProps('meterProfile')}
        />
      )}
      {usesRegisterMap(form.values) && <RegisterMapFields form={form} />}
    </>
  );
}
