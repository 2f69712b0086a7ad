import type { DraftOverlap } from '@watthall/core/schedules/draftOverlaps';
import type { TimeRange } from '@watthall/core/schedules/editing';
import type { Slot } from '@watthall/core/schedules/schemas';

export interface WeekActions {
  disabled: boolean;
  onAddSlot: (weekday: number, range?: TimeRange) => void;
  onEditSlot: (slot: Slot) => void;
  onCopyDay: (weekday: number) => void;
}

export interface WeekProps {
  /** An overnight slot is one entry. */
  slots: Slot[];
  overlaps: DraftOverlap[];
  /** Places the grid's overlap notice above the rows, for a grid that ends below the viewport. */
  showsOverlapsFirst?: boolean;
  /** Undefined for a read-only week. */
  actions?: WeekActions;
}
