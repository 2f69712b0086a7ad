import { ApiError } from './errors';

/** Refuses an update whose `expectedVersion` is not the record's. Without one, the update wins. */
export function assertCurrentVersion(record: { version: number }, expectedVersion?: number): void {
  if (expectedVersion === undefined || expectedVersion === record.version) return;
  throw new ApiError(
    409,
    'staleVersion',
    `The update is based on version ${expectedVersion}, but the record is at version ${record.version}`,
    { details: { currentVersion: record.version } },
  );
}
