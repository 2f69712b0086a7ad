import { z } from 'zod';

import { describeProblem } from '@watthall/core/api/problems';
import type { DiscoveredUnit, UnitBatch } from '@watthall/core/controllers/schemas';
import type { UnitType } from '@watthall/core/units/connectionCheck';

import { getUnitType } from '../unitTypes';
import { UNIT_INPUT_SCHEMAS } from './unitForm';

/** A discovered unit with the settings that it would be added with. */
export interface UnitDraft {
  /** The index in the unfiltered list, and the first segment of its error paths. */
  index: number;
  discoveredUnit: DiscoveredUnit;
  isSelected: boolean;
  name: string;
  type: UnitType;
  channel: number | null;
  countsInTotal: boolean | null;
}

const entrySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('device'), unit: UNIT_INPUT_SCHEMAS.device }),
  z.object({ kind: z.literal('sensor'), unit: UNIT_INPUT_SCHEMAS.sensor }),
  z.object({ kind: z.literal('input'), unit: UNIT_INPUT_SCHEMAS.input }),
]);

/** One entry for each draft; `null` for a draft that is not selected. */
export const commissioningSchema = z
  .array(entrySchema.nullable())
  .superRefine((entries, context) => {
    const namesByChannel = new Map<number, string>();
    for (const [index, entry] of entries.entries()) {
      if (!entry) continue;
      const { channel, name } = entry.unit;
      const unitName = namesByChannel.get(channel);
      if (unitName === undefined) {
        namesByChannel.set(channel, name);
      } else {
        const message = `channel ${channel} is also assigned to "${unitName}"`;
        const path = [index, 'unit', 'channel'];
        context.addIssue(describeProblem('duplicateChannel', message, path, { unitName }));
      }
    }
  });

export function createUnitDrafts(
  discoveredUnits: DiscoveredUnit[],
  firstChannel: number,
): UnitDraft[] {
  return discoveredUnits.map((discoveredUnit, index) => ({
    index,
    discoveredUnit,
    isSelected: true,
    name: discoveredUnit.name,
    type: getUnitType(discoveredUnit),
    channel: firstChannel + index,
    countsInTotal: null,
  }));
}

export function buildCommissioningInput(drafts: UnitDraft[], controllerId: string) {
  return drafts.map(({ discoveredUnit, isSelected, name, type, channel, countsInTotal }) => {
    const { kind, connection } = discoveredUnit;
    const unit = { name, type, controllerId, channel, countsInTotal, connection };
    return isSelected ? { kind, unit } : null;
  });
}

export function listInvalidIndexes(drafts: UnitDraft[], controllerId: string): number[] {
  const { error } = commissioningSchema.safeParse(buildCommissioningInput(drafts, controllerId));
  return error?.issues.map(({ path }) => Number(path[0])) ?? [];
}

export function buildUnitBatch(entries: z.output<typeof commissioningSchema>): UnitBatch {
  return {
    devices: entries.flatMap((entry) => (entry?.kind === 'device' ? entry.unit : [])),
    sensors: entries.flatMap((entry) => (entry?.kind === 'sensor' ? entry.unit : [])),
    inputs: entries.flatMap((entry) => (entry?.kind === 'input' ? entry.unit : [])),
  };
}
