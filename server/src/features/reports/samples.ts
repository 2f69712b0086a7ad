import type { Page } from '@watthall/core/api/fields';
import { allocateBills } from '@watthall/core/bills/periods';
import { getRangeInterval } from '@watthall/core/reports/elapsedTime';
import { getLocationRef } from '@watthall/core/reports/locations';
import { listYears, type DateRange } from '@watthall/core/reports/periods';
import { listReadingMetrics } from '@watthall/core/reports/requirements';
import type { ReadingSample, Sample } from '@watthall/core/reports/responses/samples';
import type { ReportKind, SampleQuery } from '@watthall/core/reports/schemas';
import { formatLocalIso } from '@watthall/core/time/zone';

import { queryRows } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { listBills } from '../bills/queries';
import { listSeriesRangeParameters, SERIES_RANGES_SQL } from '../history/rawReadings';
import { listSocialRecords } from '../social/queries';
import type { ReportScope } from './scope';
import { getSourceRef, listReportedSeries, listSources, type Series } from './sources';

/** A skipped fall to 0 is shown as a dip. */
export const READING_FLAG_SQL = `case kind when 'zero' then 'dip' else kind end`;

/** The first sample of a page: a bill or an entry by index, or a reading by series and time. */
type Cursor = { recordIndex: number } | { seriesId: number; ts: number };

interface PagedSample {
  cursor: string;
  sample: Sample;
}

function createCursorError(cursor: string | undefined): ApiError {
  const problem = 'must be the nextCursor of a page of the same query';
  return new ApiError(400, 'invalid', `cursor "${cursor}" ${problem}`, {
    fields: { cursor: problem },
  });
}

function parseCursor(cursor = '0'): Cursor {
  const [, indexOrId, ts] = /^(\d{1,10})(?::(\d{1,13}))?$/.exec(cursor) ?? [];
  if (!indexOrId) throw createCursorError(cursor);
  return ts ? { seriesId: Number(indexOrId), ts: Number(ts) } : { recordIndex: Number(indexOrId) };
}

/** The bills that have a day in `range`, by location and date. */
export async function listBillsInRange({ database, locations }: ReportScope, range: DateRange) {
  const bills = await listBills(
    database,
    locations.map(({ id }) => id),
  );
  return locations.flatMap((location) =>
    allocateBills(bills.filter((bill) => bill.locationId === location.id))
      .filter((bill) => bill.from <= range.to && bill.lastDay >= range.from)
      .map((bill) => ({ ...bill, ...getLocationRef(location) })),
  );
}

async function listRecordSamples(
  scope: ReportScope,
  kind: ReportKind,
  query: SampleQuery,
): Promise<Sample[]> {
  if (query.sourceId || query.flaggedOnly) return [];
  if (kind === 'social') {
    const { database, locations } = scope;
    const records = await listSocialRecords(
      database,
      locations.map(({ id }) => id),
      listYears(query),
    );
    return locations.flatMap((location) =>
      records
        .filter((record) => record.locationId === location.id)
        .map((record) => ({ kind: 'entry', ...record, ...getLocationRef(location) })),
    );
  }
  const isHourly = kind === 'custom' && query.interval === 'hour';
  if (isHourly || !listReadingMetrics(kind, query).includes('kWh')) return [];
  const bills = await listBillsInRange(scope, query);
  return bills.map(({ locationId, locationName, from, to, kwh, reference }) => ({
    kind: 'bill',
    locationId,
    locationName,
    from,
    to,
    kwh,
    reference,
  }));
}

/** Returns the first `limit` readings, starting at `firstTs` of the first series. */
async function listReadingSamples(
  { database }: ReportScope,
  seriesList: Series[],
  range: DateRange,
  { firstTs, limit, flaggedOnly }: { firstTs: number; limit: number; flaggedOnly: boolean },
): Promise<PagedSample[]> {
  const requests = seriesList.map(({ id, source }, index) => {
    const { start, end } = getRangeInterval(range, source.location.timeZone);
    return { seriesId: id, range: { start: index === 0 ? Math.max(start, firstTs) : start, end } };
  });
  const rows = await queryRows<
    Pick<ReadingSample, 'value' | 'flag'> & { position: number; ts: Date }
  >(
    database,
    `select position, ts, value,
       (select ${READING_FLAG_SQL} from register_events
        where series_id = request.series_id and ts = reading.ts) as flag
     from ${SERIES_RANGES_SQL}
     cross join lateral (
       select ts, value from ${flaggedOnly ? 'register_events' : 'readings'}
       where series_id = request.series_id and ts >= start_ts and ts < end_ts order by ts limit $4
     ) reading
     order by position, ts limit $4`,
    [...listSeriesRangeParameters(requests), limit],
  );
  return rows.map(({ position, ts, value, flag }) => {
    const { id, source, metric } = seriesList[position - 1]!;
    const sample: Sample = {
      kind: 'reading',
      ...getSourceRef(source),
      metric,
      ts: formatLocalIso(ts.getTime(), source.location.timeZone),
      value,
      flag,
      skipped: flag === 'spike' || flag === 'dip',
    };
    return { cursor: `${id}:${ts.getTime()}`, sample };
  });
}

export async function listSamples(
  scope: ReportScope,
  kind: ReportKind,
  query: SampleQuery,
): Promise<Page<Sample>> {
  const cursor = parseCursor(query.cursor);
  const sources = (await listSources(scope)).filter(({ id }) => id === (query.sourceId ?? id));
  let seriesList = listReportedSeries(sources, listReadingMetrics(kind, query));
  let records: PagedSample[] = [];
  if ('recordIndex' in cursor) {
    records = (await listRecordSamples(scope, kind, query))
      .map((sample, index) => ({ cursor: String(index), sample }))
      .slice(cursor.recordIndex);
  } else {
    const seriesIndex = seriesList.findIndex(({ id }) => id === cursor.seriesId);
    if (seriesIndex < 0) throw createCursorError(query.cursor);
    seriesList = seriesList.slice(seriesIndex);
  }
  // One sample beyond the page gives the next cursor.
  const readings = await listReadingSamples(scope, seriesList, query, {
    firstTs: 'ts' in cursor ? cursor.ts : 0,
    limit: query.limit + 1,
    flaggedOnly: query.flaggedOnly,
  });
  const samples = [...records, ...readings];
  return {
    items: samples.slice(0, query.limit).map(({ sample }) => sample),
    nextCursor: samples[query.limit]?.cursor ?? null,
  };
}
