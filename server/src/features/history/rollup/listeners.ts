import type { QuarterHours } from '@watthall/core/history/quarterHours';
import type { AirMetric } from '@watthall/core/readings/metrics';
import type pg from 'pg';

import { updateHealthRollups } from '../../reports/healthRollup';
import type { RollupLocation } from './tasks';

export interface SensorDayChange {
  unitId: string;
  date: string;
  openSeconds: number[];
  /** Every air metric that the sensor measured on that day, changed or not. */
  metrics: Partial<Record<AirMetric, QuarterHours>>;
}

export interface LocationDayChanges {
  location: RollupLocation;
  /** The dates whose row in `location_days` was written or removed. */
  energyDates: string[];
  sensorDays: SensorDayChange[];
}

export type DayChangeListener = (
  client: pg.PoolClient,
  changes: LocationDayChanges[],
) => Promise<void>;

/** These keep other features' rollups in step. They run in the rollup's transaction and lock. */
export const DAY_CHANGE_LISTENERS: DayChangeListener[] = [updateHealthRollups];
