import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeekdayPicker } from '@/features/automation/components/WeekdayPicker';
import { useForm } from '@/lib/forms/useForm';
import { Columns } from '@/shared/components/Columns';
import { FormSheet } from '@/shared/components/FormSheet';
import { IconButton } from '@/shared/components/IconButton';
import { NumberField } from '@/shared/components/NumberField';
import { SegmentsField } from '@/shared/components/SegmentsField';
import { TimeField } from '@/shared/components/TimeField';
import { ACTIONS } from '@watthall/core/devices/control';
import type { DraftOverlap } from '@watthall/core/schedules/draftOverlaps';
import { createSlots, slotFormSchema, type SlotFormValues } from '@watthall/core/schedules/editing';
import { isOvernightSlot } from '@watthall/core/schedules/overnight';
import type { Slot } from '@watthall/core/schedules/schemas';

import { OverlapNotice } from './OverlapNotice';

const DEFAULT_LEVEL = 80;

interface SlotSheetProps {
  /** The entry of `slots` to edit, or the initial values of a slot to add. */
  slot: Slot;
  slots: Slot[];
  /** False when no target has levels. */
  allowsLevel: boolean;
  findOverlaps: (slots: Slot[]) => DraftOverlap[];
  onChange: (slots: Slot[]) => void;
  onClose: () => void;
}

export function SlotSheet({
  slot,
  slots,
  allowsLevel,
  findOverlaps,
  onChange,
  onClose,
}: SlotSheetProps) {
  const { t } = useTranslation(['schedules', 'automation']);
  const isNew = !slots.includes(slot);
  const otherSlots = slots.filter((other) => other !== slot);
  const { weekday, start, end, action, level } = slot;
  const initialValues: SlotFormValues = {
    weekdays: [weekday],
    start,
    end,
    action,
    level: level ?? DEFAULT_LEVEL,
  };
  const form = useForm({
    schema: slotFormSchema,
    initialValues,
    toInput: (values) => ({ ...values, level: values.action === 'setLevel' ? values.level : null }),
    onSubmit: async (values) => onChange([...otherSlots, ...createSlots(values)]),
    onSuccess: onClose,
  });

  const isEmptyRange = form.values.start === form.values.end;
  const editedSlots = isEmptyRange ? [] : createSlots(form.values);
  const overlaps = findOverlaps([...otherSlots, ...editedSlots]).filter((overlap) =>
    editedSlots.includes(overlap.slot),
  );
  const availableActions = ACTIONS.filter(
    (value) => value !== 'setLevel' || allowsLevel || value === action,
  );

  function removeSlot() {
    onChange(otherSlots);
    onClose();
  }

  return (
    <FormSheet
      title={t(isNew ? 'slot.add' : 'slot.edit')}
      form={form}
      submitLabel={t('slot.apply')}
      submitDisabled={!isNew && !form.isDirty}
      footer={
        !isNew && (
          <IconButton
            icon="trash-outline"
            label={t('slot.remove')}
            onPress={removeSlot}
            style={styles.removeButton}
          />
        )
      }
      onClose={onClose}
    >
      <WeekdayPicker label={t('automation:weekdays')} {...form.getFieldProps('weekdays')} />
      <Columns>
        <TimeField label={t('slot.start')} {...form.getFieldProps('start')} />
        <TimeField
          isEndTime
          label={t('slot.end')}
          hint={isOvernightSlot(form.values) ? t('slot.endsNextDay') : undefined}
          {...form.getFieldProps('end')}
        />
      </Columns>
      <OverlapNotice overlaps={overlaps} />
      <SegmentsField
        label={t('automation:action')}
        hint={t(form.values.action === 'off' ? 'slot.offHint' : 'slot.onHint')}
        options={availableActions.map((value) => ({ value, label: t(`slot.actions.${value}`) }))}
        {...form.getFieldProps('action')}
      />
      {form.values.action === 'setLevel' && (
        <NumberField
          integer
          label={t('automation:level')}
          unit="%"
          hint={t('slot.levelHint')}
          {...form.getFieldProps('level')}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: 'auto' },
});
