import type { Group } from './schemas';

/** Replaces each group id in `targetIds` with its members, and returns distinct device ids. */
export function expandTargets(
  targetIds: string[],
  groups: Pick<Group, 'id' | 'deviceIds'>[],
): string[] {
  const membersByGroupId = new Map(groups.map((group) => [group.id, group.deviceIds]));
  return [...new Set(targetIds.flatMap((id) => membersByGroupId.get(id) ?? [id]))];
}
