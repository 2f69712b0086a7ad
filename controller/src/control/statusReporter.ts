import { isDeepStrictEqual } from 'node:util';

import {
  MAX_DISCOVERED_UNITS,
  MAX_DRIVER_FAULTS,
  type ControllerHealth,
  type DiscoveredUnit,
} from '@watthall/core/controllers/schemas';
import { MINUTE_MS, SECOND_MS } from '@watthall/core/time/durations';

import type { ControllerContext } from '../context';
import type { DriverSet } from '../drivers/driverSet';
import type { Outbox } from '../link/outbox';

const HEALTH_INTERVAL_MS = 5 * MINUTE_MS;
const BACKLOG_PROGRESS_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the part of `health` whose change is reported at once. */
function summarizeHealth({ backlogCount, storageFault, driverFaults }: ControllerHealth) {
  return { hasBacklog: backlogCount > 0, storageFault, driverFaults };
}

/** Sends `health` and `discovery`. Only the latest counts, so `tick` is not called in an outage. */
export class StatusReporter {
  private lastHealth: { summary: object; sentAt: number } | null = null;
  private lastDiscovery: DiscoveredUnit[] | null = null;

  constructor(
    private readonly context: ControllerContext,
    private readonly outbox: Outbox,
    private readonly drivers: DriverSet,
  ) {}

  tick(): void {
    this.reportHealth();
    this.reportDiscovery();
  }

  reportAll(): void {
    this.lastHealth = null;
    this.lastDiscovery = null;
    this.tick();
  }

  private getStorageFault(): ControllerHealth['storageFault'] {
    if (this.context.journal.isDiskFull) return 'diskFull';
    return this.outbox.hasOverflowed ? 'bufferFull' : null;
  }

  private reportHealth(): void {
    const { clock } = this.context;
    const health: ControllerHealth = {
      backlogCount: this.outbox.backlogCount,
      clockDriftMs: clock.getDriftMs(),
      storageFault: this.getStorageFault(),
      driverFaults: this.drivers.getFaults().slice(0, MAX_DRIVER_FAULTS),
    };
    const now = clock.getMonotonicTime();
    const summary = summarizeHealth(health);
    const intervalMs = summary.hasBacklog ? BACKLOG_PROGRESS_INTERVAL_MS : HEALTH_INTERVAL_MS;
    const isDue = now - (this.lastHealth?.sentAt ?? -Infinity) >= intervalMs;
    if (!isDue && isDeepStrictEqual(summary, this.lastHealth?.summary)) return;
    this.lastHealth = { summary, sentAt: now };
    this.outbox.sendEvent({ kind: 'health', ...health });
  }

  private reportDiscovery(): void {
    const units = this.drivers.discoveredUnits;
    if (units && !isDeepStrictEqual(units, this.lastDiscovery)) {
      this.outbox.sendEvent({ kind: 'discovery', units: units.slice(0, MAX_DISCOVERED_UNITS) });
    }
    this.lastDiscovery = units;
  }
}
