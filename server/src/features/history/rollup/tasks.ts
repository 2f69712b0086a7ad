import type { QuarterHours } from '@watthall/core/history/quarterHours';
import type { Location, OpeningCalendar } from '@watthall/core/locations/schemas';
import {
  ENERGY_METRICS,
  isAirMetric,
  isEnergyMetric,
  isOutputMetric,
  OUTPUT_METRICS,
  type Metric,
} from '@watthall/core/readings/metrics';
import { groupBy } from '@watthall/core/reports/groupBy';
import { DAY_MS, type Interval } from '@watthall/core/time/durations';
import type { UnitKind } from '@watthall/core/units/schemas';

/** Metrics that are rolled up together, so that a query waits only for those it reads. */
export const METRIC_GROUPS = ['usage', 'air', 'detail'] as const;
export type MetricGroup = (typeof METRIC_GROUPS)[number];

export function getMetricGroup(metric: Metric): MetricGroup {
  if (isEnergyMetric(metric) || isOutputMetric(metric)) return 'usage';
  return isAirMetric(metric) ? 'air' : 'detail';
}

/**
 * What a range still needs. Each stage implies the later ones.
 * - `received`: cleaning, and finding the time that its readings affect.
 * - `aggregate`: quarter-hours from raw readings.
 * - `summarize`: day totals from quarter-hours.
 */
export type Stage = 'received' | 'aggregate' | 'summarize';

export type RollupLocation = OpeningCalendar & Pick<Location, 'id' | 'outdoorCo2Ppm'>;

export interface RollupUnit {
  id: string;
  kind: UnitKind;
  location: RollupLocation;
  countsInTotal: boolean | null;
  maxKw: number | null;
  seriesIds: Partial<Record<Metric, number>>;
}

export interface RollupTask {
  unit: RollupUnit;
  metric: Metric;
  stage: Stage;
  range: Interval;
}

/** Day rows to total again, after overwriting them with `quarterHours` if given. */
export interface DayUpdate {
  unit: RollupUnit;
  metric: Metric;
  range: Interval;
  quarterHours?: QuarterHours;
}

export interface StageResult {
  updates: DayUpdate[];
  remainingTasks: RollupTask[];
}

// These limits bound the memory and the duration of one step.
export const MAX_LOCATIONS_PER_STEP = 10;
const MAX_TASKS_PER_STAGE = 500;
const MAX_DAYS_PER_STAGE = 2000;
const MAX_DAYS_PER_TASK = 100;

/** How much of each task's range one step may process. */
export function getMaxSpanMs(tasks: RollupTask[]): number {
  return Math.min(MAX_DAYS_PER_TASK, Math.ceil(MAX_DAYS_PER_STAGE / tasks.length)) * DAY_MS;
}

/** After cleaning, the series that one figure combines are processed together, as one task. */
export function listTaskMetrics({ metric }: RollupTask): readonly Metric[] {
  if (isEnergyMetric(metric)) return ENERGY_METRICS;
  return isOutputMetric(metric) ? OUTPUT_METRICS : [metric];
}

function getTaskKey(task: RollupTask): string {
  const metrics = task.stage === 'received' ? [task.metric] : listTaskMetrics(task);
  return [task.unit.id, task.stage, ...metrics].join(' ');
}

function mergeNearbyRanges(tasks: RollupTask[]): RollupTask[] {
  const merged: RollupTask[] = [];
  for (const task of tasks.toSorted((left, right) => left.range.start - right.range.start)) {
    const range = merged.at(-1)?.range;
    if (range && task.range.start - range.end < DAY_MS) {
      range.end = Math.max(range.end, task.range.end);
    } else {
      merged.push({ ...task, range: { ...task.range } });
    }
  }
  return merged;
}

/** The tasks that one rollup step has claimed and not finished. */
export class TaskQueue {
  private tasks: RollupTask[] = [];

  add(tasks: RollupTask[]): void {
    const groups = groupBy(this.tasks.concat(tasks), getTaskKey);
    this.tasks = [...groups.values()].flatMap(mergeNearbyRanges);
  }

  list(): RollupTask[] {
    return this.tasks;
  }

  /** Removes and returns, for each series, its most recent task that is ready for `stage`. */
  take(stage: Stage): RollupTask[] {
    // Aggregating a register that is only partly cleaned would count its spikes.
    const uncleanedUnits = new Set(
      this.tasks
        .filter((task) => task.stage === 'received' && isEnergyMetric(task.metric))
        .map((task) => task.unit),
    );
    const readyTasks = this.tasks.filter(
      (task) => task.stage === stage && !(stage === 'aggregate' && uncleanedUnits.has(task.unit)),
    );
    const latestByKey = new Map(readyTasks.map((task) => [getTaskKey(task), task]));
    const taken = new Set([...latestByKey.values()].slice(0, MAX_TASKS_PER_STAGE));
    this.tasks = this.tasks.filter((task) => !taken.has(task));
    return [...taken];
  }
}
