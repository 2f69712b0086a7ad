import { buffer as readBuffer } from 'node:stream/consumers';

import { createLocationParser } from '@watthall/core/bills/import/cellParsers';
import type { ImportColumn } from '@watthall/core/bills/schemas';
import type { CsvTable } from '@watthall/core/exports/columns';
import { getCsvFormat } from '@watthall/core/exports/csvFormat';

import type { Database } from '../../lib/database';
import { resolveLocationIds } from '../../lib/scope';
import { encodeCsv } from '../exports/csvWriter';
import { listLocations } from '../locations/queries';

const TEMPLATE_TABLE: CsvTable<ImportColumn> = {
  location: { description: 'The name or id of the location' },
  from: { description: 'The first day of the bill' },
  to: { description: 'The last day of the bill' },
  kwh: { description: 'The electricity billed' },
  reference: { description: 'Optional, such as the invoice number' },
};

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
  return readBuffer(encodeCsv(TEMPLATE_TABLE, [rows], getCsvFormat(locale)));
}
