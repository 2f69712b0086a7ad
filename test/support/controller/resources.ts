import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

/** Stops `resource` after the current test. Resources stop in reverse order. */
export function stopAfterTest<Resource extends { stop(): unknown }>(resource: Resource): Resource {
  onTestFinished(async () => void (await resource.stop()));
  return resource;
}

export async function createDataDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'watthall-controller-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
