import { EMPTY_RULE_DRAFT, type RuleDraft } from './draft';

export const STARTER_IDS = ['freshAir', 'peakGuard', 'motionLight', 'offAtClosing'] as const;
export type StarterId = (typeof STARTER_IDS)[number];

/** No starter preselects targets or a power limit, since neither has a safe default. */
export const STARTER_DRAFTS: Record<StarterId, RuleDraft> = {
  freshAir: {
    ...EMPTY_RULE_DRAFT,
    kind: 'sensor',
    metric: 'co2',
    threshold: 1000,
    action: 'on',
    durationMin: 15,
  },
  peakGuard: {
    ...EMPTY_RULE_DRAFT,
    kind: 'meter',
    threshold: null,
    action: 'limit',
    level: 30,
    durationMin: 20,
  },
  motionLight: { ...EMPTY_RULE_DRAFT, kind: 'input', action: 'on', durationMin: 10 },
  offAtClosing: {
    ...EMPTY_RULE_DRAFT,
    kind: 'timer',
    timerMode: 'closing',
    action: 'off',
    durationMin: null,
  },
};
