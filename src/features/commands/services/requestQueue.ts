const lastRequestsByDeviceId = new Map<string, Promise<unknown>>();

/**
 * Calls `sendRequest` once the earlier requests for `deviceIds` have been answered, since parallel
 * ones can reach the server in any order. If one of them fails, it rejects rather than send late.
 */
export async function enqueueRequest<Result>(
  deviceIds: string[],
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const earlierRequests = deviceIds.flatMap((id) => lastRequestsByDeviceId.get(id) ?? []);
  const request = Promise.all(earlierRequests).then(sendRequest);
  for (const id of deviceIds) lastRequestsByDeviceId.set(id, request);
  try {
    return await request;
  } finally {
    for (const id of deviceIds) {
      if (lastRequestsByDeviceId.get(id) === request) lastRequestsByDeviceId.delete(id);
    }
  }
}
