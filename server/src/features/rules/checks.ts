import { findControllerMismatch } from '@watthall/core/rules/controllers';
import { MAX_RULES_PER_LOCATION, type RuleInput } from '@watthall/core/rules/schemas';
import type { SourceEvent } from '@watthall/core/rules/source';

import { ApiError } from '../../lib/errors';
import { assertValidTargets } from '../automation/checks';
import { listTargetDevices, type Automation } from '../automation/snapshot';
import type { UnitRow } from '../units/queries';

/** Returns the unit that `event` watches, and throws if it is unsuitable. */
export function resolveSource(automation: Automation, event: SourceEvent): UnitRow {
  const source = automation.unitsById.get(event.sourceId);
  if (!source) {
    const message = `event.sourceId "${event.sourceId}" is not a unit of this location`;
    throw new ApiError(404, 'unknownSource', message, { fields: { 'event.sourceId': message } });
  }
  const sourceType = source.type ?? source.kind;
  if (sourceType !== event.kind) {
    const message = `event.kind is ${event.kind}, but source "${source.name}" has type ${sourceType}`;
    throw new ApiError(400, 'wrongSourceKind', message, {
      fields: { 'event.sourceId': message },
      details: { sourceName: source.name },
    });
  }
  return source;
}

/** `status` is 400 when the rule itself is being saved, and 409 when a group change affects it. */
export function assertSingleController(
  automation: Automation,
  rule: RuleInput,
  status: 400 | 409,
): void {
  const targets = listTargetDevices(automation, rule.action.targetIds);
  const sources = rule.event.kind === 'timer' ? [] : [resolveSource(automation, rule.event)];
  const mismatch = findControllerMismatch([...sources, ...targets]);
  if (!mismatch) return;

  const { unit, otherUnit } = mismatch;
  const message = `The source and targets of rule "${rule.name}" must be on one controller, but "${unit.name}" and "${otherUnit.name}" are not`;
  throw new ApiError(status, 'multipleControllers', message, {
    fields: { 'action.targetIds': message },
    details: { ruleName: rule.name, unitName: unit.name, otherUnitName: otherUnit.name },
  });
}

export function assertValidRule(automation: Automation, rule: RuleInput): void {
  assertValidTargets(automation, rule.action.targetIds, [rule.action], 'action.targetIds');
  assertSingleController(automation, rule, 400);
}

export function assertBelowRuleLimit({ rules }: Automation): void {
  if (rules.length < MAX_RULES_PER_LOCATION) return;
  const message = `A location has at most ${MAX_RULES_PER_LOCATION} rules`;
  throw new ApiError(409, 'tooManyRules', message, { details: { limit: MAX_RULES_PER_LOCATION } });
}

export function assertCompleteOrder({ rules }: Automation, ruleIds: string[]): void {
  const listedIds = new Set(ruleIds);
  if (ruleIds.length === rules.length && rules.every((rule) => listedIds.has(rule.id))) return;
  const message = `ruleIds must list each of the location's ${rules.length} rules exactly once`;
  throw new ApiError(409, 'staleRuleOrder', message);
}
