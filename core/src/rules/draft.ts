import type { Action } from '../devices/control';
import type { AirMetric } from '../readings/metrics';
import { formatClockTime, parseClockTime, WEEKDAYS } from '../time/calendar';
import { getDefaultDeadBand } from './deadBand';
import type { RuleEvent, RuleInput, TimerMode } from './schemas';
import type { TimerEvent } from './source';

export type EventKind = RuleEvent['kind'];
export const EVENT_KINDS = ['sensor', 'meter', 'input', 'timer'] as const;
export const OFFSET_DIRECTIONS = ['at', 'before', 'after'] as const;

/** The builder's values: one field for each control. A null number is a blank field. */
export interface RuleDraft {
  name: string;
  kind: EventKind;
  sourceId: string;
  metric: AirMetric;
  comparator: 'gt' | 'lt';
  threshold: number | null;
  deadBand: number | null;
  delayMin: number | null;
  inputValue: 0 | 1;
  timerMode: TimerMode;
  timeOfDay: string;
  intervalMin: number | null;
  offsetDirection: (typeof OFFSET_DIRECTIONS)[number];
  offsetMin: number | null;
  weekdays: number[];
  targetIds: string[];
  /** `limit` is stored as `setLevel` with `onlyLower`. */
  action: Action | 'limit';
  level: number | null;
  durationMin: number | null;
  repeatWhileTrue: boolean;
  activeHours: RuleInput['activeHours'];
}

const DEFAULT_THRESHOLDS: Record<AirMetric, number> = {
  co2: 1000,
  temp: 26,
  rh: 60,
  pm25: 15,
  tvoc: 500,
};

export const EMPTY_RULE_DRAFT: RuleDraft = {
  name: '',
  kind: 'sensor',
  sourceId: '',
  metric: 'co2',
  comparator: 'gt',
  threshold: DEFAULT_THRESHOLDS.co2,
  deadBand: null,
  delayMin: null,
  inputValue: 1,
  timerMode: 'timeOfDay',
  timeOfDay: '18:00',
  intervalMin: 60,
  offsetDirection: 'at',
  offsetMin: 15,
  weekdays: [...WEEKDAYS],
  targetIds: [],
  action: 'on',
  level: 50,
  durationMin: 15,
  repeatWhileTrue: true,
  activeHours: 'always',
};

function getTimerFields({ mode, threshold }: TimerEvent): Partial<RuleDraft> {
  if (mode === 'timeOfDay') return { timeOfDay: formatClockTime(threshold) };
  if (mode === 'interval') return { intervalMin: threshold };
  if (threshold === 0) return { offsetDirection: 'at' };
  return { offsetDirection: threshold < 0 ? 'before' : 'after', offsetMin: Math.abs(threshold) };
}

function getEventFields(event: RuleEvent): Partial<RuleDraft> {
  if (event.kind === 'timer')
    return { timerMode: event.mode, weekdays: event.weekdays, ...getTimerFields(event) };
  if (event.kind === 'input') return { sourceId: event.sourceId, inputValue: event.threshold };
  return { ...event, deadBand: event.deadBand ?? null, delayMin: event.delayMin ?? null };
}

export function createRuleDraft({ name, event, action, activeHours }: RuleInput): RuleDraft {
  return {
    ...EMPTY_RULE_DRAFT,
    ...getEventFields(event),
    name,
    kind: event.kind,
    targetIds: action.targetIds,
    action: action.onlyLower ? 'limit' : action.action,
    level: action.level ?? EMPTY_RULE_DRAFT.level,
    durationMin: action.durationMin ?? null,
    repeatWhileTrue: action.repeatWhileTrue,
    activeHours,
  };
}

/** Resets the fields whose unit depends on `kind`, and preselects `limit` only for a meter. */
export function changeEventKind(draft: RuleDraft, kind: EventKind, sourceId = ''): RuleDraft {
  const nonMeterAction = draft.kind === 'meter' && draft.action === 'limit' ? 'on' : draft.action;
  return {
    ...draft,
    kind,
    sourceId,
    threshold: kind === 'meter' ? null : DEFAULT_THRESHOLDS[draft.metric],
    deadBand: null,
    action: kind === 'meter' ? 'limit' : nonMeterAction,
  };
}

/** Resets the fields whose unit depends on `metric`. */
export function changeMetric(draft: RuleDraft, metric: AirMetric): RuleDraft {
  return { ...draft, metric, threshold: DEFAULT_THRESHOLDS[metric], deadBand: null };
}

export function hasThreshold({ kind }: RuleDraft): boolean {
  return kind === 'sensor' || kind === 'meter';
}

export function getThresholdMetric({ kind, metric }: RuleDraft): AirMetric | 'kW' {
  return kind === 'meter' ? 'kW' : metric;
}

/** The value at which a sensor or meter rule is armed again; null while it cannot be calculated. */
export function getRearmValue(draft: RuleDraft): number | null {
  if (!hasThreshold(draft) || draft.threshold === null) return null;
  const deadBand = draft.deadBand ?? getDefaultDeadBand(getThresholdMetric(draft), draft.threshold);
  const value = draft.comparator === 'gt' ? draft.threshold - deadBand : draft.threshold + deadBand;
  return Number.isNaN(value) ? null : value;
}

export function hasLevel({ action }: RuleDraft): boolean {
  return action === 'setLevel' || action === 'limit';
}

/** `repeatWhileTrue` requires a duration, and an event whose condition can persist. */
export function canRepeat({ kind, durationMin }: RuleDraft): boolean {
  return kind !== 'timer' && durationMin !== null;
}

function getTimerThreshold(draft: RuleDraft): number | null {
  if (draft.timerMode === 'timeOfDay') return parseClockTime(draft.timeOfDay);
  if (draft.timerMode === 'interval') return draft.intervalMin;
  if (draft.offsetDirection === 'at') return 0;
  if (draft.offsetMin === null) return null;
  const offsetMin = Math.abs(draft.offsetMin);
  return draft.offsetDirection === 'before' ? -offsetMin : offsetMin;
}

function createEventInput(draft: RuleDraft) {
  const { kind, sourceId, metric, comparator, threshold, deadBand, delayMin } = draft;
  switch (kind) {
    case 'sensor':
      return { kind, sourceId, metric, comparator, threshold, deadBand, delayMin };
    case 'meter':
      return { kind, sourceId, comparator, threshold, deadBand, delayMin };
    case 'input':
      return { kind, sourceId, threshold: draft.inputValue };
    case 'timer':
      return {
        kind,
        mode: draft.timerMode,
        threshold: getTimerThreshold(draft),
        weekdays: draft.weekdays,
      };
  }
}

/** Returns the unvalidated input of `ruleInputSchema`, without the values of hidden controls. */
export function createRuleInput(draft: RuleDraft) {
  return {
    name: draft.name,
    event: createEventInput(draft),
    action: {
      targetIds: draft.targetIds,
      action: draft.action === 'limit' ? 'setLevel' : draft.action,
      level: hasLevel(draft) ? draft.level : null,
      durationMin: draft.durationMin,
      repeatWhileTrue: canRepeat(draft) && draft.repeatWhileTrue,
      onlyLower: draft.action === 'limit',
    },
    activeHours: draft.activeHours,
  };
}
