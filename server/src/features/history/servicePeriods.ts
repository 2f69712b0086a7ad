import {
  getServicePeriod,
  type MeterDates,
  type ServicePeriod,
} from '@watthall/core/history/servicePeriod';
import { getLocalDate } from '@watthall/core/time/zone';

import { prepareStatement, queryRows, type Database } from '../../lib/database';

export interface MeterServicePeriod extends ServicePeriod {
  unitId: string;
  locationId: string;
}

interface MeterRow extends Pick<MeterDates, 'firstDataDate' | 'lastDataDate'> {
  unitId: string;
  locationId: string;
  timeZone: string;
  createdAt: Date;
  retiredAt: Date | null;
}

const SELECT_COUNTED_METERS = prepareStatement(`
  select id as "unitId", location_id as "locationId", created_at as "createdAt", retired_at as "retiredAt",
    (select time_zone from locations where id = location_id) as "timeZone",
    (select min(date) from unit_days where unit_id = units.id and metric = 'kWh') as "firstDataDate",
    (select max(date) from unit_days where unit_id = units.id and metric = 'kWh') as "lastDataDate"
  from units where location_id = any($1) and counts_in_total`);

/** The service periods of the locations' counted meters. */
export async function listServicePeriods(
  database: Database,
  locationIds: string[],
): Promise<MeterServicePeriod[]> {
  const rows = await queryRows<MeterRow>(database, SELECT_COUNTED_METERS, [locationIds]);
  return rows.flatMap(({ unitId, locationId, timeZone, createdAt, retiredAt, ...dataDates }) => {
    const period = getServicePeriod({
      createdDate: getLocalDate(createdAt.getTime(), timeZone),
      retiredDate: retiredAt && getLocalDate(retiredAt.getTime(), timeZone),
      ...dataDates,
    });
    return period ? { unitId, locationId, ...period } : [];
  });
}
