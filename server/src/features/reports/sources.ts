import type { ServicePeriod } from '@watthall/core/history/servicePeriod';
import type { Location } from '@watthall/core/locations/schemas';
import { isAirMetric, type Metric } from '@watthall/core/readings/metrics';
import { groupBy } from '@watthall/core/reports/groupBy';
import type { SourceRef } from '@watthall/core/reports/responses/common';

import { queryRows } from '../../lib/database';
import { SERIES_IDS_SQL } from '../history/rawReadings';
import { listServicePeriods } from '../history/servicePeriods';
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
  /** Only a counted meter has one. */
  servicePeriod?: ServicePeriod;
  seriesIds: Partial<Record<Metric, number>>;
}

export interface Series {
  id: number;
  source: Source;
  metric: Metric;
}

/** Ordered by location and name. */
export async function listSources({ database, locations }: ReportScope): Promise<Source[]> {
  const locationIds = locations.map(({ id }) => id);
  const rows = await queryRows<Omit<Source, 'location'> & { locationId: string }>(
    database,
    `select id, name, location_id as "locationId", coalesce(type, kind) as kind,
       counts_in_total as "countsInTotal", max_kw as "maxKw", retired_at as "retiredAt",
       ${SERIES_IDS_SQL} as "seriesIds"
     from units where location_id = any($1) and (kind = 'sensor' or type = 'meter')
     order by lower(name), id`,
    [locationIds],
  );
  const servicePeriods = await listServicePeriods(database, locationIds);
  const periodsByUnitId = new Map(servicePeriods.map((period) => [period.unitId, period]));
  const rowsByLocationId = groupBy(rows, (row) => row.locationId);
  return locations.flatMap((location) =>
    (rowsByLocationId.get(location.id) ?? []).map((row) => ({
      ...row,
      location,
      servicePeriod: periodsByUnitId.get(row.id),
    })),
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
