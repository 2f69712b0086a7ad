import { randomBytes } from 'node:crypto';
import { Readable, Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { splitBatches } from '@watthall/server/features/exports/splitBatches';
import { writeZipWithChecksums } from '@watthall/server/features/exports/zipWriter';
import { expect, test } from 'vitest';

const MEBIBYTE = 1024 * 1024;

async function listParts(batches, maxRowCount) {
  const parts = [];
  for await (const part of splitBatches(Readable.from(batches), maxRowCount)) {
    parts.push((await Readable.from(part).toArray()).flat());
  }
  return parts;
}

test('splitBatches starts a new part before the row limit is exceeded', async () => {
  expect(await listParts([[1, 2], [3], [4, 5], [], [6, 7]], 3)).toEqual([
    [1, 2, 3],
    [4, 5],
    [6, 7],
  ]);
});

test('splitBatches gives one empty part for no rows', async () => {
  expect(await listParts([], 3)).toEqual([[]]);
});

test('the ZIP writer reads only a bounded amount ahead of its destination', async () => {
  let producedBytes = 0;
  let writtenBytes = 0;
  let maxBufferedBytes = 0;
  function* generateIncompressibleContent() {
    while (producedBytes < 4 * MEBIBYTE) {
      const chunk = randomBytes(64 * 1024);
      producedBytes += chunk.length;
      yield chunk;
    }
  }
  const slowDestination = new Writable({
    write(chunk, _encoding, callback) {
      writtenBytes += chunk.length;
      maxBufferedBytes = Math.max(maxBufferedBytes, producedBytes - writtenBytes);
      setTimeout(callback, 0);
    },
  });
  const entries = Readable.from([{ path: 'data.bin', content: generateIncompressibleContent() }]);
  await writeZipWithChecksums(entries, slowDestination, new Date());
  expect(maxBufferedBytes).toBeLessThan(2 * MEBIBYTE);
});

test('the ZIP writer has stopped reading when it rejects for a closed destination', async () => {
  let isReading = true;
  const destination = new Writable({ write: (_chunk, _encoding, callback) => callback() });
  async function* generateEndlessContent() {
    try {
      while (true) {
        yield randomBytes(64 * 1024);
        destination.destroy();
        await sleep(5);
      }
    } finally {
      isReading = false;
    }
  }
  const entries = Readable.from([{ path: 'data.bin', content: generateEndlessContent() }]);
  await expect(writeZipWithChecksums(entries, destination, new Date())).rejects.toThrow();
  expect(isReading).toBe(false);
});
