import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { cacheStorage } from './storage/cacheStorage';

type StoredQuery = PersistedClient['clientState']['queries'][number];

const CACHE_KEY = 'watthall.cache';
const WRITE_INTERVAL_MS = 3000;

/** Android cannot read an AsyncStorage value above 2 MB. */
const MAX_SERIALIZED_LENGTH = 1_000_000;

const PRIORITY_FEATURES: unknown[] = [...queryKeys.account.all, ...queryKeys.locations.all];

function compareByPriority(first: StoredQuery, second: StoredQuery): number {
  const getPriority = (query: StoredQuery) => Number(PRIORITY_FEATURES.includes(query.queryKey[0]));
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Stores each query's last data without its error, up to `MAX_SERIALIZED_LENGTH` in total. */
function serializeCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_SERIALIZED_LENGTH;
  for (const query of [...client.clientState.queries].sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    });
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** A cache written for another user or by another app version is discarded. */
function getPersistOptions(userId: string, storage = cacheStorage) {
  const persister = createAsyncStoragePersister({
    storage,
    key: CACHE_KEY,
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeCache,
  });
  return { queryClient, persister, buster: `${Constants.expoConfig?.version}:${userId}` };
}

export async function restoreOfflineCache(userId: string): Promise<void> {
  try {
    await persistQueryClientRestore({ ...getPersistOptions(userId), maxAge: CACHE_MAX_AGE_MS });
  } catch {
    // The library has removed the unreadable cache, so the app starts with an empty one.
  }
}

/** Returns a function that stops the persistence. */
export function persistOfflineCache(userId: string, isSessionActive: () => boolean): () => void {
  // A throttled write can run after the sign-out that cleared the cache.
  async function setItem(key: string, value: string) {
    if (isSessionActive()) await cacheStorage.setItem(key, value);
  }
  return persistQueryClientSubscribe({
    ...getPersistOptions(userId, { ...cacheStorage, setItem }),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });
}

export async function clearOfflineCache(): Promise<void> {
  queryClient.clear();
  await cacheStorage.removeItem(CACHE_KEY);
}
