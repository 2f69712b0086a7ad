import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import { Button } from '@/shared/components/Button';
import { DateField } from '@/shared/components/DateField';
import { NumberField } from '@/shared/components/NumberField';
import { Row } from '@/shared/components/Row';
import { SOCIAL_FIELDS, type SocialField } from '@watthall/core/social/catalogue';

import type { EntryValues } from '../services/categoryForm';
import { UNIT_SYMBOLS } from '../unitSymbols';

interface CatalogueFieldProps {
  field: SocialField;
  value: EntryValues['value'];
  previousValue: number | string | undefined;
  error: string | undefined;
  onChange: (value: EntryValues['value']) => void;
}

export function CatalogueField({
  field,
  value,
  previousValue,
  error,
  onChange,
}: CatalogueFieldProps) {
  const { t } = useTranslation('social');
  const { formatDate, formatNumber } = useFormatters();
  const { unit } = SOCIAL_FIELDS[field];
  const previousText =
    typeof previousValue === 'string' ? formatDate(previousValue) : formatNumber(previousValue);
  const fieldProps = {
    label: t(`fields.${field}`),
    hint: previousValue === undefined ? undefined : t('previousValue', { value: previousText }),
    error,
    onChange,
  };

  if (typeof value === 'string') {
    return (
      <>
        <DateField {...fieldProps} value={value} />
        {value !== '' && (
          <Row>
            <Button variant="text" label={t('clearDate')} onPress={() => onChange('')} />
          </Row>
        )}
      </>
    );
  }
  return (
    <NumberField
      {...fieldProps}
      value={value}
      unit={UNIT_SYMBOLS[unit]}
      integer={unit === 'count'}
      signed={unit === 'percent'}
      grouping={unit !== 'percent'}
    />
  );
}
