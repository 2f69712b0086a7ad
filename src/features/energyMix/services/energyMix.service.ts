import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { EnergyMixInput } from '@watthall/core/energyMix/schemas';

export function fetchEnergyMixes(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.energyMix.list, { params: { id: locationId }, signal });
}

export function saveEnergyMix(locationId: string, body: EnergyMixInput, version: number) {
  return callEndpoint(api.energyMix.save, { params: { id: locationId }, query: { version }, body });
}

export function deleteEnergyMix(locationId: string, validFrom: string) {
  return callEndpoint(api.energyMix.delete, { params: { id: locationId }, query: { validFrom } });
}
