import type { EnergyMix, EnergyMixInput } from '@watthall/core/energyMix/schemas';

import { queryRow, queryRows, type Database } from '../../lib/database';
import { ApiError } from '../../lib/errors';

const MIX_COLUMNS = 'location_id as "locationId", valid_from as "validFrom", sources, version';

/** Each location's mixes ascend by `validFrom`, as `findMixOnDate` expects. */
export function listEnergyMixes(database: Database, locationIds: string[]): Promise<EnergyMix[]> {
  return queryRows<EnergyMix>(
    database,
    `select ${MIX_COLUMNS} from energy_mixes where location_id = any($1)
     order by location_id, valid_from`,
    [locationIds],
  );
}

export function upsertEnergyMix(
  database: Database,
  locationId: string,
  input: EnergyMixInput,
): Promise<EnergyMix> {
  return queryRow<EnergyMix>(
    database,
    `insert into energy_mixes (location_id, valid_from, sources) values ($1, $2, $3)
     on conflict (location_id, valid_from)
       do update set sources = excluded.sources, version = energy_mixes.version + 1
     returning ${MIX_COLUMNS}`,
    [locationId, input.validFrom, JSON.stringify(input.sources)],
  );
}

export async function deleteEnergyMix(
  database: Database,
  locationId: string,
  validFrom: string,
): Promise<void> {
  const { rowCount } = await database.query(
    'delete from energy_mixes where location_id = $1 and valid_from = $2',
    [locationId, validFrom],
  );
  if (rowCount === 0) {
    throw new ApiError(
      404,
      'notFound',
      `The location has no energy mix with validFrom ${validFrom}`,
    );
  }
}
