import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { FieldErrors } from '@/lib/forms/fieldErrors';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { Notice } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Row';
import { TextField } from '@/shared/components/TextField';

import type { LocationFormValues } from '../services/locationForm';
import { getDevicePosition } from '../services/position';
import { CoordinateField } from './CoordinateField';
import { TimeZoneSelect } from './TimeZoneSelect';

interface LocationFieldsProps {
  /** Any form whose values include those of `getLocationFormValues`. */
  form: {
    values: LocationFormValues;
    errors: FieldErrors;
    setValues: (changes: Partial<LocationFormValues>) => void;
  };
  /** The path of the location within the form's schema, with a trailing dot. */
  errorPathPrefix?: string;
  disabled?: boolean;
}

export function LocationFields({ form, errorPathPrefix = '', disabled }: LocationFieldsProps) {
  const { t } = useTranslation('locations');
  const position = useMutation({
    mutationFn: getDevicePosition,
    onSuccess: (coordinates) => form.setValues(coordinates),
    meta: { inlineError: true },
  });

  function getFieldProps<Name extends keyof LocationFormValues>(name: Name) {
    return {
      disabled,
      value: form.values[name],
      error: form.errors[errorPathPrefix + name],
      onChange: (value: LocationFormValues[Name]) => form.setValues({ [name]: value }),
    };
  }

  return (
    <>
      <TextField label={t('fields.name')} autoCapitalize="words" {...getFieldProps('name')} />
      <TextField
        label={t('fields.address')}
        placeholder={t('fields.addressPlaceholder')}
        autoComplete="street-address"
        {...getFieldProps('address')}
      />
      <Columns>
        <CoordinateField axis="lat" onPairChange={form.setValues} {...getFieldProps('lat')} />
        <CoordinateField axis="lng" onPairChange={form.setValues} {...getFieldProps('lng')} />
      </Columns>
      {!disabled && (
        <Row>
          <Button
            icon="locate"
            label={t('fields.usePosition')}
            loading={position.isPending}
            onPress={position.mutate}
          />
        </Row>
      )}
      {position.isError && <Notice tone="warning">{t('fields.positionFailed')}</Notice>}
      <TimeZoneSelect {...getFieldProps('timeZone')} />
    </>
  );
}
