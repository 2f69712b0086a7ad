import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import type { FieldErrors } from '@/lib/forms/fieldErrors';
import { Columns } from '@/shared/components/Columns';
import { FieldGroup } from '@/shared/components/FieldGroup';
import { NumberField } from '@/shared/components/NumberField';
import { Select } from '@/shared/components/Select';
import { Switch } from '@/shared/components/Switch';
import { Text } from '@/shared/components/Text';
import { TextField, type TextFieldProps } from '@/shared/components/TextField';
import { METRIC_FORMATS } from '@/shared/measurements/metricFormats';
import type { Metric } from '@watthall/core/readings/metrics';
import { MODBUS_DATA_TYPES, MODBUS_TABLES } from '@watthall/core/units/connection';

import {
  formatHexWord,
  isBitTable,
  parseWord,
  type RegisterValues,
} from '../services/registerForm';

/** The value whose raw equivalent the scale's hint shows; for a level it is full speed. */
const SCALE_EXAMPLE_VALUE = 100;

/** A 16-bit value in decimal or hexadecimal. The hint shows how the text was read. */
function WordField({ error, ...props }: TextFieldProps) {
  const { t } = useTranslation('units');
  const word = parseWord(props.value);
  const hint =
    word === null || Number.isNaN(word)
      ? t('registers.wordHint')
      : `${word} = ${formatHexWord(word)}`;
  return (
    <TextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      hint={hint}
      error={error && Number.isNaN(word) ? t('registers.invalidWord') : error}
    />
  );
}

interface RegisterFieldsProps {
  index: number;
  register: RegisterValues;
  metrics: readonly Metric[];
  /** The errors of the whole unit form. */
  errors: FieldErrors;
  onChange: (changes: Partial<RegisterValues>) => void;
  onRemove?: () => void;
}

export function RegisterFields({
  index,
  register,
  metrics,
  errors,
  onChange,
  onRemove,
}: RegisterFieldsProps) {
  const { t } = useTranslation(['units', 'measurements']);
  const { formatNumber, formatQuantity } = useFormatters();
  const { metric, table, dataType, scale } = register;
  const title = t('registers.row', { number: index + 1 });
  const hasDataType = !isBitTable(table);
  const scaleHint = t('registers.scaleHint', {
    rawValue: formatNumber(scale ? SCALE_EXAMPLE_VALUE / scale : null),
    value: formatQuantity(SCALE_EXAMPLE_VALUE, METRIC_FORMATS[metric].unit),
  });

  function getFieldProps<Name extends keyof RegisterValues>(name: Name) {
    return {
      value: register[name],
      error: errors[`connection.profile.${index}.${name}`],
      onChange: (value: RegisterValues[Name]) => onChange({ [name]: value }),
    };
  }

  return (
    <FieldGroup name={title} header={<Text variant="strong">{title}</Text>} onRemove={onRemove}>
      <Columns minColumnWidth={180}>
        <Select
          label={t('registers.metric')}
          options={metrics.map((value) => ({ value, label: t(`measurements:metrics.${value}`) }))}
          {...getFieldProps('metric')}
        />
        <Select
          label={t('registers.table')}
          options={MODBUS_TABLES.map((value) => ({
            value,
            label: t(`registers.tables.${value}`),
            description: t(`registers.tableHints.${value}`),
          }))}
          {...getFieldProps('table')}
        />
      </Columns>
      <Columns minColumnWidth={104}>
        <WordField label={t('registers.address')} {...getFieldProps('address')} />
        {hasDataType && (
          <Select
            label={t('registers.dataType')}
            options={MODBUS_DATA_TYPES.map((value) => ({ value, label: value }))}
            {...getFieldProps('dataType')}
          />
        )}
        {metric !== 'state' && (
          <NumberField
            grouping={false}
            label={t('registers.scale')}
            hint={scaleHint}
            {...getFieldProps('scale')}
          />
        )}
        {metric === 'state' && (
          <WordField label={t('registers.onValue')} {...getFieldProps('onValue')} />
        )}
        {metric === 'state' && (
          <WordField label={t('registers.offValue')} {...getFieldProps('offValue')} />
        )}
      </Columns>
      {hasDataType && dataType.endsWith('32') && (
        <Switch label={t('registers.lowWordFirst')} {...getFieldProps('lowWordFirst')} />
      )}
    </FieldGroup>
  );
}
