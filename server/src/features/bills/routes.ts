import { MAX_IMPORT_BYTES, type ImportProblem } from '@watthall/core/bills/schemas';
import { api } from '@watthall/core/endpoints';
import express from 'express';

import { defineRoute } from '../../lib/routes';
import { deleteBill, getBill, listBills } from './queries';
import { createBill, editBill, importBills } from './service';
import { buildImportTemplate } from './template';

function describeRejection({ row, column, message }: ImportProblem, problemCount: number): string {
  const position = column ? `Row ${row}, column ${column}` : `Row ${row}`;
  return `Nothing was imported. ${position}: ${message} (problem 1 of ${problemCount})`;
}

export const billRoutes = [
  defineRoute(api.bills.list, ({ location }, { pool }) => listBills(pool, [location.id])),

  defineRoute(api.bills.create, ({ caller, location, body }, { pool }) =>
    createBill(pool, caller.orgId, location.id, body),
  ),

  defineRoute(api.bills.get, ({ params }, { pool }) => getBill(pool, params.id)),

  defineRoute(api.bills.update, ({ caller, params, body }, { pool }) =>
    editBill(pool, caller.orgId, params.id, body),
  ),

  defineRoute(api.bills.delete, ({ params }, { pool }) => deleteBill(pool, params.id)),

  defineRoute(
    api.bills.import,
    async ({ caller, query, body, response }, { pool }) => {
      const result = await importBills(pool, caller.orgId, body, query);
      const [firstProblem] = result.problems;
      if (firstProblem && !query.dryRun) {
        // The error comes with the same lists as a preview, so a script needs no second call.
        const message = describeRejection(firstProblem, result.problems.length);
        response.status(400).json({ error: { code: 'importRejected', message }, ...result });
      }
      return result;
    },
    { bodyParser: express.raw({ limit: MAX_IMPORT_BYTES, type: () => true }) },
  ),

  defineRoute(api.bills.downloadTemplate, async ({ caller, query, response }, { pool }) => {
    const template = await buildImportTemplate(pool, caller.orgId, query.locale);
    response.attachment('bills-template.csv').send(template);
  }),
];
