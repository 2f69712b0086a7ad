import { callEndpoint } from '@/lib/api/client';
import { api } from '@watthall/core/endpoints';
import type { ScheduleInput } from '@watthall/core/schedules/schemas';

export function fetchSchedules(locationId: string, signal: AbortSignal) {
  return callEndpoint(api.schedules.list, { params: { id: locationId }, signal });
}

export function createSchedule(locationId: string, body: ScheduleInput) {
  return callEndpoint(api.schedules.create, { params: { id: locationId }, body });
}

export function updateSchedule(id: string, body: ScheduleInput & { version?: number }) {
  return callEndpoint(api.schedules.update, { params: { id }, body });
}

export function deleteSchedule(id: string) {
  return callEndpoint(api.schedules.delete, { params: { id } });
}
