import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useCurrentLocation } from '@/features/locations/hooks/useCurrentLocation';
import { queryKeys } from '@/lib/queryKeys';
import { api } from '@watthall/core/endpoints';
import { MINUTE_MS } from '@watthall/core/time/durations';

import { fetchTryOut, type TryOutInput } from '../services/rules.service';

const DEBOUNCE_DELAY_MS = 300;

/**
 * The query of the try-out of `ruleInput`. It keeps its last result while `ruleInput` is invalid,
 * and refetches when `lastFiredAt` changes, so that the result includes that firing.
 */
export function useTryOut(ruleInput: unknown, lastFiredAt: string | null) {
  const { id: locationId } = useCurrentLocation();
  const validInput = api.rules.tryOut.body.safeParse(ruleInput).data;

  async function fetchDebounced(input: TryOutInput, signal: AbortSignal) {
    // A further edit changes the query key and aborts `signal`, so that no request is sent.
    await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
    return { event: input.event, tryOut: await fetchTryOut(locationId, input, signal) };
  }

  const query = useQuery({
    queryKey: queryKeys.readings.detail(locationId, 'tryOut', validInput, lastFiredAt),
    queryFn: validInput ? ({ signal }) => fetchDebounced(validInput, signal) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
    gcTime: MINUTE_MS,
    meta: { persist: false },
  });
  return { query, isValid: validInput !== undefined };
}
