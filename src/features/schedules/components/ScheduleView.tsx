import { EditorHeader } from '@/features/automation/components/EditorHeader';
import { SyncErrorNotice } from '@/features/automation/components/SyncStatus';
import { Card } from '@/shared/components/Card';
import type { Schedule } from '@watthall/core/schedules/schemas';
import { joinOvernightSlots } from '@watthall/core/schedules/overnight';

import { OptionsSummary } from './OptionsSummary';
import { TargetBadges } from './TargetBadges';
import { Week } from './Week';

/** The read-only detail for viewers. */
export function ScheduleView({ schedule }: { schedule: Schedule }) {
  return (
    <Card>
      <EditorHeader
        title={schedule.name}
        badges={<TargetBadges showsAll targetIds={schedule.targetIds} />}
      />
      <SyncErrorNotice syncStatus={schedule.syncStatus} />
      <Week slots={joinOvernightSlots(schedule.slots)} overlaps={[]} />
      <OptionsSummary schedule={schedule} />
    </Card>
  );
}
