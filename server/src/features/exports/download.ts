import { localeSchema } from '@watthall/core/accounts/schemas';
import {
  DEFAULT_EXPORT_LOCALE,
  getCsvFormat,
  type CsvFormat,
} from '@watthall/core/exports/csvFormat';
import { MINUTE_MS } from '@watthall/core/time/durations';
import type { Response } from 'express';
import type pg from 'pg';

import type { MemberCaller } from '../../lib/authentication';
import { ApiError } from '../../lib/errors';
import { resolveLocationIds } from '../../lib/scope';
import { getUser } from '../accounts/queries';

// Each export holds a pooled connection while it runs; the others stay free for commands.
const MAX_EXPORTS_PER_SERVER = 4;
export const MAX_EXPORTS_PER_ORGANIZATION = 3;

/** A client that reads nothing for this long is disconnected, which ends its snapshot. */
const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

const activeDownloadsByPool = new WeakMap<pg.Pool, Set<DownloadRequest>>();

interface DownloadRequest {
  caller: MemberCaller;
  query: { locationIds?: string[]; locale?: string };
  response: Response;
}

interface Download {
  locationIds: string[];
  format: CsvFormat;
}

function assertBelowLimit(activeCount: number, limit: number, owner: string): void {
  if (activeCount < limit) return;
  const message = `The ${owner} is already running ${limit} exports; retry when one has finished`;
  throw new ApiError(429, 'tooManyExports', message, { details: { limit } });
}

async function resolveLocale(
  pool: pg.Pool,
  { caller, query, response }: DownloadRequest,
): Promise<string> {
  return (
    query.locale ??
    (await getUser(pool, caller.userId)).preferences.locale ??
    localeSchema.safeParse(response.req.acceptsLanguages()[0]).data ??
    DEFAULT_EXPORT_LOCALE
  );
}

/** Runs `send` within the limits on concurrent exports. */
export async function runDownload(
  pool: pg.Pool,
  request: DownloadRequest,
  send: (download: Download) => Promise<void>,
): Promise<void> {
  const { caller, query, response } = request;
  const activeDownloads = activeDownloadsByPool.get(pool) ?? new Set();
  const organizationDownloads = [...activeDownloads].filter(
    (other) => other.caller.orgId === caller.orgId,
  );
  assertBelowLimit(organizationDownloads.length, MAX_EXPORTS_PER_ORGANIZATION, 'organization');
  assertBelowLimit(activeDownloads.size, MAX_EXPORTS_PER_SERVER, 'server');

  response.setTimeout(IDLE_TIMEOUT_MS);
  activeDownloadsByPool.set(pool, activeDownloads.add(request));
  try {
    await send({
      locationIds: await resolveLocationIds(pool, caller.orgId, query.locationIds),
      format: getCsvFormat(await resolveLocale(pool, request)),
    });
  } finally {
    activeDownloads.delete(request);
  }
}
