import { callEndpoint } from '@/lib/api/client';
import type { Preferences } from '@watthall/core/accounts/schemas';
import { api } from '@watthall/core/endpoints';

export function updatePreferences(body: Partial<Preferences>) {
  return callEndpoint(api.account.updatePreferences, { body });
}
