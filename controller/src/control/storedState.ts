import type { MemoryRecord } from '@watthall/core/engine/types';
import type { ControllerConfig } from '@watthall/core/protocol/config';

import { getPrefixRange, readState, type Store } from '../store/store';

export const STATE_KEYS = {
  config: 'state:config',
  keyHash: 'state:keyHash',
  time: 'state:time',
  restartOperationId: 'state:restartOperationId',
  memoryPrefix: 'memory:',
} as const;

const EMPTY_CONFIG: ControllerConfig = {
  version: 0,
  locations: [],
  units: [],
  schedules: [],
  rules: [],
};

export interface StoredState {
  config: ControllerConfig;
  /** The `keyHash` of the link through which `config` was received. */
  keyHash: string | undefined;
  /** The latest time that the controller stored, or 0. */
  time: number;
  /** The remote restart that this start completes. */
  restartOperationId: string | undefined;
  memory: [string, MemoryRecord][];
}

export async function loadStoredState(store: Store): Promise<StoredState> {
  const { memoryPrefix } = STATE_KEYS;
  const memoryEntries = await store.readRange(getPrefixRange(memoryPrefix));
  return {
    config: (await readState<ControllerConfig>(store, STATE_KEYS.config)) ?? EMPTY_CONFIG,
    keyHash: await readState<string>(store, STATE_KEYS.keyHash),
    time: (await readState<number>(store, STATE_KEYS.time)) ?? 0,
    restartOperationId: await readState<string>(store, STATE_KEYS.restartOperationId),
    memory: memoryEntries.map(([key, text]) => [key.slice(memoryPrefix.length), JSON.parse(text)]),
  };
}
