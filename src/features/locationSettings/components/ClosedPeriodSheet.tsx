import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { useForm } from '@/lib/forms/useForm';
import { Columns } from '@/shared/components/Columns';
import { DateField } from '@/shared/components/DateField';
import { FormSheet } from '@/shared/components/FormSheet';
import { TextField } from '@/shared/components/TextField';
import { closedPeriodSchema, type ClosedPeriod } from '@watthall/core/locations/schemas';

import { useChangeClosedDays } from '../hooks/useLocationSettings';

interface ClosedPeriodSheetProps {
  /** Undefined for a new period. */
  period: ClosedPeriod | undefined;
  onClose: () => void;
}

export function ClosedPeriodSheet({ period, onClose }: ClosedPeriodSheetProps) {
  const { t } = useTranslation('locationSettings');
  const change = useChangeClosedDays(useCurrentLocation().id, { inlineError: true });
  const form = useForm({
    schema: closedPeriodSchema,
    initialValues: period ?? { name: '', from: '', to: '' },
    onSubmit: (added) => change.mutateAsync({ removed: period, added }),
    onSuccess: onClose,
  });

  /** The last day follows the first, so a single day takes one pick. */
  function changeFirstDay(newFrom: string) {
    const { from, to } = form.values;
    form.setValues({ from: newFrom, to: to === from || to < newFrom ? newFrom : to });
  }

  return (
    <FormSheet
      title={t(period ? 'closedDays.edit' : 'closedDays.add')}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t('closedDays.name')}
        placeholder={t('closedDays.namePlaceholder')}
        {...form.getFieldProps('name')}
      />
      <Columns>
        <DateField
          label={t('closedDays.from')}
          {...form.getFieldProps('from')}
          onChange={changeFirstDay}
        />
        <DateField label={t('closedDays.to')} {...form.getFieldProps('to')} />
      </Columns>
    </FormSheet>
  );
}
