import { useTranslation } from 'react-i18next';

import { useTargets } from '@/features/groups/hooks/useTargets';
import type { DraftOverlap } from '@watthall/core/schedules/draftOverlaps';

import { useSlotText } from './useSlotText';

export function useOverlapText() {
  const { t } = useTranslation(['schedules', 'groups']);
  const { formatTimeRange, formatSlotTime } = useSlotText();
  const { listTargetDevices } = useTargets();

  /** For example "Monday 20:00–24:00 overlaps 18:00–21:00 in “Evening” for Stairs and 5 more." */
  function describeOverlap({ slot, otherSlot, otherSchedule, deviceIds }: DraftOverlap): string {
    const otherTime =
      otherSlot.weekday === slot.weekday ? formatTimeRange(otherSlot) : formatSlotTime(otherSlot);
    const times = {
      slot: formatSlotTime(slot),
      other: otherSchedule
        ? t('overlap.inSchedule', { time: otherTime, name: otherSchedule.name })
        : otherTime,
    };
    const [device, ...otherDevices] = listTargetDevices(deviceIds);
    if (!device) return t('overlap.withoutDevices', times);
    const devices =
      otherDevices.length > 0
        ? t('groups:namesAndMore', { names: device.name, count: otherDevices.length })
        : device.name;
    return t('overlap.withDevices', { ...times, devices });
  }

  return { describeOverlap };
}
