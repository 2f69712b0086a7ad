import type { MemoryRecord } from '../types';
import { getHoursPeriod, type HoursPeriod } from './activeHours';
import type { RuleTiming } from './compileRule';
import { getTimerDueAt } from './timers';

export interface SourceReading {
  readonly value: number;
  /** The source counts as reporting until then. */
  readonly expiresAt: number;
}

export interface RuleState extends MemoryRecord {
  /** The serialized trigger; an edit that changes it resets the state. */
  triggerSignature: string;
  reading: SourceReading | null;
  /** When the limit will have been passed for the whole delay. */
  delayEndsAt: number | null;
  /** The limit is passed and not yet back past the dead band, or the input is in the rule's state. */
  isConditionMet: boolean;
  isArmed: boolean;
  /** The value of the reading at the latest firing. */
  firedValue: number | null;
  hours: HoursPeriod;
  timerDueAt: number | null;
  runUntil: number | null;
  /** True while a `repeatWhileTrue` run will renew at `runUntil` instead of ending. */
  isRenewing: boolean;
}

/** A firing or a renewal; both put all the rule's devices into its run. */
export interface Activation {
  kind: 'fired' | 'renewed';
  at: number;
}

export function getTriggerSignature(rule: RuleTiming): string {
  return JSON.stringify(rule.trigger);
}

export function createRuleState(rule: RuleTiming, now: number): RuleState {
  return {
    dueAt: null,
    triggerSignature: getTriggerSignature(rule),
    reading: null,
    delayEndsAt: null,
    isConditionMet: false,
    isArmed: true,
    firedValue: null,
    hours: getHoursPeriod(rule, now),
    timerDueAt: getTimerDueAt(rule, now),
    runUntil: null,
    isRenewing: false,
  };
}

export function isSourceReporting(state: RuleState, now: number): boolean {
  return state.reading !== null && now < state.reading.expiresAt;
}

/** Returns `reading` with an `expiresAt` no later than `latestExpiry`. */
export function capExpiry(reading: SourceReading, latestExpiry: number): SourceReading {
  return { ...reading, expiresAt: Math.min(reading.expiresAt, latestExpiry) };
}
