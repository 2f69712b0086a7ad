import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  changeEventKind,
  changeMetric,
  createRuleDraft,
  createRuleInput,
  EMPTY_RULE_DRAFT,
  getRearmValue,
} from '@watthall/core/rules/draft';
import { ruleInputSchema } from '@watthall/core/rules/schemas';

const sourceId = randomUUID();
const LIMIT_ACTION = {
  targetIds: [randomUUID()],
  action: 'setLevel',
  level: 30,
  durationMin: 20,
  onlyLower: true,
};

it.each([
  {
    kind: 'sensor',
    sourceId,
    metric: 'temp',
    comparator: 'lt',
    threshold: -2.5,
    deadBand: 0,
    delayMin: 5,
  },
  { kind: 'meter', sourceId, comparator: 'gt', threshold: 55, deadBand: null, delayMin: null },
  { kind: 'input', sourceId, threshold: 0 },
  { kind: 'timer', mode: 'timeOfDay', threshold: 1439, weekdays: [0, 6] },
  { kind: 'timer', mode: 'interval', threshold: 45 },
  { kind: 'timer', mode: 'sunrise', threshold: 30 },
  { kind: 'timer', mode: 'sunset', threshold: -20 },
  { kind: 'timer', mode: 'closing', threshold: 0 },
])('round-trips a $kind event with threshold $threshold', (event) => {
  const rule = ruleInputSchema.parse({
    name: 'Rule',
    event,
    action: LIMIT_ACTION,
    activeHours: 'open',
  });
  expect(ruleInputSchema.parse(createRuleInput(createRuleDraft(rule)))).toEqual(rule);
});

it('preselects onlyLower for a meter event', () => {
  const { action } = createRuleInput(changeEventKind(EMPTY_RULE_DRAFT, 'meter'));
  expect(action).toMatchObject({ action: 'setLevel', onlyLower: true });
});

it('clears the preselected onlyLower when the event is no longer a meter', () => {
  const draft = changeEventKind(changeEventKind(EMPTY_RULE_DRAFT, 'meter'), 'input');
  expect(createRuleInput(draft).action).toMatchObject({
    action: 'on',
    level: null,
    onlyLower: false,
  });
});

it('resets the threshold and dead band when the metric changes', () => {
  const draft = changeMetric({ ...EMPTY_RULE_DRAFT, threshold: 1200, deadBand: 100 }, 'temp');
  expect(draft).toMatchObject({ threshold: 26, deadBand: null });
});

it.each([{ kind: 'timer' }, { durationMin: null }])(
  'clears repeatWhileTrue for %j',
  (overrides) => {
    expect(createRuleInput({ ...EMPTY_RULE_DRAFT, ...overrides }).action.repeatWhileTrue).toBe(
      false,
    );
  },
);

it.each([
  [{ comparator: 'gt', threshold: 1000 }, 950],
  [{ comparator: 'lt', threshold: 1000, deadBand: 20 }, 1020],
  [{ threshold: null }, null],
])('calculates the rearm value of %j as %s', (overrides, expectedValue) => {
  expect(getRearmValue({ ...EMPTY_RULE_DRAFT, ...overrides })).toBe(expectedValue);
});
