import type pg from 'pg';

import { queryRows } from '../../../lib/database';
import { buildAlert, type NewAlert } from '../../alerts/queries';
import { isOutdated, type Rejection, type ValidEvent } from './validation';

export type RuleStatusEvent = Extract<ValidEvent, { ruleId: string }>;

interface ReportedRule {
  id: string;
  locationId: string;
  name: string;
  lastFiredAt: Date | null;
  runningUntil: Date | null;
  runReportedAt: Date | null;
}

// config_versions has a key for each controller that the rule has been published to.
const SELECT_RULES = `
  select id, location_id as "locationId", name, last_fired_at as "lastFiredAt",
    running_until as "runningUntil", run_reported_at as "runReportedAt"
  from rules where config_versions ? $1 and id = any($2)`;

const UPDATE_RULES = `
  update rules
  set last_fired_at = "lastFiredAt", running_until = "runningUntil", run_reported_at = "runReportedAt"
  from jsonb_to_recordset($1) as report(
    id uuid, "lastFiredAt" timestamptz, "runningUntil" timestamptz, "runReportedAt" timestamptz)
  where rules.id = report.id`;

export async function storeRuleEvents(
  client: pg.PoolClient,
  controllerId: string,
  events: RuleStatusEvent[],
): Promise<{ alerts: NewAlert[]; rejections: Rejection[] }> {
  if (events.length === 0) return { alerts: [], rejections: [] };
  const ruleIds = events.map((event) => event.ruleId);
  const rules = await queryRows<ReportedRule>(client, SELECT_RULES, [controllerId, ruleIds]);
  const rulesById = new Map(rules.map((rule) => [rule.id, rule]));

  const alerts: NewAlert[] = [];
  const rejections: Rejection[] = [];
  for (const event of events) {
    const rule = rulesById.get(event.ruleId);
    if (!rule) {
      const message = `No rule of this controller has ruleId ${event.ruleId}`;
      rejections.push({ reason: 'unknownRule', message, index: event.index });
    } else if (event.kind === 'ruleFired') {
      alerts.push(buildAlert('ruleFired', rule, event));
      if (!isOutdated(event, rule.lastFiredAt)) rule.lastFiredAt = event.occurredAt;
    } else if (!isOutdated(event, rule.runReportedAt)) {
      rule.runningUntil = event.until ? new Date(event.until) : null;
      rule.runReportedAt = event.occurredAt;
    }
  }

  await client.query(UPDATE_RULES, [JSON.stringify(rules)]);
  return { alerts, rejections };
}
