import { useTranslation } from 'react-i18next';

import { useForm } from '@/lib/forms/useForm';
import { DateField } from '@/shared/components/DateField';
import { FormSheet } from '@/shared/components/FormSheet';
import type { DateRange } from '@watthall/core/reports/periods';
import { reportRangeSchema } from '@watthall/core/reports/schemas';

interface DateRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onApply, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation('reports');
  const form = useForm({
    schema: reportRangeSchema,
    initialValues: initialRange,
    onSubmit: async (range) => onApply(range),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      size="small"
      title={t('period.chooseDates')}
      submitLabel={t('period.apply')}
      form={form}
      onClose={onClose}
    >
      <DateField label={t('period.firstDay')} {...form.getFieldProps('from')} />
      <DateField label={t('period.lastDay')} {...form.getFieldProps('to')} />
    </FormSheet>
  );
}
