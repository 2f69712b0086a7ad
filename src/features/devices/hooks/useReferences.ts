import { useGroups } from '@/features/groups/hooks/useGroups';
import { useRules } from '@/features/rules/hooks/useRules';
import { useSchedules } from '@/features/schedules/hooks/useSchedules';
import { expandTargets } from '@watthall/core/groups/targets';
import type { Rule } from '@watthall/core/rules/schemas';

/** The schedules and rules that refer to `usedId`, directly or through a group, as one query. */
export function useReferences(usedId: string) {
  const queries = [useGroups(), useSchedules(), useRules()] as const;
  const [{ data: groups }, { data: schedules }, { data: rules }] = queries;

  const isTarget = (targetIds: string[]) =>
    targetIds.includes(usedId) || expandTargets(targetIds, groups ?? []).includes(usedId);
  const isSource = ({ event }: Rule) => event.kind !== 'timer' && event.sourceId === usedId;

  return {
    data: groups &&
      schedules &&
      rules && {
        schedules: schedules.filter(({ targetIds }) => isTarget(targetIds)),
        rules: rules.filter((rule) => isSource(rule) || isTarget(rule.action.targetIds)),
      },
    error: queries.find(({ error }) => error)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
}
