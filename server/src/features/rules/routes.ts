import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { assertCurrentVersion } from '../../lib/versions';
import { changeAutomation } from '../automation/service';
import { assertBelowRuleLimit, assertCompleteOrder, assertValidRule } from './checks';
import { deleteRule, getRule, insertRule, listRules, updateRule, updateRuleOrder } from './queries';
import { runTryOut } from './tryOut';

export const ruleRoutes = [
  defineRoute(api.rules.list, ({ location }, { pool }) => listRules(pool, location.id)),

  defineRoute(api.rules.get, ({ params }, { pool }) => getRule(pool, params.id)),

  defineRoute(api.rules.create, async ({ body, ...scope }, { pool }) => {
    const ruleId = await changeAutomation(pool, scope, (client, automation) => {
      assertBelowRuleLimit(automation);
      assertValidRule(automation, body);
      return insertRule(client, scope.location.id, body);
    });
    return getRule(pool, ruleId);
  }),

  defineRoute(api.rules.update, async ({ params, body, ...scope }, { pool }) => {
    await changeAutomation(pool, scope, async (client, automation) => {
      const rule = await getRule(client, params.id);
      assertCurrentVersion(rule, body.version);
      const changedRule = { ...rule, ...body };
      // A rule whose last device with levels is gone can still be renamed or disabled.
      if (body.event || body.action) assertValidRule(automation, changedRule);
      await updateRule(client, changedRule);
    });
    return getRule(pool, params.id);
  }),

  defineRoute(api.rules.delete, ({ params, ...scope }, { pool }) =>
    changeAutomation(pool, scope, (client) => deleteRule(client, params.id)),
  ),

  defineRoute(api.rules.setOrder, async ({ body, ...scope }, { pool }) => {
    await changeAutomation(pool, scope, (client, automation) => {
      assertCompleteOrder(automation, body.ruleIds);
      return updateRuleOrder(client, body.ruleIds);
    });
    return listRules(pool, scope.location.id);
  }),

  defineRoute(api.rules.tryOut, ({ location, body }, context) =>
    runTryOut(context, location.id, body),
  ),
];
