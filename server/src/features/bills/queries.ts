import type { Bill, BillInput } from '@watthall/core/bills/schemas';

import { queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';

const BILL_COLUMNS =
  'id, location_id as "locationId", from_date as "from", to_date as "to", kwh, reference, version';

/**
 * All bills of the locations, each location's ascending by `from`. There is no date filter,
 * because a bill's days depend on the next bill, which may lie outside a report's range.
 */
export function listBills(database: Database, locationIds: string[]): Promise<Bill[]> {
  return queryRows<Bill>(
    database,
    `select ${BILL_COLUMNS} from bills where location_id = any($1) order by location_id, from_date`,
    [locationIds],
  );
}

export async function getBill(database: Database, billId: string): Promise<Bill> {
  const [bill] = await queryRows<Bill>(
    database,
    `select ${BILL_COLUMNS} from bills where id = $1`,
    [billId],
  );
  if (!bill) throw createNotFoundError('bills', billId);
  return bill;
}

export async function insertBills(
  database: Database,
  bills: (BillInput & Pick<Bill, 'id' | 'locationId'>)[],
): Promise<void> {
  await database.query(
    `insert into bills (id, location_id, from_date, to_date, kwh, reference)
     select id, "locationId", "from", "to", kwh, nullif(reference, '')
     from jsonb_to_recordset($1) as bill
       (id uuid, "locationId" uuid, "from" date, "to" date, kwh double precision, reference text)`,
    [JSON.stringify(bills)],
  );
}

export async function updateBill(
  database: Database,
  billId: string,
  input: BillInput,
): Promise<void> {
  await database.query(
    `update bills set from_date = $2, to_date = $3, kwh = $4, reference = nullif($5, ''),
       version = version + 1
     where id = $1`,
    [billId, input.from, input.to, input.kwh, input.reference],
  );
}

export async function deleteBill(database: Database, billId: string): Promise<void> {
  await database.query('delete from bills where id = $1', [billId]);
}
