import { buffer as readBuffer } from 'node:stream/consumers';

import { createLocationParser } from '@watthall/core/bills/import/cellParsers';
import { IMPORT_COLUMNS } from '@watthall/core/bills/schemas';
import { getCsvFormat } from '@watthall/core/exports/csvFormat';

import type { Database } from '../../lib/database';
import { resolveLocationIds } from '../../lib/scope';
import { encodeCsv } from '../exports/csvWriter';
import { listLocations } from '../locations/queries';

/** A row for each location, which is given by its id where its name is not unique. */
export async function buildImportTemplate(
  database: Database,
  orgId: string,
  locale: string,
): Promise<Buffer> {
  const locationIds = await resolveLocationIds(database, orgId, undefined);
  const locations = await listLocations(database, locationIds);
  const parseLocation = createLocationParser(locations);
  const rows = locations.map(({ id, name }) => ({
    location: parseLocation(name).problem ? id : name,
    from: null,
    to: null,
    kwh: null,
    reference: null,
  }));
  return readBuffer(encodeCsv(IMPORT_COLUMNS, [rows], getCsvFormat(locale)));
}
