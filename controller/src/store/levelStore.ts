import path from 'node:path';

import { ClassicLevel } from 'classic-level';

import { getErrorMessage } from '../lib/text';
import { ReservedSpace } from './reservedSpace';
import type { Store } from './store';

/** Increment this when a stored key or value changes incompatibly. */
const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'formatVersion';
const MEBIBYTE = 1024 * 1024;

/** LevelDB maps every open table file into memory, so few small files keep the process small. */
const LEVELDB_OPTIONS = {
  cacheSize: MEBIBYTE,
  writeBufferSize: MEBIBYTE,
  maxFileSize: MEBIBYTE,
  maxOpenFiles: 74,
};

async function openDatabase(database: ClassicLevel, reservedSpace: ReservedSpace): Promise<void> {
  try {
    await database.open();
  } catch (error) {
    const { cause } = error as { cause?: { code?: string } };
    if (cause?.code === 'LEVEL_LOCKED') throw new Error('another controller is using it');
    await reservedSpace.release();
    await database.open();
  }
}

async function checkFormatVersion(database: ClassicLevel): Promise<void> {
  const version = await database.get(FORMAT_VERSION_KEY);
  if (version === undefined) {
    await database.put(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (version !== FORMAT_VERSION) {
    await database.close();
    throw new Error(`its format version is ${version}, and this build reads ${FORMAT_VERSION}`);
  }
}

export async function openLevelStore(dataDirectory: string): Promise<Store> {
  const database = new ClassicLevel(path.join(dataDirectory, 'store'), LEVELDB_OPTIONS);
  const reservedSpace = new ReservedSpace(path.join(dataDirectory, 'reserved-space'));
  try {
    await openDatabase(database, reservedSpace);
    await checkFormatVersion(database);
  } catch (error) {
    const reason = getErrorMessage(error);
    throw new Error(`Cannot open the store in DATA_DIR (${dataDirectory}): ${reason}`);
  }
  await reservedSpace.reserve();

  async function writeBatch(changes: Map<string, string | null>, sync: boolean): Promise<void> {
    const operations = [...changes].map(([key, value]) =>
      value === null ? ({ type: 'del', key } as const) : ({ type: 'put', key, value } as const),
    );
    await database.batch(operations, { sync });
  }

  return {
    get: (key) => database.get(key),
    readRange: (range) => database.iterator(range).all(),
    createIterator: (range, maxBytes) =>
      database.iterator({ ...range, highWaterMarkBytes: maxBytes }),
    async write(changes, { sync }) {
      try {
        await writeBatch(changes, sync);
        await reservedSpace.reserve();
      } catch {
        // After an I/O error, LevelDB refuses every write until it is reopened.
        await reservedSpace.release();
        await database.close();
        await database.open();
        await writeBatch(changes, sync);
      }
    },
    deleteRange: (range) => database.clear(range),
    compact: ({ gt, lte }) => database.compactRange(gt, lte),
    isLowOnSpace: () => !reservedSpace.isReserved,
    close: () => database.close(),
  };
}
