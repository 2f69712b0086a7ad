import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { SocialYearInput } from '@watthall/core/social/schemas';

export function fetchSocialRecords(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.social.list, { params: { id: locationId }, signal });
}

export function saveSocialYear(locationId: string, body: SocialYearInput, version: number) {
  return callEndpoint(api.social.save, { params: { id: locationId }, query: { version }, body });
}
