import type { Metric } from '../readings/metrics';
import type { RuleEvent } from './schemas';

export type TimerEvent = Extract<RuleEvent, { kind: 'timer' }>;
export type SourceEvent = Exclude<RuleEvent, TimerEvent>;

/** The metric of `event.sourceId` that the rule watches. */
export function getSourceMetric(event: SourceEvent): Metric {
  if (event.kind === 'sensor') return event.metric;
  return event.kind === 'meter' ? 'kW' : 'state';
}
