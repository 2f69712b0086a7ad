import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { RuleInput } from '@watthall/core/rules/schemas';

export type TryOutInput = Pick<RuleInput, 'event' | 'action' | 'activeHours'>;

export function fetchRules(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.rules.list, { params: { id: locationId }, signal });
}

export function createRule(locationId: string, body: Omit<RuleInput, 'enabled'>) {
  return callEndpoint(api.rules.create, { params: { id: locationId }, body });
}

export function updateRule(id: string, body: Partial<RuleInput> & { version?: number }) {
  return callEndpoint(api.rules.update, { params: { id }, body });
}

export function deleteRule(id: string) {
  return callEndpoint(api.rules.delete, { params: { id } });
}

export function saveRuleOrder(locationId: string, ruleIds: string[]) {
  return callEndpoint(api.rules.setOrder, { params: { id: locationId }, body: { ruleIds } });
}

export function fetchTryOut(locationId: string, body: TryOutInput, signal: AbortSignal) {
  return callEndpoint(api.rules.tryOut, { params: { id: locationId }, body, signal });
}
