import { useTranslation } from 'react-i18next';

import { FieldGroup } from '@/shared/components/FieldGroup';
import { NumberField } from '@/shared/components/NumberField';
import { Segments } from '@/shared/components/Segments';
import { TextField } from '@/shared/components/TextField';

import type { EntryValues } from '../services/categoryForm';

const VALUE_TYPES = ['number', 'text'] as const;

interface CustomIndicatorFieldsProps {
  values: EntryValues;
  nameError: string | undefined;
  valueError: string | undefined;
  onChange: (changes: Partial<EntryValues>) => void;
  onRemove: () => void;
}

export function CustomIndicatorFields({
  values: { indicator, value },
  nameError,
  valueError,
  onChange,
  onRemove,
}: CustomIndicatorFieldsProps) {
  const { t } = useTranslation('social');
  const valueType = typeof value === 'string' ? 'text' : 'number';
  const valueProps = {
    label: t('custom.value'),
    hint: t(`custom.hints.${valueType}`),
    error: valueError,
    onChange: (newValue: EntryValues['value']) => onChange({ value: newValue }),
  };

  function changeValueType(newType: (typeof VALUE_TYPES)[number]) {
    if (newType !== valueType) onChange({ value: newType === 'text' ? '' : null });
  }

  return (
    <FieldGroup
      name={indicator || t('indicator')}
      onRemove={onRemove}
      header={
        <Segments
          label={t('custom.type')}
          options={VALUE_TYPES.map((type) => ({ value: type, label: t(`custom.types.${type}`) }))}
          value={valueType}
          onChange={changeValueType}
        />
      }
    >
      <TextField
        label={t('custom.name')}
        value={indicator}
        error={nameError}
        onChange={(name) => onChange({ indicator: name })}
      />
      {typeof value === 'string' ? (
        <TextField {...valueProps} value={value} />
      ) : (
        <NumberField {...valueProps} signed value={value} />
      )}
    </FieldGroup>
  );
}
