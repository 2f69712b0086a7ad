import { randomUUID } from 'node:crypto';

import { listNewBills, planImport } from '@watthall/core/bills/import/planImport';
import { areBillsOverlapping } from '@watthall/core/bills/periods';
import {
  billInputSchema,
  type Bill,
  type BillInput,
  type BillUpdate,
  type ImportQuery,
  type ImportResult,
} from '@watthall/core/bills/schemas';
import type pg from 'pg';

import { acquireTransactionLock, runInTransaction } from '../../lib/database';
import { ApiError, parseInput } from '../../lib/errors';
import { resolveLocationIds } from '../../lib/scope';
import { assertCurrentVersion } from '../../lib/versions';
import { listLocations } from '../locations/queries';
import { parseBillFile } from './parseFile';
import { getBill, insertBills, listBills, updateBill } from './queries';

/** Serializes an organization's bill writes, so that two of them cannot both pass the overlap check. */
function runWithBillLock<Result>(
  pool: pg.Pool,
  orgId: string,
  callback: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, `bills:${orgId}`);
    return callback(client);
  });
}

async function assertNoOverlap(
  client: pg.PoolClient,
  bill: Pick<Bill, 'id' | 'locationId' | 'from' | 'to'>,
): Promise<void> {
  const storedBills = await listBills(client, [bill.locationId]);
  const overlapping = storedBills.find(
    (other) => other.id !== bill.id && areBillsOverlapping(bill, other),
  );
  if (!overlapping) return;
  const { from, to } = overlapping;
  throw new ApiError(409, 'billOverlap', `The bill overlaps a stored bill from ${from} to ${to}`, {
    details: { from, to },
  });
}

export function createBill(
  pool: pg.Pool,
  orgId: string,
  locationId: string,
  input: BillInput,
): Promise<Bill> {
  return runWithBillLock(pool, orgId, async (client) => {
    const bill = { ...input, id: randomUUID(), locationId };
    await assertNoOverlap(client, bill);
    await insertBills(client, [bill]);
    return getBill(client, bill.id);
  });
}

export function editBill(
  pool: pg.Pool,
  orgId: string,
  billId: string,
  update: BillUpdate,
): Promise<Bill> {
  return runWithBillLock(pool, orgId, async (client) => {
    const storedBill = await getBill(client, billId);
    assertCurrentVersion(storedBill, update.version);
    const bill = { ...storedBill, ...update };
    const input = parseInput(billInputSchema, bill, 'body');
    await assertNoOverlap(client, bill);
    await updateBill(client, billId, input);
    return getBill(client, billId);
  });
}

/** Stores the file's new bills, unless it has a problem or `query.dryRun` is set. */
export async function importBills(
  pool: pg.Pool,
  orgId: string,
  file: Uint8Array,
  query: ImportQuery,
): Promise<ImportResult> {
  const locationIds = await resolveLocationIds(pool, orgId, undefined);
  const parsed = await parseBillFile(file, await listLocations(pool, locationIds), query);
  return runWithBillLock(pool, orgId, async (client) => {
    const result = planImport(parsed, await listBills(client, locationIds));
    if (query.dryRun || result.problems.length > 0) return result;
    await insertBills(
      client,
      listNewBills(result).map((bill) => ({ ...bill, id: randomUUID() })),
    );
    return result;
  });
}
