import type { CsvFormat } from '@watthall/core/exports/csvFormat';
import {
  listEnergyRows,
  listFactorRows,
  listHealthRows,
  listHoursRows,
  listLimitRows,
  listSummaryRows,
} from '@watthall/core/exports/packRows';
import { composePackReadme } from '@watthall/core/exports/readme';
import type { PartnerPackQuery } from '@watthall/core/exports/schemas';
import {
  TABLES,
  type TableColumn,
  type TableName,
  type TableRow,
} from '@watthall/core/exports/tables';
import { buildCo2Report } from '@watthall/core/reports/co2';
import { getLocationRef } from '@watthall/core/reports/locations';
import { PARTNER_PACK_METRICS } from '@watthall/core/reports/requirements';
import { formatLocalIso } from '@watthall/core/time/zone';

import { formatTimestamp } from '../../lib/timestamps';
import { loadEnergyAndMixes } from '../reports/energyQueries';
import { loadGaps } from '../reports/gapQueries';
import { listBillsInRange } from '../reports/samples';
import type { ReportScope } from '../reports/scope';
import { loadHealthReport, loadSocialReport } from '../reports/service';
import { getSourceRef, listSources, type Source } from '../reports/sources';
import { encodeCsv } from './csvWriter';
import { listQuarterHourStreams, listReadingStreams, type SampleStream } from './sampleRows';
import { splitBatches } from './splitBatches';
import type { ZipEntry } from './zipWriter';

/** With the header, under a million rows: a spreadsheet can open the file. */
const MAX_ROWS_PER_FILE = 999_998;

export interface PackRequest {
  scope: ReportScope;
  query: PartnerPackQuery;
  format: CsvFormat;
  /** Receives the finished share of the work, from 0 to below 1. */
  onProgress(fraction: number): Promise<void>;
}

function buildSourceRow(source: Source): TableRow<'sources'> {
  return {
    ...source,
    ...getSourceRef(source),
    inServiceFrom: source.servicePeriod?.from ?? null,
    inServiceTo: source.servicePeriod?.to ?? null,
    retiredAt: formatTimestamp(source.retiredAt, source.location.timeZone),
  };
}

async function* streamGaps({ scope, query }: PackRequest) {
  for (const location of scope.locations) {
    const { gaps } = await loadGaps(
      { ...scope, locations: [location] },
      query,
      PARTNER_PACK_METRICS,
      null,
    );
    yield gaps.sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
  }
}

async function* listSampleEntries(
  { scope, query, format, onProgress }: PackRequest,
  sources: Source[],
): AsyncGenerator<ZipEntry> {
  const quarterHourStreams = await listQuarterHourStreams(scope.database, sources, query);
  const readingStreams = query.includeRaw ? listReadingStreams(scope.database, sources, query) : [];
  let finishedCount = 0;

  async function* joinStreams<Row>(streams: SampleStream<Row>[]) {
    for (const stream of streams) {
      await onProgress(finishedCount / (quarterHourStreams.length + readingStreams.length));
      yield* stream;
      finishedCount += 1;
    }
  }

  async function* listFiles<Name extends TableName>(
    baseName: string,
    table: Name,
    streams: SampleStream<TableRow<Name>>[],
  ) {
    let fileNumber = 0;
    for await (const batches of splitBatches(joinStreams(streams), MAX_ROWS_PER_FILE)) {
      fileNumber += 1;
      const path = `samples/${baseName}-${String(fileNumber).padStart(3, '0')}.csv`;
      yield { path, content: encodeCsv<TableColumn<Name>>(TABLES[table], batches, format) };
    }
  }

  yield* listFiles('quarter-hours', 'quarterHours', quarterHourStreams);
  if (query.includeRaw) yield* listFiles('readings', 'readings', readingStreams);
}

export async function* listPackEntries(request: PackRequest): AsyncGenerator<ZipEntry> {
  const { scope, query, format } = request;
  const { locations } = scope;
  const createEntry = <Name extends TableName>(table: Name, rows: TableRow<Name>[]): ZipEntry => ({
    path: `${table}.csv`,
    content: encodeCsv<TableColumn<Name>>(TABLES[table], [rows], format),
  });
  const asOf = formatLocalIso(scope.now, 'UTC');
  const energy = await loadEnergyAndMixes(scope, query);
  const co2 = buildCo2Report(energy);
  const health = await loadHealthReport(scope, query);
  const sources = await listSources(scope);

  yield {
    path: 'README.txt',
    content: [Buffer.from(composePackReadme({ ...query, format, asOf }))],
  };
  yield createEntry('summary', listSummaryRows(co2, health, query, asOf));
  yield createEntry(
    'locations',
    locations.map((location) => ({ ...location, ...getLocationRef(location) })),
  );
  yield createEntry('hours', locations.flatMap(listHoursRows));
  yield createEntry('sources', sources.map(buildSourceRow));
  yield createEntry('factors', energy.flatMap(listFactorRows));
  yield createEntry('bills', await listBillsInRange(scope, query));
  yield createEntry(
    'energy',
    energy.flatMap((entry) => listEnergyRows(entry, query)),
  );
  yield createEntry('co2', co2.rows);
  yield createEntry('health', listHealthRows(health, query));
  yield createEntry(
    'limits',
    locations.flatMap((location) => listLimitRows(location, query.standard)),
  );
  yield createEntry('social', (await loadSocialReport(scope, query)).rows);
  yield { path: 'gaps.csv', content: encodeCsv(TABLES.gaps, streamGaps(request), format) };
  yield* listSampleEntries(request, sources);
}
