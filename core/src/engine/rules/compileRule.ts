import type { ConfigLocation } from '../../protocol/config';
import type { Metric } from '../../readings/metrics';
import { getDefaultDeadBand } from '../../rules/deadBand';
import type { Rule, RuleEvent } from '../../rules/schemas';
import { getSourceMetric, type TimerEvent } from '../../rules/source';
import { MINUTE_MS } from '../../time/durations';

export interface LimitTrigger {
  kind: 'limit';
  sourceId: string;
  metric: Metric;
  comparator: 'gt' | 'lt';
  threshold: number;
  deadBand: number;
  delayMs: number;
}

export interface InputTrigger {
  kind: 'input';
  sourceId: string;
  metric: Metric;
  threshold: number;
}

export type RuleDefinition = Pick<Rule, 'event' | 'action' | 'activeHours'>;

/** What determines when a rule fires and how long it runs, whatever its targets are. */
export interface RuleTiming {
  location: ConfigLocation;
  trigger: LimitTrigger | InputTrigger | TimerEvent;
  activeHours: Rule['activeHours'];
  durationMs: number | null;
  repeatWhileTrue: boolean;
}

function compileTrigger(event: RuleEvent): RuleTiming['trigger'] {
  if (event.kind === 'timer') {
    const weekdays = [...event.weekdays].sort();
    return { kind: 'timer', mode: event.mode, threshold: event.threshold, weekdays };
  }
  const { sourceId, threshold } = event;
  const metric = getSourceMetric(event);
  if (event.kind === 'input') return { kind: 'input', sourceId, metric, threshold };
  return {
    kind: 'limit',
    sourceId,
    metric,
    comparator: event.comparator,
    threshold,
    deadBand: event.deadBand ?? getDefaultDeadBand(metric, threshold),
    delayMs: (event.delayMin ?? 0) * MINUTE_MS,
  };
}

export function compileRuleTiming(rule: RuleDefinition, location: ConfigLocation): RuleTiming {
  const { durationMin, repeatWhileTrue } = rule.action;
  return {
    location,
    trigger: compileTrigger(rule.event),
    activeHours: rule.activeHours,
    durationMs: durationMin ? durationMin * MINUTE_MS : null,
    repeatWhileTrue,
  };
}
