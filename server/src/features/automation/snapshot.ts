import type { Group } from '@watthall/core/groups/schemas';
import { expandTargets } from '@watthall/core/groups/targets';
import type { ControllerConfig } from '@watthall/core/protocol/config';
import type { Rule } from '@watthall/core/rules/schemas';
import type { Schedule } from '@watthall/core/schedules/schemas';

import type { Database } from '../../lib/database';
import { listGroups } from '../groups/queries';
import { listRules } from '../rules/queries';
import { listSchedules } from '../schedules/queries';
import { listLocationUnits, type UnitRow } from '../units/queries';

/** Everything in one location that groups, schedules and rules can refer to. */
export interface Automation {
  unitsById: Map<string, UnitRow>;
  groups: Group[];
  schedules: Schedule[];
  rules: Rule[];
}

export async function loadAutomation(database: Database, locationId: string): Promise<Automation> {
  const units = await listLocationUnits(database, locationId);
  return {
    unitsById: new Map(units.map((unit) => [unit.id, unit])),
    groups: await listGroups(database, locationId),
    schedules: await listSchedules(database, locationId),
    rules: await listRules(database, locationId),
  };
}

export function listTargetDevices(automation: Automation, targetIds: string[]): UnitRow[] {
  return expandTargets(targetIds, automation.groups).flatMap(
    (deviceId) => automation.unitsById.get(deviceId) ?? [],
  );
}

/** The part of a location's automation that goes into one controller's configuration. */
export function selectControllerAutomation(
  automation: Automation,
  controllerId: string,
): Pick<ControllerConfig, 'schedules' | 'rules'> {
  const listDeviceIds = (targetIds: string[]) =>
    listTargetDevices(automation, targetIds)
      .filter((device) => device.controllerId === controllerId)
      .map((device) => device.id);

  const schedules = automation.schedules
    .filter((schedule) => schedule.enabled)
    .map(({ id, locationId, name, slots, sweepMin, runsOnClosedDays, targetIds }) => {
      const deviceIds = listDeviceIds(targetIds);
      return { id, locationId, name, slots, sweepMin, runsOnClosedDays, deviceIds };
    });
  const rules = automation.rules
    .filter((rule) => rule.enabled)
    .map(({ id, locationId, name, event, action, activeHours }) => {
      const deviceIds = listDeviceIds(action.targetIds);
      return { id, locationId, name, event, action, activeHours, deviceIds };
    })
    .filter((rule) => rule.deviceIds.length > 0);
  return { schedules, rules };
}
