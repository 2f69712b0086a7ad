import { useTranslation } from 'react-i18next';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { requestConfirmation } from '@/lib/confirmation';
import { useFormatters } from '@/lib/format/useFormatters';
import { useForm } from '@/lib/forms/useForm';
import { Button } from '@/shared/components/Button';
import { Columns } from '@/shared/components/Columns';
import { DateField } from '@/shared/components/DateField';
import { FormSheet } from '@/shared/components/FormSheet';
import { Notice } from '@/shared/components/Notice';
import { NumberField } from '@/shared/components/NumberField';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { areBillsOverlapping } from '@watthall/core/bills/periods';
import { billInputSchema, type Bill } from '@watthall/core/bills/schemas';
import { addDaysToDate } from '@watthall/core/time/calendar';

import { useDeleteBill, useSaveBill } from '../hooks/useBills';

interface BillSheetProps {
  /** Undefined for a new bill. */
  bill: Bill | undefined;
  /** All of the location's bills, ascending by date. */
  storedBills: Bill[];
  onClose: () => void;
}

export function BillSheet({ bill, storedBills, onClose }: BillSheetProps) {
  const { t } = useTranslation(['bills', 'common']);
  const { formatDate, formatDateRange } = useFormatters();
  const isOffline = useIsOffline();
  const saving = useSaveBill(useCurrentLocation().id, bill);
  const deletion = useDeleteBill();
  const latestBill = storedBills.at(-1);
  const form = useForm({
    schema: billInputSchema,
    initialValues: {
      from: bill?.from ?? (latestBill ? addDaysToDate(latestBill.to, 1) : ''),
      to: bill?.to ?? '',
      kwh: bill?.kwh ?? null,
      reference: bill?.reference ?? '',
    },
    onSubmit: saving.mutateAsync,
    onSuccess: onClose,
  });
  const { from, to } = form.values;
  const hasValidRange = from !== '' && from <= to;
  const overlappingBill =
    hasValidRange && !form.isSubmitting
      ? storedBills.find(
          (other) => other.id !== bill?.id && areBillsOverlapping({ from, to }, other),
        )
      : undefined;

  async function confirmDeletion(target: Bill) {
    const isConfirmed = await requestConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage', { period: formatDateRange(target.from, target.to) }),
      confirmLabel: t('deleteConfirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(target.id, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t(bill ? 'edit' : 'add')}
      form={form}
      submitDisabled={overlappingBill !== undefined}
      onClose={onClose}
      footer={
        bill && (
          <Button
            variant="danger"
            label={t('common:actions.delete')}
            loading={deletion.isPending}
            disabled={isOffline}
            onPress={() => confirmDeletion(bill)}
          />
        )
      }
    >
      <Columns>
        <DateField label={t('fields.from')} {...form.getFieldProps('from')} />
        <DateField label={t('fields.to')} {...form.getFieldProps('to')} />
      </Columns>
      {overlappingBill ? (
        <Notice tone="danger">
          {t('problems.billOverlap', {
            from: formatDate(overlappingBill.from),
            to: formatDate(overlappingBill.to),
          })}
        </Notice>
      ) : (
        <Text variant="caption">{t('periodHint')}</Text>
      )}
      <NumberField label={t('fields.kwh')} unit="kWh" {...form.getFieldProps('kwh')} />
      <TextField
        label={t('fields.reference')}
        hint={t('referenceHint')}
        autoCorrect={false}
        {...form.getFieldProps('reference')}
      />
    </FormSheet>
  );
}
