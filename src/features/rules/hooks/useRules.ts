import { useMutation, useQuery } from '@tanstack/react-query';

import { LIST_POLL_INTERVAL_MS } from '@/features/automation/polling';
import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import type { Rule, RuleInput } from '@watthall/core/rules/schemas';

import { createRule, fetchRules, saveRuleOrder, updateRule } from '../services/rules.service';

/** The query of the current location's rules. */
export function useRules({ isPolling = false } = {}) {
  const { id: locationId } = useCurrentLocation();
  return useQuery({
    queryKey: queryKeys.rules.list(locationId),
    queryFn: ({ signal }) => fetchRules(locationId, signal),
    refetchInterval: isPolling ? LIST_POLL_INTERVAL_MS : false,
  });
}

/** Updates the rule `ruleId`, or creates one when it is undefined. */
export function useSaveRule(ruleId: string | undefined) {
  const { id: locationId } = useCurrentLocation();
  return useMutation({
    mutationFn: ({ input, version }: { input: Omit<RuleInput, 'enabled'>; version?: number }) =>
      ruleId ? updateRule(ruleId, { ...input, version }) : createRule(locationId, input),
    meta: { inlineError: true, invalidates: [queryKeys.rules.all, queryKeys.usages.all] },
  });
}

export function useSetRuleEnabled() {
  return useMutation({
    mutationFn: ({ id, enabled }: Pick<Rule, 'id' | 'enabled'>) => updateRule(id, { enabled }),
    meta: { invalidates: [queryKeys.rules.all] },
  });
}

export function useSaveRuleOrder() {
  const { id: locationId } = useCurrentLocation();
  return useMutation({
    mutationFn: (ruleIds: string[]) => saveRuleOrder(locationId, ruleIds),
    meta: { invalidates: [queryKeys.rules.all] },
  });
}
