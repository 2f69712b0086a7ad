import type { Rule, RuleInput } from '@watthall/core/rules/schemas';

import { queryRow, queryRows, type Database } from '../../lib/database';
import { createNotFoundError } from '../../lib/errors';
import { formatTimestamp } from '../../lib/timestamps';
import { SYNC_STATUS_SQL } from '../automation/syncStatus';

const SELECT_RULES = `
  select rules.id, location_id as "locationId", rules.name, event, action, enabled, rules.version,
    active_hours as "activeHours", last_fired_at as "lastFiredAt", time_zone as "timeZone",
    case when enabled and running_until > now() then running_until end as "runningUntil",
    ${SYNC_STATUS_SQL} as "syncStatus"
  from rules join locations on locations.id = location_id`;

const INPUT_COLUMNS = 'name, event, action, active_hours, enabled';

interface RuleRow extends Omit<Rule, 'lastFiredAt' | 'runningUntil'> {
  lastFiredAt: Date | null;
  runningUntil: Date | null;
  timeZone: string;
}

function formatRule({ timeZone, ...row }: RuleRow): Rule {
  return {
    ...row,
    lastFiredAt: formatTimestamp(row.lastFiredAt, timeZone),
    runningUntil: formatTimestamp(row.runningUntil, timeZone),
  };
}

function listInputValues({ name, event, action, activeHours, enabled }: RuleInput): unknown[] {
  return [name, event, action, activeHours, enabled];
}

/** By descending priority. */
export async function listRules(database: Database, locationId: string): Promise<Rule[]> {
  const statement = `${SELECT_RULES} where location_id = $1 order by position`;
  const rows = await queryRows<RuleRow>(database, statement, [locationId]);
  return rows.map(formatRule);
}

export async function getRule(database: Database, ruleId: string): Promise<Rule> {
  const [row] = await queryRows<RuleRow>(database, `${SELECT_RULES} where rules.id = $1`, [ruleId]);
  if (!row) throw createNotFoundError('rules', ruleId);
  return formatRule(row);
}

/** Adds the rule with the lowest priority. */
export async function insertRule(
  database: Database,
  locationId: string,
  input: RuleInput,
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    database,
    `insert into rules (location_id, ${INPUT_COLUMNS}, position)
     values ($1, $2, $3, $4, $5, $6,
       (select coalesce(max(position), 0) + 1 from rules where location_id = $1))
     returning id`,
    [locationId, ...listInputValues(input)],
  );
  return id;
}

/** Disabling a rule ends its run. */
export async function updateRule(database: Database, rule: Rule): Promise<void> {
  await database.query(
    `update rules set (${INPUT_COLUMNS}) = ($2, $3, $4, $5, $6), version = version + 1,
       running_until = case when $6 then running_until end
     where id = $1`,
    [rule.id, ...listInputValues(rule)],
  );
}

export async function updateRuleOrder(database: Database, ruleIds: string[]): Promise<void> {
  await database.query(
    'update rules set position = array_position($1::uuid[], id) where id = any($1)',
    [ruleIds],
  );
}

export async function deleteRule(database: Database, ruleId: string): Promise<void> {
  await database.query('delete from rules where id = $1', [ruleId]);
}
