import type { Location } from '@watthall/core/locations/schemas';
import { isAirMetric, type Metric } from '@watthall/core/readings/metrics';
import { groupBy } from '@watthall/core/reports/groupBy';
import type { SourceRef } from '@watthall/core/reports/responses/common';

import { queryRows } from '../../lib/database';
import type { ReportScope } from './scope';

/** A meter or a sensor, retired or not. */
export interface Source {
  id: string;
  name: string;
  location: Location;
  kind: 'meter' | 'sensor';
  countsInTotal: boolean | null;
  maxKw: number | null;
  retiredAt: Date | null;
  /** A meter's first day with energy and, once it is retired, its last. */
  inServiceFrom: string | null;
  inServiceTo: string | null;
  seriesIds: Partial<Record<Metric, number>>;
}

export interface Series {
  id: number;
  source: Source;
  metric: Metric;
}

/** Ordered by location and name. */
export async function listSources({ database, locations }: ReportScope): Promise<Source[]> {
  const rows = await queryRows<Omit<Source, 'location'> & { locationId: string }>(
    database,
    `select id, name, location_id as "locationId", coalesce(type, kind) as kind,
       counts_in_total as "countsInTotal", max_kw as "maxKw", retired_at as "retiredAt",
       (select min(date) from unit_days where unit_id = units.id and metric = 'kWh') as "inServiceFrom",
       (select max(date) from unit_days
        where unit_id = units.id and metric = 'kWh' and retired_at is not null) as "inServiceTo",
       (select coalesce(json_object_agg(metric, id), '{}') from series
        where unit_id = units.id) as "seriesIds"
     from units where location_id = any($1) and (kind = 'sensor' or type = 'meter')
     order by lower(name), id`,
    [locations.map(({ id }) => id)],
  );
  const rowsByLocationId = groupBy(rows, (row) => row.locationId);
  return locations.flatMap((location) =>
    (rowsByLocationId.get(location.id) ?? []).map((row) => ({ ...row, location })),
  );
}

/** Whether `metric` of `source` goes into its location's figures. A sub-meter's does not. */
export function isReported(source: Source, metric: Metric): boolean {
  return isAirMetric(metric) ? source.kind === 'sensor' : source.countsInTotal === true;
}

export function listReportedSeries(sources: Source[], metrics: readonly Metric[]): Series[] {
  return sources.flatMap((source) =>
    metrics.flatMap((metric) => {
      const id = source.seriesIds[metric];
      return id !== undefined && isReported(source, metric) ? { id, source, metric } : [];
    }),
  );
}

export function getSourceRef({ id, name, location }: Source): SourceRef {
  return { locationId: location.id, locationName: location.name, sourceId: id, sourceName: name };
}
