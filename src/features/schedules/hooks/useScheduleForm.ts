import { useGroups } from '@/features/groups/hooks/useGroups';
import { useTargets } from '@/features/groups/hooks/useTargets';
import { useVersionedForm } from '@/lib/forms/useVersionedForm';
import { useSelection } from '@/shared/hooks/useSelection';
import { supportsLevel } from '@watthall/core/devices/types';
import {
  createScheduleDraft,
  createScheduleInput,
  EMPTY_SCHEDULE_DRAFT,
  type ScheduleDraft,
} from '@watthall/core/schedules/draft';
import { findDraftOverlaps } from '@watthall/core/schedules/draftOverlaps';
import { scheduleInputSchema, type Schedule, type Slot } from '@watthall/core/schedules/schemas';

import { useSaveSchedule, useSchedules } from './useSchedules';

/** The form of `schedule`, or of a new schedule when it is undefined. */
export function useScheduleForm(
  schedule: Schedule | undefined,
  { isSheetOpen }: { isSheetOpen: boolean },
) {
  const schedules = useSchedules().data ?? [];
  const groups = useGroups().data ?? [];
  const { listTargetDevices } = useTargets();
  const { replaceSelection } = useSelection();
  const { mutateAsync: saveRecord } = useSaveSchedule(schedule?.id);

  const listTargetTypes = ({ targetIds }: ScheduleDraft) =>
    listTargetDevices(targetIds).map(({ type }) => type);
  const form = useVersionedForm({
    schema: scheduleInputSchema,
    latest: {
      values: schedule ? createScheduleDraft(schedule) : EMPTY_SCHEDULE_DRAFT,
      version: schedule?.version,
    },
    toInput: (draft) => createScheduleInput(draft, listTargetTypes(draft)),
    isSheetOpen,
    saveRecord,
    onSuccess: ({ id }) => replaceSelection(id),
  });
  const targetTypes = listTargetTypes(form.values);

  function findOverlaps(slots: Slot[]) {
    return findDraftOverlaps({ ...form.values, id: schedule?.id, slots }, schedules, groups);
  }

  return {
    form,
    input: createScheduleInput(form.values, targetTypes),
    allowsLevel: targetTypes.length === 0 || targetTypes.some(supportsLevel),
    // While a new schedule is being saved, a refetch can already contain it.
    overlaps: form.isSubmitting ? [] : findOverlaps(form.values.slots),
    findOverlaps,
  };
}
