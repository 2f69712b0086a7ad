import type { Usage } from '@watthall/core/units/schemas';

import type { Database } from '../../lib/database';
import { deleteGroup, updateGroup } from '../groups/queries';
import { deleteRule, updateRule } from '../rules/queries';
import { deleteSchedule, updateSchedule } from '../schedules/queries';
import { loadAutomation, type Automation } from './snapshot';

/**
 * Finds the records that use a unit or group, directly or through a group. Each comes with the
 * members or targets that remain without it; a record with none left cannot exist any longer.
 */
function findReferences(automation: Automation, removedId: string) {
  const groups = automation.groups
    .filter((group) => group.deviceIds.includes(removedId))
    .map((record) => ({ record, remainingIds: record.deviceIds.filter((id) => id !== removedId) }));

  const emptiedGroups = groups.filter(({ remainingIds }) => remainingIds.length === 0);
  const removedIds = new Set([removedId, ...emptiedGroups.map(({ record }) => record.id)]);
  const affectedIds = new Set([removedId, ...groups.map(({ record }) => record.id)]);
  const isAffected = (targetIds: string[]) => targetIds.some((id) => affectedIds.has(id));
  const listRemainingIds = (targetIds: string[]) => targetIds.filter((id) => !removedIds.has(id));

  const schedules = automation.schedules
    .filter((schedule) => isAffected(schedule.targetIds))
    .map((record) => ({ record, remainingIds: listRemainingIds(record.targetIds) }));

  const rules = automation.rules.flatMap((record) => {
    const { event, action } = record;
    if (event.kind !== 'timer' && event.sourceId === removedId) return { record, remainingIds: [] };
    if (!isAffected(action.targetIds)) return [];
    return { record, remainingIds: listRemainingIds(action.targetIds) };
  });

  return { group: groups, schedule: schedules, rule: rules };
}

/** `usedId` is the id of a unit or group. */
export async function listUsages(
  database: Database,
  locationId: string,
  usedId: string,
): Promise<Usage[]> {
  const references = findReferences(await loadAutomation(database, locationId), usedId);
  return (['group', 'schedule', 'rule'] as const).flatMap((kind) =>
    references[kind].map(({ record, remainingIds }): Usage => {
      const effectOfDelete = remainingIds.length > 0 ? 'updated' : 'deleted';
      return { kind, id: record.id, name: record.name, effectOfDelete };
    }),
  );
}

/** Updates or deletes each record that uses a unit or group, as `listUsages` announces. */
export async function removeReferences(
  database: Database,
  automation: Automation,
  removedId: string,
): Promise<void> {
  const references = findReferences(automation, removedId);
  for (const { record, remainingIds: deviceIds } of references.group) {
    if (deviceIds.length === 0) await deleteGroup(database, record.id);
    else await updateGroup(database, { ...record, deviceIds });
  }
  for (const { record, remainingIds: targetIds } of references.schedule) {
    if (targetIds.length === 0) await deleteSchedule(database, record.id);
    else await updateSchedule(database, { ...record, targetIds });
  }
  for (const { record, remainingIds: targetIds } of references.rule) {
    if (targetIds.length === 0) await deleteRule(database, record.id);
    else await updateRule(database, { ...record, action: { ...record.action, targetIds } });
  }
}
